import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {newCompany} from '../support/company';
import {editorOn} from '../support/editor';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

async function newOwner(options?, initScript = () => {}) {
  const {address, owner} = await newCompany(server);
  const {context, openTab} = await openComputer(options);
  await context.addInitScript(initScript);
  const tab = await openTab();
  await tab.signIn(address);
  return {context, tab, owner};
}

/** Drags a file in from the desktop, and gives a way to let go of it. */
async function dragIn({page}, name, content) {
  const folder = await mkdtemp(join(tmpdir(), 'stockslip-drop-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const files = [join(folder, name)];
  await writeFile(files[0], content);

  const chromium = await page.context().newCDPSession(page);
  const drag = type =>
    chromium.send('Input.dispatchDragEvent', {
      type,
      x: 180,
      y: 400,
      data: {items: [], files, dragOperationsMask: 1},
    });
  await drag('dragEnter');
  await drag('dragOver');
  return () => drag('drop');
}

test('a file dropped on a draft does nothing, on Import it is read, and it comes back as a download', async () => {
  const {context, tab} = await newOwner();
  const list = [
    'Price list.csv',
    'Name,Price\nJasmine rice,8.50\n茉莉花茶,3\n',
  ];

  await editorOn(tab).start('sale');
  await tab.page.evaluate(() =>
    addEventListener(
      'dragover',
      event =>
        (window.refused =
          event.defaultPrevented && event.dataTransfer.dropEffect === 'none'),
    ),
  );
  const dropOnDraft = await dragIn(tab, ...list);
  await dropOnDraft();
  expect(await tab.page.evaluate('refused')).toBe(true);
  await tab.tap('Back');

  await tab.tap(/Add or import your products/);
  await tab.tap('Import a file');
  await tab.see('Drop a file here');
  await tab.screenshot('web/drop');
  const drop = await dragIn(tab, ...list);
  await tab.see('Let go to read it');
  await tab.screenshot('web/dropping');
  expect(await tab.accessProblems()).toEqual([]);
  await drop();
  await tab.tap('Import 2 products');
  await tab.tap('Done');
  await tab.tap('Back');

  await tab.goTo('Settings');
  await tab.tap(/^Export/);
  await tab.tap('CSV');
  const downloading = tab.page.waitForEvent('download');
  await tab.tap(/^Products /);
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Products.*\.csv$/i);
  expect(await readFile(await download.path(), 'utf8')).toContain('茉莉花茶');
  expect(context.pages()).toHaveLength(1);
});

test('a phone’s browser takes a photo with its camera, and hands an export to the share sheet', async () => {
  const {tab} = await newOwner({isMobile: true, hasTouch: true}, () => {
    navigator.canShare = () => true;
    navigator.share = async ({files}) => void (window.shared = files[0].name);
  });

  await tab.goTo('Settings');
  await tab.tap(/^Export/);
  await tab.tap(/^Products /);
  await expect
    .poll(() => tab.page.evaluate('window.shared'))
    .toMatch(/\.xlsx$/);
  await tab.tap('Back');

  await tab.goTo('Products');
  await tab.tap('Create a product');
  const choosing = tab.page.waitForEvent('filechooser');
  await tab.tap('Take a photo');
  const chooser = await choosing;
  expect(await chooser.element().getAttribute('capture')).toBe('environment');
  const png = await tab.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), {
      width: 3000,
      height: 1500,
    }).toDataURL(),
  );
  await chooser.setFiles({
    name: 'clear.png',
    mimeType: 'image/png',
    buffer: Buffer.from(png.split(',')[1], 'base64'),
  });

  const photo = await tab.page
    .locator('img[src^="data:image/jpeg"]')
    .evaluate(async image => {
      await image.decode();
      const pen = new OffscreenCanvas(1, 1).getContext('2d');
      pen.drawImage(image, 0, 0);
      return {
        size: [image.naturalWidth, image.naturalHeight],
        corner: [...pen.getImageData(0, 0, 1, 1).data],
      };
    });
  expect(photo).toEqual({size: [800, 400], corner: [255, 255, 255, 255]});
});

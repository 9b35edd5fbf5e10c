import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {filmOf} from '../support/barcodes';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const BEANS = '4006381333931';

const folder = await mkdtemp(join(tmpdir(), 'stockslip-camera-'));
afterAll(() => rm(folder, {recursive: true}));

// Chromium reads it anew each time that the camera is opened.
const film = join(folder, 'film.y4m');
const putBeforeCamera = async (...label) =>
  writeFile(film, await filmOf(...label));
await putBeforeCamera(BEANS, 'EAN13');

const {server, openComputer} = releaseForFile([
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${film}`,
  '--deny-permission-prompts',
]);

async function selling() {
  const shop = await openShop(server);
  await shop.addProduct('Beans', {barcode: BEANS, retailPrice: '10.00'});
  await shop.addProduct('Rope', {barcode: 'R 3/8', retailPrice: '1.00'});
  const {context, openTab} = await openComputer();
  const tab = await openTab();
  await tab.signIn(shop.address);
  await tab.kept();
  await tab.page.reload();
  await tab.goTo('Stock');
  await tab.see('Rope');
  await tab.goTo('Home');
  const editor = editorOn(tab);
  await editor.start('sale');
  return {context, tab, editor};
}

test('the camera is explained when refused, sells what it shows once, even offline, and is released', async () => {
  const {context, tab, editor} = await selling();
  const video = tab.page.locator('video');
  const played = seconds =>
    expect
      .poll(() => video.evaluate(({currentTime}) => currentTime))
      .toBeGreaterThan(seconds);

  await tab.tap('Scan');
  await tab.see('The browser keeps the camera off');
  expect(
    tab.page
      .workers()
      .map(worker => worker.url())
      .join(),
  ).not.toContain('decoder');
  await tab.screenshot('web/camera-refused');

  await context.setOffline(true);
  await context.grantPermissions(['camera']);
  await tab.tap('Retry');
  await expect.poll(editor.total).toContain('$10.00');
  await played(3);
  await tab.screenshot('web/camera');

  const track = await video.evaluateHandle(
    ({srcObject}) => srcObject.getTracks()[0],
  );
  await tab.tap('Scan');
  await expect
    .poll(() => track.evaluate(({readyState}) => readyState))
    .toBe('ended');

  // The viewfinder cuts off the top of the picture.
  await putBeforeCamera(BEANS, 'EAN13', 0);
  await tab.tap('Scan');
  await played(1);
  expect(await editor.total()).toContain('$10.00');
});

test('a handheld scanner is heard on a button, which its spaces and Enter do not press', async () => {
  const {tab, editor} = await selling();
  await tab.control('button', 'Back').focus();
  await tab.page.keyboard.type(`${BEANS}\nR 3/8\nR 3/8\n`);
  await expect.poll(editor.total).toContain('$12.00');
});

test('an invite’s QR code is read', async () => {
  const {owner} = await openShop(server);
  const {inviteCode} = await owner.createStaff({
    body: {name: 'Ines', roles: ['sales']},
  });
  await putBeforeCamera(`${server.url}/app/#invite=${inviteCode}`, 'QRCode');
  const {openTab} = await openComputer({permissions: ['camera']});
  const tab = await openTab();
  await tab.app.getByText('Invite', {exact: true}).click();
  await tab.tap('Scan');
  await expect
    .poll(() => tab.control('textbox', 'Invite code').inputValue())
    .toBe(inviteCode);
});

import type {Page} from 'playwright-core';

const panelOf = (page: Page) =>
  page.getByRole('region', {name: 'Scanner', exact: true});

/** Until then, showing the same code again would be the same item still in view. */
export const cameraIsClear = (page: Page) =>
  page
    .frame('phone')!
    .locator('[role=group][aria-busy=false]')
    .last()
    .waitFor();

/** Shows a code to the open camera as a new item. */
export async function scan(page: Page, code: string) {
  await panelOf(page).getByLabel('Code to show').fill(code);
  await cameraIsClear(page);
  await panelOf(page).getByRole('button', {name: 'Show to camera'}).click();
}

/** Shows a PNG to the open camera, which reads it with a real decoder. */
export async function showQrImage(page: Page, buffer: Buffer) {
  await cameraIsClear(page);
  await panelOf(page)
    .getByLabel('QR image')
    .setInputFiles({name: 'code.png', mimeType: 'image/png', buffer});
  await panelOf(page)
    .getByText('Reading the image')
    .waitFor({state: 'detached'});
}

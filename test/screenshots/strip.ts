import type {Browser} from 'playwright-core';
import type {Picture} from './tour';

/** Saves the pictures side by side, as one PNG. */
export async function saveStrip(
  browser: Browser,
  pictures: Picture[],
  path: string,
  columns = 4,
) {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      body {display: grid; grid-template-columns: repeat(${columns}, auto); gap: 24px; width: max-content; margin: 0; padding: 24px; background: #64748b}
      img {border-radius: 24px}
    </style>
    ${pictures.map(({png}) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}`);
  await page.locator('body').screenshot({path});
  await page.close();
}

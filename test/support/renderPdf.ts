import {readFile} from 'node:fs/promises';
import type {Browser} from 'playwright-core';

const PDF_JS = new URL(import.meta.resolve('unpdf/pdfjs'));

// As text, since Vitest would rewrite the import.
const DRAW = `async ({source, bytes, scale}) => {
  const script = URL.createObjectURL(new Blob([source], {type: 'text/javascript'}));
  const {getDocument} = await import(script);
  const pdf = await getDocument({data: Uint8Array.from(atob(bytes), c => c.charCodeAt(0))}).promise;
  const pictures = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({scale});
    const {width, height} = viewport;
    const canvas = Object.assign(document.createElement('canvas'), {width, height});
    await page.render({canvas, viewport}).promise;
    pictures.push(canvas.toDataURL().split(',')[1]);
  }
  return pictures;
}`;

/** Each page of a PDF as a PNG, drawn by PDF.js in Chromium. */
export async function renderPdf(browser: Browser, pdf: Uint8Array, dpi = 300) {
  const page = await browser.newPage();
  const given = JSON.stringify({
    source: await readFile(PDF_JS, 'utf8'),
    bytes: Buffer.from(pdf).toString('base64'),
    scale: dpi / 72,
  });
  const pictures = await page.evaluate<string[]>(`(${DRAW})(${given})`);
  await page.close();
  return pictures.map(picture => Buffer.from(picture, 'base64'));
}

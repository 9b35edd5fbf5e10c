import {extractImages, extractText, getDocumentProxy} from 'unpdf';

/** A PDF as a reader that had no part in making it sees it. */
export async function readPdf(bytes: Uint8Array | ArrayBuffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), {verbosity: 0});
  const pages = (await extractText(pdf)).text.map(page =>
    page.replace(/\s+/g, ' '),
  );
  return {
    pages,
    text: pages.join(' '),
    size: (await pdf.getPage(1)).view.slice(2).map(Math.round),
    pictures: () => extractImages(pdf, 1),
  };
}

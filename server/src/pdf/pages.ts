import {PAPER_MM, type PaperSize} from '@stockslip/core/printouts/printout';
import pdfmake from 'pdfmake';
import type {TDocumentDefinitions} from 'pdfmake/interfaces';
import {fonts} from './fonts';
import {COLORS} from './lettering';

// Everything comes from memory, so nothing in a document can make it read a file or an address.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);
pdfmake.setFonts(fonts);

export const POINTS_PER_MM = 72 / 25.4;

/** In points. */
export const pageSizeOf = (paper: PaperSize) => ({
  width: PAPER_MM[paper].width * POINTS_PER_MM,
  height: PAPER_MM[paper].height * POINTS_PER_MM,
});

// In its `css` mode a line is as high in either font, so Chinese and Latin share a baseline.
export const BODY = {
  font: 'latin',
  fontSize: 9,
  lineHeight: 1.35,
  lineHeightMode: 'css',
  color: COLORS.ink,
};

export const render = (definition: TDocumentDefinitions): Promise<Uint8Array> =>
  pdfmake.createPdf(definition).getBuffer();

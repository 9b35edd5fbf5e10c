import {PAPER_MM, type PaperSize} from '@stockslip/core/printouts/printout';
import type {Font} from 'fontkit';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {inFonts, UNSHAPED, widthOf} from './fonts';
import {COLORS} from './lettering';
import type {Box, Mark, TextStyle} from './marks';

export const POINTS_PER_MM = 72 / 25.4;

/** In points. */
export const pageSizeOf = (paper: PaperSize) => ({
  width: PAPER_MM[paper].width * POINTS_PER_MM,
  height: PAPER_MM[paper].height * POINTS_PER_MM,
});

/** In ems, from the middle of a line. It is Inter's, and Chinese shares it. */
const BASELINE = 0.364;

/** PDFKit remembers how it shaped each word, at some 200 bytes a letter, and shaping takes half its time. Past so many pages it does neither. */
const MOST_SHAPED_PAGES = 10;

function drawText(
  pdf: PDFKit.PDFDocument,
  {x, y, w, h, text, style}: Box & {text: string; style: TextStyle},
) {
  const {fontSize, color, characterSpacing} = style;
  const runs = inFonts(text, style);
  const inFont = (font: Font) => {
    const used = pdf.options.fontLayoutCache ? font : UNSHAPED.get(font);
    // PDFKit's types do not know that it takes an open font.
    return pdf.font(used as unknown as Uint8Array, fontSize);
  };
  let left = x;
  if (style.alignment === 'right')
    left = runs.reduce(
      (edge, run) =>
        edge - inFont(run.font).widthOfString(run.text, {characterSpacing}),
      x + w,
    );
  for (const run of runs) {
    inFont(run.font)
      .fillColor(color)
      .text(run.text, left, y + h / 2 + BASELINE * fontSize, {
        characterSpacing,
        lineBreak: false,
        baseline: 'alphabetic',
      });
    left = pdf.x;
  }
}

function draw(pdf: PDFKit.PDFDocument, mark: Mark) {
  if ('text' in mark) return drawText(pdf, mark);
  const {x, y, w, h} = mark;
  if ('picture' in mark)
    return pdf.image(Buffer.from(mark.picture), x, y, {width: w, height: h});
  for (const box of mark.boxes) pdf.rect(x + box.x, y + box.y, box.w, box.h);
  if (mark.boxes.length > 0) pdf.fill(mark.color);
}

function drawStamp(pdf: PDFKit.PDFDocument, text: string) {
  const {width, height} = pdf.page;
  const style = {fontSize: 110, bold: true, color: COLORS.bad};
  const w = widthOf(text, style);
  const angle = (-Math.atan2(height, width) * 180) / Math.PI;
  pdf
    .save()
    .opacity(0.12)
    .rotate(angle, {origin: [width / 2, height / 2]});
  drawText(pdf, {x: (width - w) / 2, y: 0, w, h: height, text, style});
  pdf.restore();
}

interface Pages {
  paper: PaperSize;
  info: {Title: string; Author?: string};
  language?: string;
  /** Written across every page. */
  stamp?: string;
  count: number;
  pages: Iterable<Mark[]>;
}

/** Each page is compressed before the next is drawn, so a long PDF takes little more memory than a short one. */
export async function render({
  paper,
  info,
  language,
  stamp,
  count,
  pages,
}: Pages) {
  const {width, height} = pageSizeOf(paper);
  const pdf = new PDFDocument({
    size: [width, height],
    margin: 0,
    autoFirstPage: false,
    // Otherwise it loads Helvetica.
    font: '',
    fontLayoutCache: count <= MOST_SHAPED_PAGES,
    info: {...info, Creator: 'Stockslip'},
    lang: language,
  });
  const bytes = buffer(pdf);
  for (const marks of pages) {
    pdf.addPage();
    for (const mark of marks) draw(pdf, mark);
    if (stamp) drawStamp(pdf, stamp);
    await setImmediate();
  }
  pdf.end();
  return bytes;
}

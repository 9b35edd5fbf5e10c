import {
  nameOf,
  present,
  type Labelled,
  type PaperSize,
  type Party,
  type Printout,
} from '@stockslip/core/printouts/printout';
import {printoutWords} from '@stockslip/core/printouts/wording';
import {imageSize} from 'image-size';
import {band, beside, padded, space, stack, type Content} from './blocks';
import {widthOf} from './fonts';
import {BODY, caption, COLORS, muted, text} from './lettering';
import {moved} from './marks';
import {pageSizeOf, render} from './pages';
import {paginate, type Passage} from './paginate';
import {rowsOf, wholeTable} from './tables';

// In points.
const MARGIN = 44;
const HEADER_TOP = 24;
const FOOTER = 64;
const RIGHT_COLUMN = 224;
const COLUMN_GAP = 28;
const GAP = 18;
const LOGO = {width: 160, height: 48};

export interface PdfJob {
  printout: Printout;
  paper: PaperSize;
  /** A JPEG. */
  logo?: Uint8Array;
}

const rule = (color = COLORS.rule) => padded(band(0.5, color), {bottom: 6.5});

const party = ({name, details}: Party, fontSize: number) =>
  stack(
    text(name, {bold: true, fontSize}),
    ...details.map(line => muted(line)),
  );

function logoOf(picture: Uint8Array): Content {
  const {width, height} = imageSize(picture);
  const scale = Math.min(LOGO.width / width, LOGO.height / height);
  const [w, h] = [width * scale, height * scale];
  return () => ({height: h + 8, marks: [{x: 0, y: 0, w, h, picture}]});
}

/** A label on the left, and its value on the right. */
const pair = ({label, value, strong}: Labelled) =>
  padded(
    beside(
      [[muted(label), 90], [text(value, {alignment: 'right', bold: strong})]],
      4,
    ),
    {bottom: 5},
  );

function bottomLine({label, value}: Labelled) {
  const style = {bold: true, fontSize: 13};
  const figure = text(value, {...style, alignment: 'right', noWrap: true});
  const width = Math.min(widthOf(value, style), RIGHT_COLUMN * 0.75);
  return stack(
    rule(),
    beside([[text(label, style)], [figure, width]], 4),
    space(6),
  );
}

const sideBySide = (left: Content[], right: Content[]) =>
  beside([[stack(...left)], [stack(...right), RIGHT_COLUMN]], COLUMN_GAP);

function letterhead({printout, logo}: PdfJob) {
  const {company, title, subtitle, stamp} = printout;
  const right = {alignment: 'right', bold: true} as const;
  return sideBySide(
    present(logo && logoOf(logo), party(company, 14)),
    present(
      text(title, {...right, fontSize: 19, color: COLORS.accent}),
      text(subtitle, right),
      stamp && text(stamp, {...right, fontSize: 13, color: COLORS.bad}),
    ),
  );
}

function ending({breakdown, remark, totals}: Printout) {
  const sums = totals.map(sum => (sum.strong ? bottomLine(sum) : pair(sum)));
  return sideBySide(
    present(
      breakdown && wholeTable(breakdown),
      remark && padded(muted(remark), {top: 6, right: 6, bottom: 6, left: 6}),
    ),
    [padded(stack(...sums), {top: 4, right: 6})],
  );
}

function blanksOf(labels: string[], width: number) {
  const each = (width + COLUMN_GAP) / Math.max(3, labels.length) - COLUMN_GAP;
  const blank = (label: string) =>
    stack(space(56), rule(COLORS.muted), muted(label));
  return beside(
    labels.map(label => [blank(label), each]),
    COLUMN_GAP,
  );
}

function* passagesOf(job: PdfJob, width: number): Generator<Passage> {
  const {printout} = job;
  const {partner, facts, preface, lead, lines, sequel, notes, blanks} =
    printout;
  const passage = (content: Content, gap = GAP) => ({...content(width), gap});

  yield passage(letterhead(job));
  yield passage(
    sideBySide(
      partner ? [caption(partner.label), party(partner, 11)] : [],
      facts.map(pair),
    ),
    COLUMN_GAP,
  );
  if (preface) yield passage(text(preface));
  for (const table of present(lead, lines, sequel))
    yield* rowsOf(table, width, GAP);
  yield passage(ending(printout));
  for (const {label, value} of notes)
    yield passage(stack(caption(label), text(value)));
  yield passage(blanksOf(blanks, width), 0);
}

export function makePdf(job: PdfJob) {
  const {printout, paper} = job;
  const {language, stamp, company, footer} = printout;
  const size = pageSizeOf(paper);
  const width = size.width - 2 * MARGIN;
  const bodies = paginate(
    passagesOf(job, width),
    size.height - MARGIN - FOOTER,
  );
  const at = (y: number, content: Content) =>
    moved(content(width).marks, MARGIN, y);

  function* pages() {
    for (const [index, body] of bodies.entries()) {
      // A page that is parted from the first still says what it belongs to.
      const name = index > 0 ? nameOf(printout) : '';
      const number = printoutWords[language].page(index + 1, bodies.length);
      const foot = beside(
        [[muted(footer)], [muted(number), widthOf(number, BODY)]],
        4,
      );
      yield [
        ...moved(body, MARGIN, MARGIN),
        ...at(HEADER_TOP, muted(name, {alignment: 'right', noWrap: true})),
        ...at(size.height - FOOTER + 12, stack(rule(), foot)),
      ];
    }
  }

  const info = {Title: nameOf(printout), Author: company.name};
  return render({
    paper,
    info,
    language,
    stamp,
    count: bodies.length,
    pages: pages(),
  });
}

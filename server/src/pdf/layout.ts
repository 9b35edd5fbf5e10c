import {
  nameOf,
  present,
  type Labelled,
  type PaperSize,
  type Party,
  type Printout,
} from '@stockslip/core/printouts/printout';
import {printoutWords} from '@stockslip/core/printouts/wording';
import type {Content, TDocumentDefinitions} from 'pdfmake/interfaces';
import {inFonts} from './fonts';
import {caption, COLORS, muted, text} from './lettering';
import {BODY, pageSizeOf, render} from './pages';
import {pair, table, tables} from './tables';

// In points.
const MARGIN = 44;
const RIGHT_COLUMN = 224;
const GAP = 28;

export interface PdfJob {
  printout: Printout;
  paper: PaperSize;
  /** A JPEG. */
  logo?: Uint8Array;
}

const rule = (width: number, lineColor = COLORS.rule): Content => ({
  canvas: [
    {type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth: 0.5, lineColor},
  ],
  marginBottom: 7,
});

const party = ({name, details}: Party, fontSize: number) => [
  text(name, {bold: true, fontSize}),
  ...details.map(line => muted(line)),
];

const bottomLine = ({label, value}: Labelled): Content => [
  rule(RIGHT_COLUMN - 6),
  {
    columns: [
      text(label),
      {...text(value, {alignment: 'right', noWrap: true}), width: 'auto'},
    ],
    columnGap: 4,
    bold: true,
    fontSize: 13,
    marginBottom: 6,
  },
];

function definition({printout, paper, logo}: PdfJob): TDocumentDefinitions {
  const {title, subtitle, stamp, company, partner, preface, breakdown, remark} =
    printout;
  const width = pageSizeOf(paper).width - 2 * MARGIN;
  const sideBySide = (left: Content[], right: Content[], marginTop = 0) => ({
    columns: [
      {stack: left, width: width - RIGHT_COLUMN - GAP},
      {stack: right, width: RIGHT_COLUMN},
    ],
    columnGap: GAP,
    marginTop,
  });
  const right = {alignment: 'right', bold: true} as const;
  const blankWidth = (width + GAP) / 3 - GAP;

  return {
    info: {title: nameOf(printout), author: company.name, creator: 'Stockslip'},
    language: printout.language,
    pageSize: pageSizeOf(paper),
    pageMargins: [MARGIN, MARGIN, MARGIN, 64],
    defaultStyle: BODY,
    watermark: stamp && {
      ...inFonts(stamp)[0],
      text: stamp,
      color: COLORS.bad,
      opacity: 0.12,
      bold: true,
      fontSize: 110,
    },
    content: [
      sideBySide(
        present<Content>(
          logo && {
            image: `data:image/jpeg;base64,${Buffer.from(logo).toString('base64')}`,
            fit: [160, 48],
            marginBottom: 8,
          },
          party(company, 14),
        ),
        present(
          text(title, {...right, fontSize: 19, color: COLORS.accent}),
          text(subtitle, right),
          stamp && text(stamp, {...right, fontSize: 13, color: COLORS.bad}),
        ),
      ),
      sideBySide(
        partner ? [caption(partner.label), party(partner, 11)] : [],
        printout.facts.map(pair),
        GAP,
      ),
      ...present(preface && text(preface, {marginTop: 18})),
      ...present(printout.lead, printout.lines, printout.sequel).map(one => ({
        stack: tables(one),
        marginTop: 18,
      })),
      {
        ...sideBySide(
          present(
            breakdown && table(breakdown),
            remark && muted(remark, {margin: 6}),
          ),
          [
            {
              stack: printout.totals.map(sum =>
                sum.strong ? bottomLine(sum) : pair(sum),
              ),
              margin: [0, 4, 6, 0],
            },
          ],
          18,
        ),
        unbreakable: true,
      },
      ...printout.notes.map(({label, value}) => ({
        stack: [caption(label), text(value)],
        unbreakable: true,
        marginTop: 18,
      })),
      ...present<Content>(
        printout.blanks.length > 0 && {
          columns: printout.blanks.map(label => ({
            stack: [rule(blankWidth, COLORS.muted), muted(label)],
            marginTop: 56,
          })),
          columnGap: GAP,
          unbreakable: true,
        },
      ),
    ],
    // A page that is parted from the first still says what it belongs to.
    header: page =>
      page > 1
        ? muted(nameOf(printout), {
            alignment: 'right',
            margin: [MARGIN, 24, MARGIN, 0],
          })
        : null,
    footer: (page, pages) => ({
      stack: [
        rule(width),
        {
          columns: [
            muted(printout.footer),
            {
              ...muted(printoutWords[printout.language].page(page, pages)),
              width: 'auto',
            },
          ],
        },
      ],
      margin: [MARGIN, 12, MARGIN, 0],
    }),
  };
}

export const makePdf = (job: PdfJob) => render(definition(job));

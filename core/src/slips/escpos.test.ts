import fc from 'fast-check';
import {expect, test} from 'vitest';
import {decode, textOf, widthOf} from '../../../dev/printer/decoder';
import {readQrDots} from '../../../test/support/qrDots';
import {
  pageSetup,
  sampleDocuments,
  sampleDraft,
  wordingIn,
} from '../../../test/support/sampleSlips';
import {EDITOR_TYPES} from '../documents/types';
import {draftCodes} from '../handover/codes';
import {LANGUAGES} from '../text/languages';
import {documentSlip} from './documentSlip';
import {draftSlip} from './draftSlip';
import {pageBytes} from './escpos';
import {layOut} from './layout';
import {CHARSETS, COLUMNS, pageText, PAPER_WIDTHS} from './paper';
import {CHARSET_SAMPLES, testSlip} from './testSlip';

function print(slip, paper, cut = false) {
  const page = layOut(slip, paper);
  return {
    page,
    printout: decode(
      pageBytes(page, {cut}),
      paper.charset === 'utf8' ? 'utf-8' : 'gb18030',
    ),
  };
}

function expectPrintedAsPreviewed(slip, paper) {
  const {page, printout} = print(slip, paper);
  expect(textOf(printout)).toBe(pageText(page).trimEnd());
  expect(Math.max(...printout.lines.map(line => widthOf(line.cells)))).toBe(
    COLUMNS[paper.width],
  );
  expect(printout.cut).toBe(false);
  return printout;
}

test('there is a sample of every type', () => {
  expect(sampleDocuments.map(({type}) => type)).toEqual(EDITOR_TYPES);
});

test.each(CHARSETS)(
  'every slip prints as previewed in %s, with its amounts at the right edge',
  charset => {
    for (const language of LANGUAGES) {
      const wording = wordingIn(language);
      const amounts = ['96.00', '264.00', '80.50', '1250.00'].map(
        wording.format.amount,
      );
      for (const width of PAPER_WIDTHS) {
        const edges = sampleDocuments
          .flatMap(
            document =>
              expectPrintedAsPreviewed(
                documentSlip(document, wording),
                pageSetup({charset, width, language}),
              ).lines,
          )
          .filter(line =>
            amounts.some(amount => textOf({lines: [line]}).endsWith(amount)),
          )
          .map(line => widthOf(line.cells));
        expect(new Set(edges)).toEqual(new Set([COLUMNS[width]]));
      }
    }
  },
);

test('no text that a user can type becomes a command', () => {
  const commands = fc.constantFrom(
    '\x1b@',
    '\x1dVB\0',
    '\x1bp\0\x19\x19',
    '\x10\x04\x01',
    '\x1c&',
    '\r',
    '\n',
    '\x7f',
    '\x9b',
    '€',
    '茶',
    '\ud83d',
  );
  const anyText = fc.string({
    unit: fc.oneof(
      commands,
      fc.string({unit: 'binary', maxLength: 3}),
      fc.string({unit: 'grapheme', maxLength: 3}),
      fc.string(),
    ),
  });
  const wording = wordingIn('en');
  const [sale] = sampleDocuments;

  fc.assert(
    fc.property(
      anyText,
      fc.constantFrom(...CHARSETS),
      fc.constantFrom(...PAPER_WIDTHS),
      (typed, charset, width) => {
        const lines = [{...sale.lines[1], name: typed, unit: typed}];
        const document = {
          ...sale,
          lines,
          partnerName: typed,
          accountName: typed,
          salespersonName: typed,
          note: typed,
        };
        expectPrintedAsPreviewed(
          documentSlip(document, wording),
          pageSetup({
            charset,
            width,
            company: typed,
            header: typed,
            footer: typed,
          }),
        );
      },
    ),
    {seed: 4, numRuns: 300},
  );
});

test('the paper is cut when asked', () => {
  expect(
    print({title: 'Slip', blocks: []}, pageSetup(), true).printout.cut,
  ).toBe(true);
});

test.each([
  ['gbk', ['cp437', 'cp850', 'cp858', 'cp1252', 'gbk', 'gb18030', 'cp866']],
  ['utf8', ['cp437', 'cp850', 'cp858', 'cp1252', 'utf8', 'cp866']],
])(
  'the test print of a %s printer reads right in just the sets that it has',
  (charset, expected) => {
    const paper = pageSetup({charset});
    const lines = textOf(print(testSlip(paper), paper).printout).split('\n');
    expect(
      CHARSETS.filter(each => lines.includes(CHARSET_SAMPLES[each])),
    ).toEqual(expected);
  },
);

test.each(PAPER_WIDTHS)(
  'a draft’s codes can be read from %i mm paper',
  width => {
    const draft = sampleDraft(20);
    const codes = draftCodes(draft);
    const {printout} = print(
      draftSlip(draft, wordingIn('en'), '2027-01-07', codes),
      pageSetup({width}),
    );
    expect(
      printout.lines
        .filter(line => line.kind === 'image')
        .map(image => readQrDots(image.rows)),
    ).toEqual(codes);
  },
);

test.each(PAPER_WIDTHS)(
  '20 lines and their codes take under 16 kB on %i mm paper',
  width => {
    const draft = sampleDraft(20);
    const slip = draftSlip(
      draft,
      wordingIn('en'),
      '2027-01-07',
      draftCodes(draft),
    );
    const bytes = pageBytes(layOut(slip, pageSetup({width})), {cut: false});
    expect(bytes.length).toBeLessThan(16_000);
  },
);

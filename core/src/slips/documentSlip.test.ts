import {describe, expect, test} from 'vitest';
import {
  sampleDocuments,
  sampleDraft,
  pageSetup,
  wordingIn,
} from '../../../test/support/sampleSlips';
import {documentSlip} from './documentSlip';
import {draftSlip} from './draftSlip';
import {copiesOf, layOut} from './layout';
import {pageText} from './paper';
import {isReprint} from './reprint';

const sample = (type, changes = {}) => ({
  ...sampleDocuments.find(document => document.type === type),
  ...changes,
});

const textOf = (slip, language = 'en') =>
  pageText(layOut(slip, pageSetup({charset: 'utf8', language})));
const slipText = (document, options) =>
  textOf(documentSlip(document, wordingIn('en'), options));

test('a credit sale on 58 mm paper', () => {
  const paper = pageSetup({header: 'Thanks', footer: 'Returns within 7 days'});
  const sale = {
    type: 'sale',
    status: 'posted',
    number: 'SO202701070014',
    date: '2027-01-07',
    partnerName: 'Harbour Café',
    warehouseName: 'Main store',
    accountName: 'Cash',
    salespersonName: 'Inés',
    total: '152.65',
    paid: '100.00',
    waived: '0.65',
    balanceBefore: '312.40',
    balanceAfter: '364.40',
    lines: [
      {
        name: 'Arabica beans 1 kg',
        qty: '5.000',
        unit: 'bag',
        price: '18.5000',
        discount: '0.100',
        amount: '83.25',
      },
      {
        name: 'Oat milk 1 L',
        qty: '1.000',
        unit: 'case',
        factor: '24.000',
        price: '50.4000',
        amount: '50.40',
      },
      {
        name: 'Paper cups 250 ml',
        qty: '4.000',
        unit: 'sleeve',
        price: '4.7500',
        amount: '19.00',
      },
    ],
  };
  const [first] = copiesOf(
    layOut(documentSlip(sale, wordingIn('en')), paper),
    2,
    paper,
  );

  expect(`\n${pageText(first)}`).toBe(`
      Riverside Wholesale
             Thanks

              SALE
SO202701070014        2027-01-07
Harbour Café
--------------------------------
Arabica beans 1 kg
 5 bag x 18.50 -10%        83.25
Oat milk 1 L
 1 case of 24 x 50.40      50.40
Paper cups 250 ml
 4 sleeve x 4.75           19.00
--------------------------------
TOTAL USD                 152.65
Rounded off                 0.65
Paid (Cash)               100.00
Owed before               312.40
Owed now                  364.40
--------------------------------
Handled by                  Inés

Signed _________________________

     Returns within 7 days
            Copy 1/2`);
});

test('a receipt shows what was owed before and what is owed now', () => {
  expect(slipText(sample('receipt'))).toMatch(
    /Owed before +1,330\.90\nOwed now +0\.00/,
  );
});

test('a balance below zero reads as credit', () => {
  expect(slipText(sample('sale_return'))).toMatch(
    /In credit now +107,632,931\.77/,
  );
});

test('a role that may not see the balance gets only what this document leaves unpaid', () => {
  const text = slipText(sample('purchase'));
  expect(text).toMatch(/On credit +107,633,244\.17/);
  expect(text).not.toContain('Owed');
});

test('a transfer shows no cost', () => {
  expect(slipText(sample('transfer'))).not.toMatch(/777\.77|96\.00|48\.00/);
});

test('a count sets all of a product’s packs against the books', () => {
  expect(slipText(sample('count'))).toMatch(
    /2 case of 24 \+ 5 pot \(book 50\)\s+\+3/,
  );
});

test('drafts, voided documents and reprints say so, and an original says nothing', () => {
  expect(
    textOf(draftSlip(sampleDraft(1), wordingIn('en'), '2027-01-07')),
  ).toContain('DRAFT');
  expect(slipText(sample('sale', {status: 'voided'}))).toContain('VOIDED');
  expect(slipText(sample('sale'), {reprint: true})).toContain('REPRINT');
  expect(slipText(sample('sale'))).not.toMatch(/DRAFT|VOIDED|REPRINT/);
});

test('a partly inspected draft shows what will be posted', () => {
  const draft = sampleDraft(2);
  draft.inspection = {
    mode: 'partial',
    state: 'partial',
    inspected: {[draft.lines[0].id]: '3'},
  };
  const text = textOf(draftSlip(draft, wordingIn('en'), '2027-01-07'));
  expect(text).toMatch(/3 bag x 18\.50 +55\.50\n-+\nTOTAL USD +55\.50/);
});

test.each([
  ['zh', /收款单[^]*累计欠款 +0\.00/],
  ['es', /RECIBO DE COBRO[^]*Deuda anterior +1\.330,90/],
])('labels and figures follow the language: %s', (language, expected) => {
  expect(
    textOf(documentSlip(sample('receipt'), wordingIn(language)), language),
  ).toMatch(expected);
});

describe('a slip is a reprint', () => {
  const document = {
    id: 'sale',
    createdBy: 'ana',
    createdAt: '2027-01-07T09:00:00Z',
  };
  const phone = {
    staffId: 'ana',
    printed: [],
    now: new Date('2027-01-07T17:00:00Z'),
  };

  test.each([
    ['not when its author first prints it', {}, false],
    ['once this phone has printed it', {printed: ['sale']}, true],
    ['for anyone else', {staffId: 'ben'}, true],
    ['days later', {now: new Date('2027-01-09T09:00:00Z')}, true],
  ])('%s', (_, change, expected) => {
    expect(isReprint(document, {...phone, ...change})).toBe(expected);
  });
});

describe('tax', () => {
  const [beans, cream] = sampleDraft(2).lines;
  const taxed = sampleDraft(0, {
    taxIncluded: true,
    reference: 'PO-4471',
    lines: [
      {...beans, qty: '2', price: '1.99', taxRate: {id: 'a', percent: '21'}},
      {...cream, qty: '1', price: '0.85', taxRate: {id: 'b', percent: '4'}},
    ],
  });
  const parties = {
    company: {taxNumber: 'GB123456789'},
    partner: {taxNumber: 'GB987654321', creditDays: 14},
  };
  const slipOf = (draft, known = parties) =>
    textOf(draftSlip(draft, wordingIn('en'), '2027-01-07', [], known));

  test('stands by rate, with both tax numbers, the reference and the due date', () => {
    expect(slipOf(taxed)).toMatchInlineSnapshot(`
      "      Riverside Wholesale
            Tax no. GB123456789

                    SALE
          ** DRAFT - NOT POSTED **
      2027-01-07
      Harbour Café
      Tax no.              GB987654321
      Reference                PO-4471
      --------------------------------
      Arabica beans 1              21%
       2 bag x 1.99               3.98
      Crème fraîche 2               4%
       1 bag x 0.85               0.85
      --------------------------------
      Prices include VAT
      Net                         4.11
      VAT 21% on 3.29             0.69
      VAT 4% on 0.82              0.03
      TOTAL USD                   4.83
      On credit                   4.83
      Due                   2027-01-21
      --------------------------------
      Handled by                  Inés

      Signed _________________________"
    `);
  });

  test('leaves a slip without it as it was', () => {
    const plain = sampleDraft(2);
    expect(slipOf({...plain, taxIncluded: true})).toBe(slipOf(plain, {}));
  });
});

import {CHARSETS} from '@stockslip/core/slips/paper';
import {LANGUAGES} from '@stockslip/core/text/languages';
import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {expect, test} from 'vitest';
import {loadAsOnHermes} from '../support/hermes';
import {pageSetup, sampleDocuments, sampleDraft} from '../support/sampleSlips';

const files = [
  'app/src/locales/i18n.ts',
  'app/src/locales/format.ts',
  ...readdirSync(new URL('../../core/src', import.meta.url), {recursive: true})
    .filter(file => /(?<!\.test|\.d)\.ts$/.test(file))
    .map(file => `core/src/${file}`),
];

const NEWER_THAN_ANDROID_7 = [
  'America/Ciudad_Juarez',
  'America/Coyhaique',
  'America/Nuuk',
  'America/Punta_Arenas',
  'Asia/Atyrau',
  'Asia/Famagusta',
  'Asia/Qostanay',
  'Asia/Yangon',
  'Europe/Kyiv',
  'Europe/Saratov',
  'Pacific/Kanton',
];

const hermes = await loadAsOnHermes(files, NEWER_THAN_ANDROID_7);

/** Does the work twice, and expects Hermes's globals to give what Node's give. */
async function onBoth(work) {
  const result = await work(async file => hermes.loaded[file]);
  expect(JSON.stringify(result)).toBe(
    JSON.stringify(
      await work(file => import(resolve(import.meta.dirname, '../..', file))),
    ),
  );
  return result;
}

const clock = {now: () => new Date('2027-01-07T12:00:00Z')};

test('all of core loads with those globals gone', () => {
  expect(Object.keys(hermes.loaded)).toEqual(files);
  for (const name of [
    'TextDecoder',
    'structuredClone',
    'Buffer',
    'Intl.Segmenter',
    'Intl.RelativeTimeFormat',
  ]) {
    expect(hermes.evaluate(`typeof ${name}`)).toBe('undefined');
  }
});

test.each([
  ['en', 1, /^1 line is short/],
  ['en', 2, /^2 lines are short/],
  ['es', 2, /^2 líneas/],
  ['zh', 1, /^1 行/],
])('%s finds its plural for %i', async (lng, count, words) => {
  const {i18n, loadWords} = hermes.loaded['app/src/locales/i18n.ts'];
  await loadWords(lng);
  expect(i18n.t('inspection.hints.short', {lng, count})).toMatch(words);
});

test.each(LANGUAGES)('figures and dates read the same in %s', language =>
  onBoth(async load => {
    const {createFormat} = await load('app/src/locales/format.ts');
    const format = createFormat(
      language,
      language,
      clock,
      'EUR',
      'Pacific/Auckland',
    );
    const moment = '2027-01-07T11:30:00Z';
    return [
      format.money('-123456789.5'),
      format.qty('1234.500'),
      format.percent('0.125'),
      format.date('2027-01-07'),
      format.dateTime(moment),
      format.ago(moment),
    ];
  }),
);

test.each([
  ['en-US', 'MXN', '$1,250.50'],
  ['en-US', 'NGN', '₦1,250.50'],
  ['es-MX', 'USD', '$1,250.50'],
  ['es-ES', 'USD', '1.250,50\u00a0$'],
  ['es-AR', 'ARS', '$\u00a01.250,50'],
  ['zh-CN', 'USD', '$1,250.50'],
  ['en-KE', 'KES', 'Ksh\u00a01,250.50'],
])(
  'in %s, %s takes its short sign on both',
  async (locale, currency, money) => {
    const written = await onBoth(async load => {
      const {createFormat} = await load('app/src/locales/format.ts');
      return createFormat('en', locale, clock, currency).money('1250.5');
    });
    expect(written).toBe(money);
  },
);

test.each(NEWER_THAN_ANDROID_7)(
  'a phone that lacks %s keeps its time all year',
  zone =>
    onBoth(async load => {
      const {createFormat} = await load('app/src/locales/format.ts');
      const {dayIn} = await load('core/src/dates/calendar.ts');
      const format = createFormat('en', 'en', clock, 'USD', zone);
      return Array.from({length: 1800}, (_, step) => {
        const moment = new Date(Date.UTC(2027, 0, 1, step * 5));
        return [dayIn(zone, moment), format.time(moment.toISOString())];
      });
    }),
);

test.each(CHARSETS)('every slip has the same bytes in %s', charset =>
  onBoth(async load => {
    const {createFormat} = await load('app/src/locales/format.ts');
    const {documentSlip} = await load('core/src/slips/documentSlip.ts');
    const {layOut} = await load('core/src/slips/layout.ts');
    const {pageBytes} = await load('core/src/slips/escpos.ts');
    const wording = {
      language: 'en',
      currency: 'USD',
      format: createFormat('en', 'en', clock, 'USD'),
    };
    return sampleDocuments.map(document => [
      ...pageBytes(
        layOut(documentSlip(document, wording), pageSetup({charset})),
        {cut: true},
      ),
    ]);
  }),
);

test('a draft is packed into QR codes and read back', async () => {
  const draft = sampleDraft(3);
  const payload = await onBoth(async load => {
    const {draftCodes, joinParts, readCode} = await load(
      'core/src/handover/codes.ts',
    );
    return joinParts(
      draftCodes(draft).map(code => readCode(code, draft.owner.companyId)),
    );
  });
  expect(payload.lines[2].name).toBe('茉莉花茶 3');
});

import {describe, expect, onTestFinished, test} from 'vitest';
import {en} from './en';
import {es} from './es';
import {zh} from './zh';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const isSingular = key => key.endsWith('_one');
const placeholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const source = new Map(flatten(en));

describe.each([
  ['Spanish', es, () => true],
  ['Chinese', zh, key => !isSingular(key)],
])('%s', (_name, tree, needs) => {
  const words = new Map(flatten(tree));

  test('has every key that English has, and no other', () => {
    expect([...words.keys()].filter(needs).sort()).toEqual(
      [...source.keys()].filter(needs).sort(),
    );
  });

  test('fills in the same values', () => {
    for (const [key, text] of words) {
      expect(text, key).not.toBe('');
      if (!isSingular(key))
        expect(placeholders(text), key).toEqual(placeholders(source.get(key)));
    }
  });
});

test('plurals work without Intl.PluralRules, as on Hermes', async () => {
  const {PluralRules} = Intl;
  onTestFinished(() => void (Intl.PluralRules = PluralRules));
  delete Intl.PluralRules;

  const {i18n, loadWords} = await import('./i18n');
  await Promise.all([loadWords('zh'), loadWords('es')]);
  const drafts = (lng, count) => i18n.t('home.drafts', {lng, count});
  expect([
    drafts('en', 1),
    drafts('en', 2),
    drafts('zh', 1),
    drafts('es', 1),
    drafts('es', 1e6),
  ]).toEqual([
    '1 draft',
    '2 drafts',
    '1 份草稿',
    '1 borrador',
    '1000000 borradores',
  ]);
});

import {ESLint} from 'eslint';
import {join} from 'node:path';
import {expect, test} from 'vitest';

const eslint = new ESLint({cwd: join(import.meta.dirname, '..')});

/** The rules that would object if this file took a type from that one. */
async function objections(filePath, from) {
  const [{messages}] = await eslint.lintText(
    `import type {Thing} from '${from}';\nexport type Things = Thing[];\n`,
    {filePath},
  );
  return messages.map(({ruleId}) => ruleId);
}

test.each([
  ['core/src/numbers/decimal.ts', '../documents/input'],
  ['server/src/clock.ts', './server'],
  ['app/src/services/api.ts', '../store/types'],
])('%s cannot close a circle through %s', async (file, from) => {
  expect(await objections(file, from)).toEqual(['import-x/no-cycle']);
});

test.each([
  ['screens/home/HomeScreen.tsx', '../stock/StockScreen'],
  ['parts/settings/LanguageSheet.tsx', '../../screens/stock/StockScreen'],
  ['hooks/useAttempt.ts', '../parts/records/joinNotes'],
  ['screens/home/HomeScreen.tsx', '../../shell/TabBar'],
])('%s cannot reach across or up to %s', async (file, from) => {
  expect(await objections(`app/src/${file}`, from)).toEqual([
    'import-x/no-restricted-paths',
  ]);
});

test.each(['./FirstSteps', '../../parts/records/joinNotes'])(
  'a screen may import %s',
  async from => {
    expect(
      await objections('app/src/screens/home/HomeScreen.tsx', from),
    ).toEqual([]);
  },
);

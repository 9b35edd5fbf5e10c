import {shiftDay} from '@stockslip/core/dates/calendar';
import {reports, subjectSortOf} from '@stockslip/core/reports/definitions';
import {beforeAll, describe, expect, test} from 'vitest';
import {folds} from '../../dev/memory/reports/folds';
import {newCompany} from '../support/company';
import {everyReport, wholeReport} from '../support/reports';
import {serverForFile} from '../support/serverForFile';
import {playStory} from '../support/stories/cast';
import {FIRST_DAY, LAST_DAY} from '../support/stories/days';
import {storyOf} from '../support/stories/story';
import {startMemoryServer} from './servers';

// Opening balances age from the day they are entered, so that is the story's own last day.
const clock = () => new Date(`${LAST_DAY}T12:00:00Z`);
const postgres = serverForFile({clock});

const FOLDED = everyReport.filter(({name}) => name in folds);
const WHOLE = {from: FIRST_DAY, to: LAST_DAY};
const PERIODS = [
  WHOLE,
  {from: shiftDay(FIRST_DAY, 4), to: shiftDay(FIRST_DAY, 9)},
  {to: shiftDay(FIRST_DAY, 6)},
  {from: LAST_DAY, to: shiftDay(LAST_DAY, 30)},
];
const FILTERED_BY = {
  warehouseId: 'van',
  partnerId: 'hotel',
  productId: 'milk',
  salespersonId: 'owner',
  accountId: 'bank',
  categoryId: 'fuel',
};

/** The in-memory server does not look these up. */
const LINE_TERMS = ['price', 'pricePer', 'discount', 'priceWithTax'];

/** Plays a story, and reads its reports with the cast's keys in place of that company's ids. */
async function reportsAfter(story, server) {
  const {owner} = await newCompany(server);
  const ids = {...(await playStory(owner, story)).ids, owner: owner.staffId};
  const keys = Object.fromEntries(
    Object.entries(ids).map(pair => pair.reverse()),
  );
  const swapped = (data, table) =>
    JSON.parse(JSON.stringify(data), (key, value) =>
      LINE_TERMS.includes(key)
        ? undefined
        : key.endsWith('Id')
          ? (table[value] ?? value)
          : value,
    );
  return async (name, query) =>
    swapped(await wholeReport(owner, name, swapped(query, ids)), keys);
}

// These stories have no tax, which the in-memory server lacks.
describe.each([69, 72])(
  'after story %i, SQL and plain folds give the same',
  seed => {
    let bySql, byFolds;
    beforeAll(async () => {
      const memory = await startMemoryServer(clock);
      const story = storyOf(seed, 130);
      // The in-memory server closes no books.
      story.steps = story.steps.filter(step => !('close' in step));
      [bySql, byFolds] = await Promise.all(
        [postgres, memory].map(server => reportsAfter(story, server)),
      );
      return memory.stop;
    });

    test.each(FOLDED)('$name', async ({name, filters}) => {
      const report = reports[name];
      const sorts = [
        subjectSortOf(report),
        report.figures[seed % report.figures.length],
      ];
      const {length} = (await byFolds(name, {...WHOLE, ...filters})).rows;
      expect(length).toBeGreaterThan(0);

      const queries = [
        ...PERIODS,
        ...report.filters.map(filter => ({
          ...WHOLE,
          [filter]: FILTERED_BY[filter],
        })),
        ...sorts.map(sort => ({
          ...WHOLE,
          sort,
          order: seed % 2 ? 'asc' : 'desc',
          limit: Math.ceil(length / 3),
        })),
      ];
      for (const query of queries) {
        const [summed, folded] = await Promise.all(
          [bySql, byFolds].map(read => read(name, {...filters, ...query})),
        );
        expect(summed, JSON.stringify(query)).toEqual(folded);
      }
    });
  },
);

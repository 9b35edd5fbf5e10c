import {expect, test} from 'vitest';
import {can} from '../roles/permissions';
import {ROLES} from '../roles/roles';
import {
  canReadReport,
  includesTax,
  REPORT_NAMES,
  reports,
  totalsOf,
} from './definitions';

const NEEDS = {
  cost: 'seeCost',
  value: 'seeCost',
  stockValue: 'seeCost',
  profit: 'seeProfit',
  grossProfit: 'seeProfit',
  receivable: 'seeReceivables',
  payable: 'seeFunds',
  in: 'seeFunds',
};

// Nothing is taken out of a report for a role, so a role that reads one must be allowed all of it.
test.each(ROLES)(
  '%s may see every figure of its reports, and open what their rows open',
  role => {
    for (const name of REPORT_NAMES.filter(name =>
      canReadReport([role], name),
    )) {
      const {opens} = reports[name];
      const hidden = totalsOf(reports[name]).filter(
        figure => figure in NEEDS && !can([role], NEEDS[figure]),
      );
      expect(hidden, name).toEqual([]);
      if (typeof opens === 'object')
        expect(canReadReport([role], opens.report), name).toBe(true);
    }
  },
);

test('sales include tax only beside what was paid for them', () => {
  expect(REPORT_NAMES.filter(name => includesTax(reports[name]))).toEqual([
    'sales-collections',
    'receivables-ledger',
  ]);
  expect(includesTax(reports['daily-income'])).toBe(false);
  expect(includesTax(reports['daily-funds'])).toBeUndefined();
});

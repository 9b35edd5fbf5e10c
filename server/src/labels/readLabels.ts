import type {LabelsWanted} from '@stockslip/core/api/labels';
import {invalid} from '@stockslip/core/checks/refusal';
import {paperOf} from '@stockslip/core/company/company';
import {printoutWording} from '@stockslip/core/printouts/wording';
import {MOST_LABELS, productLabel} from '@stockslip/core/productLabels/label';
import {
  labelSheets,
  labelsOn,
  USUAL_SHEET,
} from '@stockslip/core/productLabels/sheets';
import type pg from 'pg';
import type {Caller} from '../auth/caller';
import {run} from '../db/transaction';
import type {LabelsJob} from '../pdf/labelSheets';
import {products} from '../records/kinds';
import {productIdsOf, withProducts} from './items';

export async function readLabels(
  pool: pg.Pool,
  {companyId, company}: Caller,
  {items, price, start, language, locale, ...wanted}: LabelsWanted,
): Promise<LabelsJob> {
  const sheet = labelSheets[wanted.sheet ?? USUAL_SHEET[paperOf(company)]];
  if (start > labelsOn(sheet)) throw invalid({start: 'too_large'});
  if (items.reduce((all, {copies}) => all + copies, 0) > MOST_LABELS)
    throw invalid({items: 'too_many'});

  const wording = printoutWording(company, language, locale);
  const found = await run(pool, products.find, [
    companyId,
    productIdsOf(items),
  ]);
  return {
    title: wording.words.labels,
    sheet,
    start,
    labels: withProducts(items, found).flatMap(({product, pack, copies}) =>
      Array(copies).fill(productLabel(product, pack, price, wording)),
    ),
  };
}

import {groupBy} from '@stockslip/core/collections/groups';
import {listMatcher} from '@stockslip/core/imports/priceHolders';
import {
  readPriceRows,
  type PlannedPrice,
} from '@stockslip/core/imports/priceRows';
import {outcomeOf, summarisePrices} from '@stockslip/core/imports/priceSummary';
import type {ImportPreview} from '@stockslip/core/imports/preview';
import {isBaseList} from '@stockslip/core/prices/priceLists';
import {saleIncludesTax} from '@stockslip/core/prices/salePrice';
import {holderIdOf} from '@stockslip/core/prices/specialPrices';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type pg from 'pg';
import {logChanges} from '../activity/log';
import {lockImports} from '../books/lock';
import {queryBuilder} from '../db/database';
import {transaction} from '../db/transaction';
import {readPriceLists} from '../prices/priceLists';
import {priceFieldChanges} from '../prices/specialPrices';
import {readEntryConfig} from '../records/entryConfigs';
import * as kinds from '../records/kinds';
import type {Edit} from '../records/table';
import type {WholeProduct} from '@stockslip/core/records/products';
import {logImport} from './history';
import type {Job} from './job';
import {readPartnerNames} from './mentions';
import {readColumns} from './readColumns';
import {readStoredPrices, storePrices, type PricesUndo} from './storedPrices';

async function readRecords(edit: Edit) {
  const {db} = edit.tx;
  const {companyId, company} = edit.caller;
  const {priceSource: source} = await readEntryConfig(db, companyId, 'sale');
  const products = await sql<WholeProduct>`
    ${kinds.products.select} where company_id = ${companyId}`.execute(db);
  return {
    products: products.rows,
    lists: await readPriceLists(db, companyId),
    partners: await readPartnerNames(db, companyId),
    stored: await readStoredPrices(edit),
    includesTax: (
      priceList?: Parameters<typeof saleIncludesTax>[0]['priceList'],
    ) => saleIncludesTax({priceList, source}, company),
  };
}

/** Activity gets an entry for each list and customer, with all that undoing needs. */
function logPrices(edit: Edit, importId: string, prices: PlannedPrice[]) {
  const names = new Map(
    prices.map(({after, productName}) => [after.productId, productName]),
  );
  const byHolder = groupBy(prices, ({after}) => holderIdOf(after));
  return logChanges(
    edit,
    [...byHolder].map(([subjectId, own]) => ({
      subject: own[0].after.partnerId ? 'partner' : 'price_list',
      subjectId,
      name: own[0].holderName,
      action: 'changed',
      fields: priceFieldChanges(own, ({productId}) => names.get(productId)),
      importId,
      undo: {prices: own} satisfies PricesUndo,
    })),
  );
}

/** Previews a file of lists' and customers' prices, or stores all its accepted rows in one transaction. */
export async function importPrices(
  pool: pg.Pool,
  job: Job,
): Promise<ImportPreview> {
  const {caller, now, options} = job;
  const {language, commit, fileName} = options;
  const lists = await readPriceLists(queryBuilder(pool), caller.companyId);
  const listsCalled = listMatcher(lists.filter(({id}) => !isBaseList(id)));
  const {lines, layout, faults, shape} = await readColumns(job, {
    warehouseNames: [],
    isPriceList: name => listsCalled(name).length > 0,
  });

  return transaction(pool, async tx => {
    const edit = {tx, caller, now};
    if (commit) await lockImports(tx, caller.companyId);
    const records = await readRecords(edit);
    const rows = readPriceRows(lines, records, {layout, language, faults});
    const preview = {...shape, ...summarisePrices(rows, faults, language)};
    if (!commit || preview.totals.records === 0) return preview;

    const importId = randomUUID();
    const altered = rows
      .flatMap(({prices}) => prices)
      .filter(price => outcomeOf(price) !== 'unchanged');
    await storePrices(
      edit,
      altered.map(({after}) => after),
    );
    await logPrices(edit, importId, altered);
    await logImport({...edit, importId}, 'prices', fileName, preview);
    return {...preview, importId};
  });
}

import {movementSeenBy} from '@stockslip/core/losses/stockCard';
import {lossWords} from '@stockslip/core/losses/words';
import type {Product} from '@stockslip/core/records/schemas';
import {reportWords} from '@stockslip/core/reports/reportSheet';
import type {Spreadsheet} from '@stockslip/core/reports/sheet';
import {fixed} from '@stockslip/core/numbers/decimal';
import {can} from '@stockslip/core/roles/permissions';
import {slipLabels} from '@stockslip/core/slips/labels';
import type {Language} from '@stockslip/core/text/languages';
import type {Caller} from '../auth/caller';
import {readInBatches} from '../db/batches';
import type {Db} from '../db/database';
import type {ExportColumn} from '../exports/sheet';
import {selectMovements, type MovementScope} from './movements';

type Row = ReturnType<typeof movementSeenBy> & {warehouseName: string};

function columnsFor({roles}: Caller, language: Language): ExportColumn<Row>[] {
  const words = lossWords[language];
  const {subjects, figures, note} = reportWords[language];
  const {titles} = slipLabels[language];
  const value: ExportColumn<Row> = [
    figures.value,
    'amount',
    row => row.value && fixed(row.value, 'amount'),
  ];
  return [
    [subjects.date, 'date', row => row.date],
    [
      words.movement,
      'text',
      ({type}) => (type === 'opening' ? words.openingStock : titles[type]),
    ],
    [subjects.document, 'text', row => row.number],
    [subjects.warehouse, 'text', row => row.warehouseName],
    [words.party, 'text', row => row.partnerName ?? row.otherWarehouseName],
    [words.postedBy, 'text', row => row.staffName],
    [words.reason, 'text', ({reason}) => reason && words.reasons[reason]],
    [note, 'text', row => row.note],
    [figures.qty, 'qty', row => row.qty],
    [words.balance, 'qty', row => row.balance],
    ...(can(roles, 'seeCost') ? [value] : []),
  ];
}

/** A product's movements, oldest first, with no more in them than the caller sees on screen. */
export async function stockCardSheet(
  db: Db,
  scope: MovementScope,
  product: Pick<Product, 'code' | 'name' | 'unit'>,
  caller: Caller,
  language: Language,
): Promise<Spreadsheet> {
  const {companyId, warehouseId, from, to} = scope;
  const {stockCard} = lossWords[language];
  const {subjects, dates, unit, colon} = reportWords[language];
  const columns = columnsFor(caller, language);
  const warehouse =
    warehouseId &&
    (await db
      .selectFrom('warehouses')
      .select('name')
      .where('companyId', '=', companyId)
      .where('id', '=', warehouseId)
      .executeTakeFirst());

  async function* batches() {
    for await (const rows of readInBatches(db, selectMovements(scope))) {
      yield rows.map(row => {
        const {warehouseName} = row;
        const seen = {...movementSeenBy(caller, row), warehouseName};
        return columns.map(([, , cellOf]) => cellOf(seen));
      });
    }
  }

  return {
    name: stockCard,
    title: [
      caller.company.name,
      stockCard,
      `${subjects.product}${colon}${product.name} (${product.code})`,
      unit + colon + product.unit,
      ...(warehouse ? [subjects.warehouse + colon + warehouse.name] : []),
      ...(from || to ? [`${dates}${colon}${from ?? ''} – ${to ?? ''}`] : []),
    ],
    columns: columns.map(([heading, kind]) => ({heading, kind})),
    batches: batches(),
  };
}

import {dec} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import {sql} from 'kysely';
import {openBillsOf} from '../bills/open';
import {priceListColumn} from './prices';
import {
  contentsOf,
  yesOrNo,
  type ExportColumn,
  type ExportContext,
} from './sheet';
import {taxRateColumns} from './taxColumns';

const OPTIONAL = ['email', 'taxNumber'] as const;

/** The export holds today's balance, to which the opening's date applies only while some of the opening debt is unpaid. */
const owedSince = sql<
  string | null
>`case when opening_date is not null and exists(
  select from (values ('receivable'), ('payable')) account(side), ${openBillsOf(sql`side`)} bill where bill.id is null
) then opening_date end`;

export async function partnersSheet(context: ExportContext) {
  const {db, companyId, words} = context;
  const {fields} = words;
  const filled = await db
    .selectFrom('partners')
    .select(eb =>
      [...OPTIONAL, 'openingDate' as const].map(field =>
        eb.fn.max(field).as(field),
      ),
    )
    .select(eb => eb.fn.count('priceListId').as('onLists'))
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  const optionalColumns = OPTIONAL.filter(field => filled[field]).map(
    (field): ExportColumn<Pick<Partner, typeof field>> => [
      fields[field],
      'text',
      row => row[field],
    ],
  );
  const dateColumn: ExportColumn<{owedSince: string | null}> = [
    fields.openingDate,
    'date',
    row => row.owedSince,
  ];
  const query = db
    .selectFrom('partners as p')
    .selectAll()
    .select(owedSince.as('owedSince'))
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .orderBy('id');

  return contentsOf(db, query, [
    [fields.name, 'text', row => row.name],
    [fields.kind, 'text', row => words.partnerKinds[row.kind]],
    [fields.contact, 'text', row => row.contact],
    [fields.phone, 'text', row => row.phone],
    [fields.address, 'text', row => row.address],
    ...optionalColumns,
    ...(await taxRateColumns(context)),
    ...(Number(filled.onLists) > 0 ? [await priceListColumn(context)] : []),
    [fields.creditDays, 'whole', row => row.creditDays?.toString()],
    [fields.creditLimit, 'amount', row => row.creditLimit],
    [fields.receivable, 'amount', row => row.receivable],
    [fields.payable, 'amount', row => row.payable],
    ...(filled.openingDate ? [dateColumn] : []),
    [fields.active, 'text', row => yesOrNo(words, row.active)],
  ]);
}

export function cardsSheet({db, companyId, words}: ExportContext) {
  const {fields} = words;
  const query = db
    .selectFrom('memberCards')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .orderBy('id');

  return contentsOf(db, query, [
    [fields.cardNo, 'text', row => row.cardNo],
    [fields.holder, 'text', row => row.holder],
    [fields.phone, 'text', row => row.phone],
    [fields.level, 'text', row => row.level],
    [
      fields.discount,
      'text',
      row => `${dec(row.discount).times('100').toFixed()}%`,
    ],
    [fields.points, 'whole', row => String(row.points)],
    [fields.balance, 'amount', row => row.balance],
    [fields.active, 'text', row => yesOrNo(words, row.active)],
  ]);
}

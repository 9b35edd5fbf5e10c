import {dec} from '@stockslip/core/numbers/decimal';
import {contentsOf, yesOrNo, type ExportContext} from './sheet';

export function partnersSheet({db, companyId, words}: ExportContext) {
  const {fields} = words;
  const query = db
    .selectFrom('partners')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .orderBy('id');

  return contentsOf(db, query, [
    [fields.name, 'text', row => row.name],
    [fields.kind, 'text', row => words.partnerKinds[row.kind]],
    [fields.contact, 'text', row => row.contact],
    [fields.phone, 'text', row => row.phone],
    [fields.address, 'text', row => row.address],
    [fields.creditDays, 'whole', row => row.creditDays?.toString()],
    [fields.creditLimit, 'amount', row => row.creditLimit],
    [fields.receivable, 'amount', row => row.receivable],
    [fields.payable, 'amount', row => row.payable],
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

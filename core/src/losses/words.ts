import type {Language} from '../text/languages';
import type {WriteOffReason} from './reasons';

const en = {
  reason: 'Reason',
  reasons: {
    damaged: 'Damaged',
    expired: 'Expired',
    lost: 'Lost',
    own_use: 'Own use',
  } satisfies Record<WriteOffReason, string>,
  stockCard: 'Stock card',
  movement: 'Movement',
  openingStock: 'Opening stock',
  party: 'From or to',
  postedBy: 'Posted by',
  balance: 'Balance',
};

/** The words that screens, slips, PDFs and spreadsheets share. */
export const lossWords: Record<Language, typeof en> = {
  en,
  es: {
    reason: 'Motivo',
    reasons: {
      damaged: 'Dañado',
      expired: 'Caducado',
      lost: 'Perdido',
      own_use: 'Uso propio',
    },
    stockCard: 'Ficha de existencias',
    movement: 'Movimiento',
    openingStock: 'Existencias iniciales',
    party: 'Origen o destino',
    postedBy: 'Registrado por',
    balance: 'Saldo',
  },
  zh: {
    reason: '原因',
    reasons: {damaged: '破损', expired: '过期', lost: '丢失', own_use: '自用'},
    stockCard: '库存明细账',
    movement: '类型',
    openingStock: '期初库存',
    party: '来源或去向',
    postedBy: '过账人',
    balance: '结存',
  },
};

/** The label and the value of a write-off's reason, as paper states it. */
export function reasonFact(
  {reason}: {reason?: WriteOffReason | null},
  language: Language,
) {
  const words = lossWords[language];
  return [words.reason, reason && words.reasons[reason]] as const;
}

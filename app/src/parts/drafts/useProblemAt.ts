import type {FieldProblem} from '@stockslip/core/checks/problems';
import type {ErrorField} from '@stockslip/core/drafts/inlineErrors';
import {useTranslation} from 'react-i18next';

const HEADER_LABELS = {
  date: 'editor.fields.date',
  partnerId: 'editor.fields.partner',
  warehouseId: 'editor.fields.warehouse',
  toWarehouseId: 'editor.fields.to',
  accountId: 'editor.fields.account',
  toAccountId: 'editor.fields.to',
  salespersonId: 'editor.fields.salesperson',
  memberCardId: 'editor.fields.memberCard',
  sourceId: 'editor.fields.source',
  reference: 'editor.fields.reference',
  reason: 'losses.reason',
  note: 'editor.fields.note',
  paid: 'editor.fields.paid',
  waived: 'editor.fields.waived',
} as const satisfies Record<Exclude<ErrorField, 'lines'>, string>;

const LABELS = {
  ...HEADER_LABELS,
  productId: 'editor.fields.product',
  qty: 'editor.fields.qty',
  countedQty: 'editor.fields.counted',
  price: 'editor.fields.price',
  discount: 'editor.fields.discount',
  amount: 'editor.fields.amount',
  categoryId: 'editor.fields.category',
  taxRateId: 'editor.fields.taxRate',
} as const;

const isNamed = (field: string): field is keyof typeof LABELS =>
  field in LABELS;

/** Words a problem after the name of its field, of a document's header or of a line. */
export function useProblemAt() {
  const {t} = useTranslation();
  return (field: string, problem: FieldProblem) => {
    const value = t(`errors.fields.${problem}`);
    return isNamed(field)
      ? t('editor.labelled', {label: t(LABELS[field]), value})
      : value;
  };
}

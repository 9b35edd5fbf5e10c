import type {RefusalCode} from '@stockslip/core/checks/refusal';
import type {ErrorField, LineError} from '@stockslip/core/drafts/inlineErrors';
import {isCount} from '@stockslip/core/drafts/lines';
import {useTranslation} from 'react-i18next';
import {useErrorText, useProblemText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {useBatchText} from '../../parts/batches/useBatchText';
import {useProblemAt} from '../../parts/drafts/useProblemAt';
import {useStockText} from '../../parts/stock/useStockText';
import {useEditor, useEditorTools} from './editorContext';

/** Refusals of a whole document that are shown beside the one field that can fix them. */
export const FIELD_OF_REFUSAL: Partial<Record<RefusalCode, ErrorField>> = {
  credit_limit: 'partnerId',
  period_locked: 'date',
};

export function useFieldError() {
  'use memo';
  const {fields, whole} = useEditor().inlineErrors;
  const errorText = useErrorText();
  const problemText = useProblemText();
  return (field: ErrorField) =>
    whole && FIELD_OF_REFUSAL[whole.code] === field
      ? errorText(whole)
      : problemText(fields[field]);
}

export function useLineErrorText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const {batchText} = useBatchText();
  const problemAt = useProblemAt();
  const {type} = useEditorTools();

  return (inlineError: LineError) => {
    switch (inlineError.kind) {
      case 'insufficient_stock': {
        const {available, unit, countedOn, batch} = inlineError;
        const qty = withUnit(available, unit);
        if (batch) return t('batches.shortOf', {qty, batch: batchText(batch)});
        if (isCount(type)) return t('editor.inlineErrors.shortOfLater');
        return countedOn
          ? t('editor.inlineErrors.shortThen', {
              qty,
              date: format.date(countedOn),
            })
          : t('editor.inlineErrors.short', {qty});
      }
      case 'expired_stock':
        return t('batches.inDate', {
          qty: withUnit(inlineError.available, inlineError.unit),
        });
      case 'book_changed':
        return t('editor.inlineErrors.bookChanged', {
          qty: withUnit(inlineError.bookQty, inlineError.unit),
        });
      case 'below_limit':
        return t('pricing.lowest', {price: format.price(inlineError.lowest)});
      case 'over_return':
        // Its words depend on the draft, so `OverReturn` has them.
        return undefined;
      case 'field': {
        const {field} = inlineError;
        if (field === 'unit' || field === 'factor')
          return t('editor.inlineErrors.unitChanged');
        if (field === 'expiresOn' && inlineError.problem === 'required')
          return t('batches.dateFirst');
        return problemAt(field, inlineError.problem);
      }
    }
  };
}

import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {useTax} from '../../../hooks/useTax';
import {useEditor} from '../editorContext';

/** "Amount", and on a line with a rate whether the tax is in it. */
export function useAmountLabel({taxRate}: Pick<GoodsLine, 'taxRate'>) {
  const {t} = useTranslation();
  const {name} = useTax();
  const {taxIncluded} = useEditor().draft;
  if (!taxRate) return t('editor.fields.amount');
  return t(`editor.tax.${taxIncluded ? 'amountWith' : 'amountWithout'}`, {
    tax: name,
  });
}

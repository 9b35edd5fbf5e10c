import type {Draft} from '@stockslip/core/drafts/draft';
import {orderKindOf} from '@stockslip/core/orders/kinds';
import {useTranslation} from 'react-i18next';

/** Gives the function that names what a draft will become: a type of document, or a kind of order. */
export function useDraftKind() {
  'use memo';
  const {t} = useTranslation();
  return ({type, ordering}: Pick<Draft, 'type'> & {ordering?: unknown}) => {
    const kind = ordering ? orderKindOf(type) : undefined;
    return t(kind ? `orders.kinds.${kind}` : `common.documentTypes.${type}`);
  };
}

import {documentTypes} from '@stockslip/core/documents/types';
import type {Draft, MoneyLine} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {purposeOf} from './purpose';

/** Says what a money line is for. */
export function useLineName(draft: Draft) {
  const {t} = useTranslation();
  const adds = documentTypes[draft.type].money === 'in';
  return ({category, card}: MoneyLine) =>
    card
      ? t(`checkout.cards.${adds ? 'topUpOf' : 'payOutOf'}`, {
          cardNo: card.name,
        })
      : (category?.name ?? t(`editor.money.${purposeOf(draft)}.line`));
}

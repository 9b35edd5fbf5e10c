import {SIDE_OF, type TradeKind} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../records/joinNotes';
import {balancesOf} from './balances';

export function usePartnerText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();

  function debts(partner: Partner, kind?: TradeKind) {
    const balances = balancesOf(partner).filter(
      ({side}) => !kind || side === SIDE_OF[kind],
    );
    const open = balances.map(
      ({side, state, amount}) =>
        state !== 'settled' &&
        t(`partners.inBrief.${side}.${state}`, {amount: format.money(amount)}),
    );
    return balances.length > 0 && (joinNotes(...open) || t('partners.settled'));
  }

  const creditDays = ({creditDays: count}: Partner) =>
    count !== null && t('partners.days', {count});

  return {
    debts,
    creditDays,
    /** "Owes $312.40 · 30 days". With a `kind`, only that side's balance is told. */
    debtsAndTerms: (partner: Partner, kind?: TradeKind) =>
      joinNotes(
        debts(partner, kind),
        partner.creditDays !== null &&
          t('partners.termsOf', {count: partner.creditDays}),
      ),
  };
}

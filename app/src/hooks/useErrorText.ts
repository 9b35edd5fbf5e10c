import {isFieldProblem} from '@stockslip/core/checks/problems';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {asFailure} from '../services/failure';
import {someNames} from './someNames';
import {useFormat} from './useFormat';

/** Words any failure in the user's language. */
export function useErrorText() {
  const {t} = useTranslation();
  const format = useFormat();

  return useCallback(
    (error: unknown): string => {
      const failure = asFailure(error);
      if (failure.tooOld) return t(`errors.codes.${failure.tooOld}_too_old`);
      switch (failure.code) {
        case 'invalid':
          return t('errors.codes.invalid', {
            problem: t(
              `errors.fields.${Object.values(failure.fields)[0] ?? 'invalid'}`,
            ),
          });
        case 'duplicate':
          return t('errors.codes.duplicate', {name: failure.name});
        case 'insufficient_stock':
          return t('errors.codes.insufficient_stock', {
            names: someNames(
              failure.products.map(({name, batch}) =>
                batch?.expiresOn
                  ? `${name} (${[format.date(batch.expiresOn), batch.lot].filter(Boolean).join(' · ')})`
                  : name,
              ),
            ),
          });
        case 'expired_stock':
        case 'book_changed':
        case 'changed_meanwhile':
        case 'over_return':
          return t(`errors.codes.${failure.code}`, {
            names: someNames(failure.products.map(({name}) => name)),
          });
        case 'over_delivery':
          return t('errors.codes.over_delivery', {
            number: failure.number,
            names: someNames(failure.products.map(({name}) => name)),
          });
        case 'order_changed':
        case 'order_closed':
          return t(`errors.codes.${failure.code}`, {number: failure.number});
        case 'over_settled':
          return t('errors.codes.over_settled', {
            numbers: someNames(failure.bills.map(({number}) => number)),
          });
        case 'has_returns':
        case 'already_loaded':
          return t(`errors.codes.${failure.code}`, {
            numbers: someNames(failure.numbers),
          });
        case 'credit_limit':
          if (!failure.limit || !failure.available)
            return t('orders.overCreditLimit');
          return t('errors.codes.credit_limit', {
            limit: format.money(failure.limit),
            available: format.money(failure.available),
          });
        case 'card_balance':
          return t('errors.codes.card_balance', {
            cardNo: failure.cardNo,
            balance: format.money(failure.balance),
          });
        case 'repeated_reference':
          return t('errors.codes.repeated_reference', {
            number: failure.number,
            date: format.date(failure.date),
          });
        case 'period_locked':
          return t('errors.codes.period_locked', {
            date: format.date(failure.closedThrough),
          });
        case 'rate_limited':
          return t('errors.codes.rate_limited', {
            count: Math.ceil(failure.retryAfter / 60),
          });
        default:
          // A newer server may have codes that this app has no words for.
          return t([`errors.codes.${failure.code}`, 'errors.codes.unexpected']);
      }
    },
    [t, format],
  );
}

/** Words a field's problem. A message that is already words passes through. */
export function useProblemText() {
  const {t} = useTranslation();
  return useCallback(
    (problem: string | undefined) =>
      isFieldProblem(problem) ? t(`errors.fields.${problem}`) : problem,
    [t],
  );
}

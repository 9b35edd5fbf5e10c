import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';

/** Words what cash rounding did, if it did anything. */
export function useRoundingNote(rounding: string) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    !isZero(rounding) &&
    t(ZERO.lt(rounding) ? 'checkout.roundedDown' : 'checkout.roundedUp', {
      amount: format.money(dec(rounding).abs()),
    })
  );
}

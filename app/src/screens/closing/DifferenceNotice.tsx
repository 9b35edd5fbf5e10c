import {
  dec,
  isZero,
  ZERO,
  type DecimalSource,
} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useFormat} from '../../hooks/useFormat';

export function DifferenceNotice({difference}: {difference: DecimalSource}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (isZero(difference))
    return <Notice tone="good" message={t('cash.exact')} />;
  const short = ZERO.gt(difference);
  return (
    <Notice
      tone={short ? 'bad' : 'caution'}
      message={t(short ? 'cash.short' : 'cash.over', {
        amount: format.money(dec(difference).abs()),
      })}
    />
  );
}

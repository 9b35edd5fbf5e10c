import type {Rounding} from '@stockslip/core/bulk/rounding';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {useFormat} from '../../hooks/useFormat';

/** The first of each is the currency's smallest coin. */
const WITH_CENTS: Rounding[] = [
  {step: '0.01'},
  {step: '1', ending: '0.99'},
  {step: '0.10', ending: '0.09'},
  {step: '0.05'},
  {step: '0.10'},
  {step: '1', ending: '0.95'},
  {step: '0.50'},
  {step: '1'},
];
const WITHOUT_CENTS: Rounding[] = [
  {step: '1'},
  {step: '10'},
  {step: '50'},
  {step: '100'},
  {step: '100', ending: '90'},
  {step: '1000', ending: '990'},
];

export function useRounding() {
  const roundings = useFormat().noCents ? WITHOUT_CENTS : WITH_CENTS;
  const [chosen, choose] = useState(0);
  return {roundings, chosen, choose, rounding: roundings[chosen]};
}

export function RoundingChoice({
  roundings,
  chosen,
  choose,
}: ReturnType<typeof useRounding>) {
  const {t} = useTranslation();
  const format = useFormat();

  function labelOf({step, ending}: Rounding) {
    if (!ending) return t('bulk.stepsOf', {step: format.amount(step)});
    // ".99", or only "9" where the digit before it may be any.
    const digits = format.amount(ending).replace(/^0/, '').replace(/^\D0/, '');
    return t('bulk.endingIn', {ending: digits});
  }

  return (
    <ChipChoice
      label={t('bulk.rounding')}
      options={roundings.map((rounding, value) => ({
        value,
        label: value === 0 ? t('bulk.noRounding') : labelOf(rounding),
      }))}
      value={chosen}
      onChange={choose}
    />
  );
}

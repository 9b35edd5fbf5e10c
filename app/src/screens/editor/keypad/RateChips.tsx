import type {LineRate} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {useTax} from '../../../hooks/useTax';

interface Props {
  value: LineRate | null;
  onChange: (taxRateId: string | null) => void;
}

/** Chooses a line's tax rate. A company without tax sees nothing. */
export function RateChips({value, onChange}: Props) {
  const {t} = useTranslation();
  const {name, rates, rateLabel} = useTax();
  const isOffered = !value || rates.some(({id}) => id === value.id);
  const offered = isOffered ? rates : [...rates, value];
  if (offered.length === 0) return null;
  return (
    <ChipChoice
      label={t('tax.rate', {tax: name})}
      options={[...offered, null].map(rate => ({
        value: rate?.id ?? null,
        label: rateLabel(rate),
      }))}
      value={value?.id ?? null}
      onChange={onChange}
    />
  );
}

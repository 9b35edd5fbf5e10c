import type {LineRate} from '@stockslip/core/drafts/draft';
import {ratesOffered} from '@stockslip/core/drafts/lineRates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {Field} from '../../../components/inputs/Field';
import {useTax} from '../../../hooks/useTax';
import {useEditor} from '../editorContext';

interface Props {
  value: LineRate | null;
  /** Beside other chips, it needs its label in sight. */
  labelled?: boolean;
  onChange: (taxRateId: string | null) => void;
}

/** Chooses a line's tax rate. A company without tax sees nothing. */
export function RateChips({value, labelled, onChange}: Props) {
  const {t} = useTranslation();
  const {name, rates, rateLabel} = useTax();
  const {draft} = useEditor();
  // Fixed on opening, so that a slip of the thumb does not lose a former rate.
  const [offered] = useState(() => ratesOffered(rates, draft));
  if (offered.length === 0) return null;
  const label = t('tax.rate', {tax: name});
  const chips = (
    <ChipChoice
      label={label}
      options={[...offered, null].map(rate => ({
        value: rate?.id ?? null,
        label: rateLabel(rate),
      }))}
      value={value?.id ?? null}
      onChange={onChange}
    />
  );
  return labelled ? <Field label={label}>{chips}</Field> : chips;
}

import {TARGETS, WAYS} from '@stockslip/core/bulk/repricing';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ChipRow} from '../../components/choices/ChipRow';
import {DecimalField} from '../../components/inputs/DecimalField';
import {Field} from '../../components/inputs/Field';
import {useProblemText} from '../../hooks/useErrorText';
import {RoundingChoice} from './RoundingChoice';
import type {usePriceRule} from './usePriceRule';

interface Props {
  form: ReturnType<typeof usePriceRule>;
  /** The kinds of special price that the company has. */
  held: {lists: boolean; agreed: boolean} | undefined;
}

export function PriceRuleForm({form, held}: Props) {
  const {t} = useTranslation();
  const problemText = useProblemText();
  const {way, percent, targets, problems} = form;
  const offered = TARGETS.filter(target =>
    target === 'lists' || target === 'agreed'
      ? form.setsPrices && held?.[target]
      : true,
  );

  return (
    <>
      <ChipChoice
        label={t('bulk.how')}
        options={WAYS.map(value => ({value, label: t(`bulk.ways.${value}`)}))}
        value={way}
        onChange={form.setWay}
      />
      <DecimalField
        autoFocus
        label={t(`bulk.figures.${way}`)}
        suffix="%"
        value={percent}
        onChange={form.setPercent}
        error={percent ? problemText(problems.percent) : undefined}
        hint={way === 'margin' ? t('bulk.marginHint') : undefined}
      />
      <Field label={t('bulk.which')}>
        <ChipRow label={t('bulk.which')}>
          {offered.map(target => (
            <Chip
              key={target}
              label={t(`bulk.targets.${target}`)}
              icon={targets.includes(target) ? 'checkmark' : undefined}
              selected={targets.includes(target)}
              onPress={() => form.toggle(target)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('bulk.rounding')}>
        <RoundingChoice {...form.rounding} />
      </Field>
    </>
  );
}

import {
  priceRule,
  TARGETS,
  WAYS,
  type PriceRule,
  type Target,
} from '@stockslip/core/bulk/repricing';
import {fieldProblems, problemOf} from '@stockslip/core/checks/problems';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ChipRow} from '../../components/choices/ChipRow';
import {DecimalField} from '../../components/inputs/DecimalField';
import {Field} from '../../components/inputs/Field';
import {useProblemText} from '../../hooks/useErrorText';
import {usePermissions} from '../../hooks/usePermissions';
import {RoundingChoice, useRounding} from './RoundingChoice';

/** What has been entered, and the rule that it makes once it is whole. */
export function usePriceRule() {
  const setsPrices = usePermissions().can('setPrices');
  const rounding = useRounding();
  const [way, setWay] = useState<PriceRule['way']>('raise');
  const [percent, setPercent] = useState('');
  // An agreed price is a promise, so it moves only when that is asked for.
  const [targets, setTargets] = useState<Target[]>([
    'retailPrice',
    'wholesalePrice',
    ...(setsPrices ? (['lists'] as const) : []),
  ]);

  const {data: rule, error} = priceRule.safeParse(
    {way, percent, targets, rounding: rounding.rounding},
    {error: problemOf},
  );
  return {
    rule,
    problems: fieldProblems(error?.issues ?? []),
    way,
    percent,
    targets,
    rounding,
    setsPrices,
    setPercent,
    setWay(next: PriceRule['way']) {
      setWay(next);
      // One margin would make the two prices the same.
      if (next === 'margin' && way !== next && targets.includes('retailPrice'))
        setTargets(targets.filter(target => target !== 'wholesalePrice'));
    },
    toggle: (target: Target) =>
      setTargets(
        TARGETS.filter(each => targets.includes(each) !== (each === target)),
      ),
  };
}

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

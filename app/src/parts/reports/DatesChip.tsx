import type {Period} from '@stockslip/core/reports/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {DatesSheet} from './DatesSheet';
import {usePeriodText} from './usePeriodText';

interface Props {
  period: Period;
  /** In place of the period's dates. */
  label?: string;
  oneDay?: boolean;
  selected: boolean;
  onChoose: (period: Period) => void;
}

export function DatesChip({label, selected, ...sheet}: Props) {
  const {t} = useTranslation();
  const dates = usePeriodText()(sheet.period);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={label ?? dates}
        accessibleName={label ?? `${t('reports.dates')}: ${dates}`}
        selected={selected}
        onPress={() => setChoosing(true)}
      />
      <DatesSheet
        {...sheet}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

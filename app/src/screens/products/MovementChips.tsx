import type {MovementFilters} from '@stockslip/core/losses/stockCard';
import {periodOf} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/choices/Chip';
import {ChipRow} from '../../components/choices/ChipRow';
import {ChoiceFilter} from '../../components/choices/ChoiceFilter';
import {useToday} from '../../hooks/useToday';
import {DatesChip} from '../../parts/reports/DatesChip';
import {useWarehouses} from '../../sync/useLists';

interface Props {
  filters: MovementFilters;
  onChange: (filters: MovementFilters) => void;
}

export function MovementChips({filters, onChange}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const warehouses = useWarehouses();
  const {warehouseId, from, to} = filters;
  const usual = periodOf('thisMonth', to ?? today);
  const dated = Boolean(from ?? to);

  return (
    <ChipRow label={t('reports.filters')}>
      {warehouses.length > 1 && (
        <ChoiceFilter
          title={t('reports.subjects.warehouse')}
          options={warehouses.map(({id, name}) => ({value: id, label: name}))}
          value={warehouseId}
          onChange={id => onChange({warehouseId: id})}
        />
      )}
      <DatesChip
        period={{...usual, from: from ?? usual.from}}
        label={dated ? undefined : t('reports.dates')}
        selected={dated}
        onChoose={onChange}
      />
      {dated && (
        <Chip
          label={t('losses.card.allDates')}
          onPress={() => onChange({from: undefined, to: undefined})}
        />
      )}
    </ChipRow>
  );
}

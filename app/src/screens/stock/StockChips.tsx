import type {Warehouse} from '@stockslip/core/records/schemas';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/choices/ChipChoice';

export const ALL = 'all';
export const LOW = 'low';

interface Props {
  warehouses: Warehouse[];
  /** ALL, LOW or a warehouse's id. */
  value: string;
  onChange: (value: string) => void;
  /** Further chips, before these. */
  children?: ReactNode;
}

export function StockChips({warehouses, ...props}: Props) {
  const {t} = useTranslation();
  const places = warehouses.map(({id, name}) => ({value: id, label: name}));

  return (
    <ChipChoice
      {...props}
      label={t('lists.show')}
      options={[
        {value: ALL, label: t('common.all')},
        {value: LOW, label: t('stock.low')},
        ...(places.length > 1 ? places : []),
      ]}
    />
  );
}

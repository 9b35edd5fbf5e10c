import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/ChipChoice';
import {useWarehouses} from '../../sync/useLists';

export const ALL = 'all';
export const LOW = 'low';

interface Props {
  /** ALL, LOW or a warehouse's id. */
  value: string;
  onChange: (value: string) => void;
}

export function StockChips(props: Props) {
  const {t} = useTranslation();
  const warehouses = useWarehouses()
    .filter(({active}) => active)
    .map(({id, name}) => ({value: id, label: name}));

  return (
    <ChipChoice
      {...props}
      label={t('lists.show')}
      options={[
        {value: ALL, label: t('common.all')},
        ...(warehouses.length > 1 ? warehouses : []),
        {value: LOW, label: t('stock.low')},
      ]}
    />
  );
}

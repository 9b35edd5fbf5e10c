import type {Order} from '@stockslip/core/orders/order';
import {fold, searchWords} from '@stockslip/core/text/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import type {Option} from '../../components/buttons/action';
import {RadioGroup} from '../../components/choices/RadioGroup';
import {useToast} from '../../components/feedback/useToast';
import {SearchField} from '../../components/inputs/SearchField';
import {Sheet} from '../../components/overlays/Sheet';
import {useAttempt} from '../../hooks/useAttempt';
import {useOpenOrders} from '../../parts/orders/useOrders';
import {joinNotes} from '../../parts/records/joinNotes';
import {useVans} from '../../parts/vans/useVans';
import {useUpdateOrderMutation} from '../../services/ordersApi';
import {useStaffNames} from '../../sync/useLists';
import {usePull} from '../../sync/useSync';

/** With more staff than this, the sheet has a search. */
const AT_A_GLANCE = 6;
const NOBODY = '';

interface Props {
  order: Order;
  onClose: () => void;
}

/** Gives an order to someone who can deliver it. Those who have a van, or orders to deliver, come first. */
export function DriverSheet({order, onClose}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const toast = useToast();
  const pull = usePull();
  const [updateOrder, saving] = useUpdateOrderMutation();
  const [q, setQ] = useState('');
  const {orders = []} = useOpenOrders();
  const staff = useStaffNames().filter(
    ({active, delivers = true}) => active && delivers,
  );
  const {all: vans} = useVans();
  const {id, number} = order;

  const drivers = staff
    .filter(({name, pinyin = ''}) =>
      searchWords(q).every(word => fold(`${name} ${pinyin}`).includes(word)),
    )
    .map(one => {
      const count = orders.filter(({driverId}) => driverId === one.id).length;
      const drives = count > 0 || vans.some(van => van.driverId === one.id);
      return {...one, count, drives};
    })
    .sort((a, b) => Number(b.drives) - Number(a.drives))
    .map(({id: value, name, count, drives}): Option<string> => ({
      value,
      label: name,
      icon: drives ? 'car-outline' : 'person-outline',
      note: count > 0 ? t('orders.driver.load', {count}) : undefined,
    }));

  const give = (driverId: string) =>
    attempt(async () => {
      const {driverName: name} = await updateOrder({
        params: {id},
        body: {driverId: driverId || null},
      }).unwrap();
      void pull();
      onClose();
      if (name) toast({message: t('orders.driver.given', {number, name})});
    });

  return (
    <Sheet visible title={t('orders.driver.choose')} onClose={onClose}>
      <Text tone="muted">{joinNotes(order.partnerName, number)}</Text>
      {staff.length > AT_A_GLANCE && (
        <SearchField
          value={q}
          onChangeText={setQ}
          placeholder={t('orders.driver.search')}
        />
      )}
      <RadioGroup
        label={t('orders.driver.label')}
        options={[
          ...drivers,
          {
            value: NOBODY,
            label: t('orders.driver.none'),
            icon: 'close-outline',
          },
        ]}
        value={
          (saving.isLoading ? saving.originalArgs?.body : order)?.driverId ??
          NOBODY
        }
        onChange={give}
      />
    </Sheet>
  );
}

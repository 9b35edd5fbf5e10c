import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {CheckRow} from '../../components/choices/CheckRow';
import {Chip} from '../../components/choices/Chip';
import {ChipRow} from '../../components/choices/ChipRow';
import {PagedList} from '../../components/lists/PagedList';
import {Sheet} from '../../components/overlays/Sheet';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import type {ChosenOrders} from './useChosenOrders';

/** The ways to say which orders are picked: those due, a driver's, all, or one by one. */
export function ChoiceBar({
  here,
  orders,
  choice,
  choose,
  drivers,
}: ChosenOrders) {
  const {t} = useTranslation();
  const format = useFormat();
  const [ticking, setTicking] = useState(false);
  const ids = orders.map(order => order.id);
  const toggle = (id: string) =>
    choose(ids.includes(id) ? ids.filter(one => one !== id) : [...ids, id]);
  const options = [
    {id: 'due', name: t('picking.list.due')},
    ...drivers,
    {id: 'all', name: t('common.all')},
  ];

  return (
    <>
      <ChipRow label={t('picking.list.which')}>
        <Chip
          label={t('picking.orders', {count: orders.length})}
          accessibleName={t('picking.list.chooseNamed', {count: orders.length})}
          trailingIcon="chevron-down"
          selected={Array.isArray(choice)}
          onPress={() => setTicking(true)}
        />
        {options.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            selected={choice === id}
            onPress={() => choose(id)}
          />
        ))}
      </ChipRow>
      <Sheet
        visible={ticking}
        title={t('picking.list.which')}
        scroll={false}
        onClose={() => setTicking(false)}
        footer={
          <Button label={t('common.done')} onPress={() => setTicking(false)} />
        }
      >
        <PagedList
          joined
          items={here}
          keyOf={order => order.id}
          empty={null}
          renderItem={({id, partnerName, number, dueDate, driverName}) => (
            <CheckRow
              role="checkbox"
              label={partnerName}
              note={joinNotes(
                number,
                dueDate && format.date(dueDate),
                driverName,
              )}
              checked={ids.includes(id)}
              onPress={() => toggle(id)}
            />
          )}
        />
      </Sheet>
    </>
  );
}

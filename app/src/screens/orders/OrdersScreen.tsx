import {groupBy} from '@stockslip/core/collections/groups';
import {isWaiting} from '@stockslip/core/drafts/draft';
import {listSorts} from '@stockslip/core/lists/sorting';
import {dueGroupOf, type DueGroup} from '@stockslip/core/orders/due';
import {deliversOrders, writesOrders} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {present} from '@stockslip/core/printouts/printout';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {Notice} from '../../components/feedback/Notice';
import {SearchField} from '../../components/inputs/SearchField';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {selectDrafts} from '../../features/drafts/selectors';
import {useWide} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {useStartOrder} from '../../parts/orders/useStartOrder';
import {NoMatches} from '../../parts/records/NoMatches';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/types';
import {OrderCard} from './OrderCard';
import {OrdersTable} from './OrdersTable';
import {useOrderActions} from './useOrderActions';
import {useShownOrders} from './useShownOrders';

type Row = Order | {id: DueGroup; count: number};

const underHeadings = (orders: readonly Order[], today: string): Row[] =>
  [...groupBy(orders, order => dueGroupOf(order, today))].flatMap(
    ([id, due]) => [{id, count: due.length}, ...due],
  );

const countUnsent = (state: RootState) =>
  selectDrafts(state).filter(draft => draft.ordering && isWaiting(draft))
    .length;

export function OrdersScreen({route, navigation}: ScreenProps<'Orders'>) {
  const {t} = useTranslation();
  const wide = useWide();
  const {roles} = usePermissions();
  const today = useToday();
  const [view, change] = useView(route.params);
  const detail = useDetail(view, change, 'OrderDetail');
  const {shown, choices, list} = useShownOrders(view);
  const {actionsOf, sheet} = useOrderActions();
  const unsent = useAppSelector(countUnsent);
  const {q = ''} = view;

  const creations = useStartOrder().newOrders();
  const kind = shown === 'supplier' ? shown : 'customer';
  const create = creations.find(action => action.kind === kind);
  // An empty list has the button in its middle, and not also at its foot.
  const offered = list.items?.length !== 0 || shown !== kind;
  const prompts = create && !offered ? [create] : [];

  const menu = present<Action>(
    ...creations,
    deliversOrders(roles, 'customer') && {
      label: t('picking.list.title'),
      icon: 'list-outline',
      onPress: () => navigation.navigate('PickingList'),
    },
    writesOrders(roles, 'supplier') && {
      label: t('reorder.title'),
      icon: 'repeat-outline',
      onPress: () => navigation.navigate('Reorder'),
    },
  );

  const toolbar = (
    <>
      <ListTools
        search={
          <SearchField
            value={q}
            onChangeText={typed => change({q: typed})}
            placeholder={t('orders.search')}
          />
        }
        filters={
          <ChipChoice
            label={t('orders.show')}
            options={choices.map(value => ({
              value,
              label: t(`orders.shown.${value}`),
            }))}
            value={shown}
            onChange={show => change({show})}
          />
        }
        create={offered && create}
      />
      {unsent > 0 && (
        <Notice
          tone="caution"
          message={t('orders.waiting', {count: unsent})}
          action={{
            label: t('common.places.Drafts'),
            onPress: () => navigation.navigate('Drafts'),
          }}
        />
      )}
    </>
  );
  const empty = q ? (
    <NoMatches q={q} actions={prompts} />
  ) : (
    <EmptyState
      icon="clipboard-outline"
      title={t(`orders.none.${shown}`)}
      message={t(`orders.noneHint.${shown}`)}
      actions={prompts}
    />
  );
  const frame = {...list, keyOf: idOf, toolbar, empty};

  return (
    <Screen
      title={t('orders.title')}
      scroll={false}
      span="full"
      menu={menu.length > 0 ? menu : undefined}
      footer={offered && create && !wide && <Button {...create} icon="add" />}
    >
      {wide ? (
        <OrdersTable
          {...frame}
          {...detail.opened}
          {...sortable(listSorts.orders, view, change)}
          shown={shown}
          actionsOf={actionsOf}
          onOpen={({id}) => detail.open(id)}
        />
      ) : (
        <PagedList<Row>
          {...frame}
          items={
            list.items && shown !== 'finished'
              ? underHeadings(list.items, today)
              : list.items
          }
          getItemType={row => ('count' in row ? 'heading' : 'order')}
          renderItem={row =>
            'count' in row ? (
              <Section title={`${t(`orders.when.${row.id}`)} · ${row.count}`} />
            ) : (
              <OrderCard order={row} actionsOf={actionsOf} />
            )
          }
        />
      )}
      {sheet}
    </Screen>
  );
}

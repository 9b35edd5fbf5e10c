import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePermissions} from '../../hooks/usePermissions';
import {CopyAge} from '../../parts/records/CopyAge';
import {InactiveBadge} from '../../parts/records/InactiveBadge';
import {
  useRecordActions,
  type Deactivation,
} from '../../parts/records/useRecordActions';
import type {NamedRecord, Saver} from '../../parts/records/useRecordForm';
import {useFirstPull, usePull} from '../../sync/useSync';
import type {EditSheetProps} from './useSheetForm';

interface Props<Fields, Item> {
  list: 'warehouses' | 'accounts' | 'categories' | 'groups';
  icon: IconName;
  records: Item[];
  /** Whether this user may create, rename and deactivate them. */
  mayManage: boolean;
  saver: Saver<NoInfer<Fields>, Item>;
  deactivation?: Deactivation<Item>;
  EditSheet(props: EditSheetProps<Fields, Item>): ReactNode;
  rowOf?(record: Item): Partial<ComponentProps<typeof ListRow>>;
  moreActions?(record: Item): Action[];
}

/** A list that is short enough to need no search, whose records are edited in a sheet. */
export function ShortListScreen<Fields, Item extends NamedRecord>({
  list,
  icon,
  records,
  mayManage,
  saver,
  deactivation,
  EditSheet,
  rowOf,
  moreActions = () => [],
}: Props<Fields, Item>) {
  const {t} = useTranslation();
  const {onlyReads} = usePermissions();
  const pull = usePull();
  const firstPull = useFirstPull();
  const [editing, setEditing] = useState<{record?: Item}>();
  const actionsFor = useRecordActions<Item>({
    mayEdit: () => mayManage,
    nameOf: ({name}) => name,
    edit: record => setEditing({record}),
    update: saver.update,
    ...deactivation,
  });

  const create: Action = {
    label: t(`lists.${list}.create`),
    icon: 'add',
    onPress: () => setEditing({}),
  };
  const activeFirst = [...records].sort(
    (a, b) => Number(b.active) - Number(a.active),
  );
  const some = records.length > 0;

  return (
    <Screen
      title={t(`lists.${list}.title`)}
      scroll={false}
      footer={mayManage && some && <Button {...create} />}
    >
      <PagedList
        items={some || firstPull.done ? activeFirst : undefined}
        error={firstPull.error}
        onRefresh={pull}
        header={
          some && (
            <>
              <CopyAge />
              <Text variant="caption">{t(`lists.${list}.about`)}</Text>
            </>
          )
        }
        keyOf={record => record.id}
        renderItem={record => (
          <SwipeRow
            label={record.name}
            actions={[...moreActions(record), ...actionsFor(record)]}
          >
            <ListRow
              bare
              icon={icon}
              title={record.name}
              badge={<InactiveBadge record={record} />}
              onPress={onlyReads ? undefined : () => setEditing({record})}
              {...rowOf?.(record)}
            />
          </SwipeRow>
        )}
        empty={
          <EmptyState
            icon={icon}
            title={t(`lists.${list}.none`)}
            message={t(`lists.${list}.about`)}
            actions={mayManage ? [create] : []}
          />
        }
      />
      {editing && (
        <EditSheet
          {...editing}
          records={records}
          saver={saver}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

import {listSorts} from '@stockslip/core/lists/sorting';
import {
  visibleWarningKinds,
  type Warning,
} from '@stockslip/core/warnings/warnings';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useWide} from '../../hooks/useLayout';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {joinNotes} from '../../parts/records/joinNotes';
import {
  useListWarningsInfiniteQuery,
  useWarningCounts,
} from '../../services/warningsApi';
import {useListTop} from '../../sync/useListTop';
import {ReorderButton} from './ReorderButton';
import {subjectOf} from './subjectOf';
import {WarningRow} from './WarningRow';
import {WarningsTable} from './WarningsTable';

export function WarningsScreen({route, navigation}: ScreenProps<'Warnings'>) {
  const {t} = useTranslation();
  const {roles, canPost} = usePermissions();
  const counts = useWarningCounts();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const detail = useDetail(view, change);
  const {sort, order} = view;
  const openKinds = visibleWarningKinds(roles).filter(kind => counts[kind] > 0);
  const kind = openKinds.find(open => open === view.kind);
  const pages = usePages(
    useListWarningsInfiniteQuery({query: {kind, sort, order}}),
  );
  const listRef = useListTop<Warning>(kind);

  const lowInView = counts.low_stock > 0 && (!kind || kind === 'low_stock');

  const risenInView = counts.cost_rise > 0 && (!kind || kind === 'cost_rise');
  const expiringInView = kind === 'expiring' || openKinds.join() === 'expiring';
  const reorders = lowInView && canPost('purchase');

  const openSubject = (warning: Warning) =>
    detail.open(warning.id, subjectOf(warning));

  const toolbar = openKinds.length > 1 && (
    <ChipChoice
      label={t('lists.show')}
      options={[
        {value: null, label: t('common.all')},
        ...openKinds.map(value => ({
          value,
          label: joinNotes(t(`warnings.kinds.${value}`), String(counts[value])),
        })),
      ]}
      value={kind ?? null}
      onChange={to => change({kind: to ?? undefined})}
    />
  );
  const empty = (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="good"
      title={t('warnings.none')}
      message={t('warnings.noneHint')}
    />
  );
  const list = {...pages, keyOf: idOf, toolbar, empty};

  return (
    <Screen
      title={t('common.places.Warnings')}
      scroll={false}
      span="full"
      footer={
        (risenInView || reorders || expiringInView) && (
          <ButtonRow>
            {expiringInView && (
              <Button
                label={t('batches.risk.all')}
                onPress={() => navigation.navigate('Expiring')}
              />
            )}
            {risenInView && (
              <Button
                label={t('margins.review')}
                variant={reorders ? 'secondary' : 'primary'}
                onPress={() => navigation.navigate('CostRises')}
              />
            )}
            {reorders && <ReorderButton />}
          </ButtonRow>
        )
      }
    >
      {wide ? (
        <WarningsTable
          {...list}
          {...detail.opened}
          {...sortable(listSorts.warnings, view, change)}
          kind={kind}
          onOpen={openSubject}
        />
      ) : (
        <PagedList
          {...list}
          ref={listRef}
          renderItem={warning => (
            <WarningRow
              warning={warning}
              onPress={() => openSubject(warning)}
            />
          )}
        />
      )}
    </Screen>
  );
}

import {
  visibleWarningKinds,
  type Warning,
  type WarningKind,
} from '@stockslip/core/warnings/warnings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import {joinNotes} from '../../parts/records/joinNotes';
import {
  useListWarningsInfiniteQuery,
  useWarningCounts,
} from '../../services/warningsApi';
import {useListTop} from '../../sync/useListTop';
import {ReorderButton} from './ReorderButton';
import {WarningRow} from './WarningRow';

export function WarningsScreen() {
  const {t} = useTranslation();
  const {roles, canPost} = usePermissions();
  const counts = useWarningCounts();
  const [chosen, setChosen] = useState<WarningKind | null>(null);
  const openKinds = visibleWarningKinds(roles).filter(kind => counts[kind] > 0);
  const kind = openKinds.find(open => open === chosen);
  const list = usePages(useListWarningsInfiniteQuery({query: {kind}}));
  const listRef = useListTop<Warning>(kind);

  const lowInView = counts.low_stock > 0 && (!kind || kind === 'low_stock');

  return (
    <Screen
      title={t('common.places.Warnings')}
      scroll={false}
      footer={lowInView && canPost('purchase') && <ReorderButton />}
    >
      <PagedList
        {...list}
        ref={listRef}
        toolbar={
          openKinds.length > 1 && (
            <ChipChoice
              label={t('lists.show')}
              options={[
                {value: null, label: t('common.all')},
                ...openKinds.map(value => ({
                  value,
                  label: joinNotes(
                    t(`warnings.kinds.${value}`),
                    String(counts[value]),
                  ),
                })),
              ]}
              value={kind ?? null}
              onChange={setChosen}
            />
          )
        }
        keyOf={warning => warning.id}
        renderItem={warning => <WarningRow warning={warning} />}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('warnings.none')}
            message={t('warnings.noneHint')}
          />
        }
      />
    </Screen>
  );
}

import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {goodsAmong} from '@stockslip/core/drafts/inspection';
import {lineStatus, progressOf} from '@stockslip/core/inspection/progress';
import {jobOf} from '@stockslip/core/picking/drafts';
import {present} from '@stockslip/core/printouts/printout';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import type {Action} from '../../components/buttons/action';
import {Notice} from '../../components/feedback/Notice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {UnsavedNotice} from '../../parts/drafts/UnsavedNotice';
import {ProductPicker} from '../../parts/products/ProductPicker';
import {joinNotes} from '../../parts/records/joinNotes';
import {useListTop} from '../../sync/useListTop';
import {CountSheet} from './CountSheet';
import {FinishBar} from './FinishBar';
import {InspectionLine} from './InspectionLine';
import {InspectionToolbar} from './InspectionToolbar';
import {OrdersChanged} from './OrdersChanged';
import {useBatchNotes} from './useBatchNotes';
import {useCounting} from './useCounting';
import {useDating} from './useDating';
import {useInspectionCommands} from './useInspectionCommands';
import {useLineSearch} from './useLineSearch';

function WhoseOrder({draft}: {draft: Draft}) {
  'use memo';
  const {t} = useTranslation();
  const {partner, salesperson, warehouse, toWarehouse, delivers} = draft;
  const loads = jobOf(draft) === 'load';
  const count = draft.picking?.orders.length ?? 0;
  return (
    <View className="-mb-2 px-4 pt-2">
      <Text variant="strong" numberOfLines={1}>
        {loads
          ? t('picking.orders', {count})
          : (partner?.name ?? t('editor.partner.customer.none'))}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {loads
          ? present(warehouse?.name, toWarehouse?.name).join(' → ')
          : joinNotes(
              delivers?.number ?? t('inspection.soldBy', salesperson),
              warehouse?.name,
            )}
      </Text>
    </View>
  );
}

/** A scanned line comes up to the camera, since a long scroll over unmeasured rows misses its mark. */
const withFirst = (id: string | undefined, lines: GoodsLine[]) => [
  ...lines.filter(line => line.id === id),
  ...lines.filter(line => line.id !== id),
];

export function Inspector({draft}: {draft: Draft}) {
  'use memo';
  const {t} = useTranslation();
  const {id, inspection} = draft;
  const job = jobOf(draft);
  const receives = job === 'receive';
  const lines = goodsAmong(draft.lines);
  const [query, setQuery] = useState('');
  const [onlyShort, setOnlyShort] = useState(false);
  const [typingFor, setTypingFor] = useState<GoodsLine>();
  const [adding, setAdding] = useState(false);
  const dating = useDating(id);
  const batchNotes = useBatchNotes(draft);
  const {scanned, scan, tap, type, add} = useCounting(id, job, dating.ask);
  const {setMode, finish, menu} = useInspectionCommands(draft);
  const isFound = useLineSearch(lines, query);
  const list = useListTop<GoodsLine>(scanned);

  // Once scanning begins, the scanned line needs the place under the camera.
  const note = scanned || job === 'load' ? '' : draft.note.trim();
  const progress = progressOf({lines, inspection});
  const listed = onlyShort
    ? lines.filter(line => lineStatus(inspection, line) !== 'complete')
    : lines;
  const addProduct: Action = {
    label: t('picking.unordered.choose'),
    icon: 'add-circle-outline',
    onPress: () => setAdding(true),
  };
  const finishBar = (
    <FinishBar
      job={job}
      progress={progress}
      onFinish={() => dating.askMissing() || finish()}
    />
  );

  return (
    <Screen
      title={t(
        job === 'inspect' ? 'inspection.title' : `picking.jobs.${job}.title`,
      )}
      scroll={false}
      menu={[
        {
          label: t(onlyShort ? 'inspection.showAll' : 'inspection.showShort'),
          icon: 'filter-outline',
          onPress: () => setOnlyShort(!onlyShort),
        },
        ...(receives ? [addProduct] : []),
        ...menu,
      ]}
      footer={
        draft.picking?.orders.length ? (
          <OrdersChanged draft={draft}>{finishBar}</OrdersChanged>
        ) : (
          finishBar
        )
      }
    >
      <UnsavedNotice draftId={id} />
      <WhoseOrder draft={draft} />
      <PagedList
        ref={list}
        items={withFirst(scanned?.lineId, listed.filter(isFound))}
        keyOf={line => line.id}
        renderItem={line => (
          <InspectionLine
            line={line}
            inspected={inspection?.inspected[line.id] ?? '0'}
            status={lineStatus(inspection, line)}
            onTap={tap}
            onType={setTypingFor}
            namesUnit={job !== 'inspect'}
            batches={batchNotes.get(line.id)}
            dating={receives ? dating.onLines : undefined}
          />
        )}
        toolbar={
          <InspectionToolbar
            job={job}
            mode={inspection?.mode ?? 'normal'}
            progress={progress}
            query={query}
            onMode={setMode}
            onQuery={setQuery}
            onScan={scan}
          />
        }
        header={note !== '' && <Notice message={note} />}
        empty={
          <Text tone="muted" className="py-8 text-center">
            {lines.length === 0
              ? t('editor.onlyServices')
              : t(query ? 'inspection.noMatch' : 'inspection.noneShort')}
          </Text>
        }
      />
      {typingFor && (
        <CountSheet
          line={typingFor}
          inspection={inspection}
          job={job}
          onCount={units => type(typingFor, units)}
          onClose={() => setTypingFor(undefined)}
        />
      )}
      {dating.sheetFor(draft)}
      {receives && (
        <ProductPicker
          visible={adding}
          onPick={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

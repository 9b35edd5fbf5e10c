import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {goodsAmong} from '@stockslip/core/drafts/inspection';
import {lineStatus, progressOf} from '@stockslip/core/inspection/progress';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Notice} from '../../components/feedback/Notice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {UnsavedNotice} from '../../parts/drafts/UnsavedNotice';
import {useListTop} from '../../sync/useListTop';
import {CountSheet} from './CountSheet';
import {FinishBar} from './FinishBar';
import {InspectionLine} from './InspectionLine';
import {InspectionToolbar} from './InspectionToolbar';
import {useCounting} from './useCounting';
import {useInspectionCommands} from './useInspectionCommands';
import {useLineSearch} from './useLineSearch';

type Whose = Pick<Draft, 'partner' | 'salesperson' | 'warehouse'>;

function WhoseOrder({partner, salesperson, warehouse}: Whose) {
  'use memo';
  const {t} = useTranslation();
  return (
    <View className="-mb-2 px-4 pt-2">
      <Text variant="strong" numberOfLines={1}>
        {partner?.name ?? t('editor.partner.customer.none')}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {t('inspection.soldBy', {name: salesperson.name})}
        {warehouse && ` · ${warehouse.name}`}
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
  const {id, inspection, partner, salesperson, warehouse} = draft;
  const lines = goodsAmong(draft.lines);
  const [query, setQuery] = useState('');
  const [onlyShort, setOnlyShort] = useState(false);
  const [typingFor, setTypingFor] = useState<GoodsLine>();
  const {scanned, scan, tap, type} = useCounting(id);
  const {setMode, finish, menu} = useInspectionCommands(draft);
  const isFound = useLineSearch(lines, query);
  const list = useListTop<GoodsLine>(scanned);

  // Once scanning begins, the scanned line needs the place under the camera.
  const note = scanned ? '' : draft.note.trim();
  const progress = progressOf({lines, inspection});
  const listed = onlyShort
    ? lines.filter(line => lineStatus(inspection, line) !== 'complete')
    : lines;

  return (
    <Screen
      title={t('inspection.title')}
      scroll={false}
      menu={[
        {
          label: t(onlyShort ? 'inspection.showAll' : 'inspection.showShort'),
          icon: 'filter-outline',
          onPress: () => setOnlyShort(!onlyShort),
        },
        ...menu,
      ]}
      footer={<FinishBar progress={progress} onFinish={finish} />}
    >
      <UnsavedNotice draftId={id} />
      <WhoseOrder
        partner={partner}
        salesperson={salesperson}
        warehouse={warehouse}
      />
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
          />
        )}
        toolbar={
          <InspectionToolbar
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
          onCount={units => type(typingFor, units)}
          onClose={() => setTypingFor(undefined)}
        />
      )}
    </Screen>
  );
}

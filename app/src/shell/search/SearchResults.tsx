import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {SearchField} from '../../components/inputs/SearchField';
import {useKeys} from '../../components/keys/useKeys';
import {NoMatches} from '../../parts/records/NoMatches';
import {HitRow, type Hit} from './HitRow';
import {useDocumentHits} from './useDocumentHits';
import {useOrderHits} from './useOrderHits';
import {useRecordHits} from './useRecordHits';
import {useScreenHits} from './useScreenHits';

/** The rows that stay in view above the chosen one. */
const ROWS_ABOVE = 3;

export function SearchResults({onLeave}: {onLeave: () => void}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [chosenKey, setChosenKey] = useState<string>();
  const [entered, setEntered] = useState(false);
  const list = useRef<ScrollView>(null);
  const rowHeight = useRef(0);

  const query = text.trim();
  const screens = useScreenHits(query);
  const records = useRecordHits(query);
  const orders = useOrderHits(query);
  const documents = useDocumentHits(query);
  // The slowest come last, so that nothing moves under the choice.
  const hits = [
    ...screens,
    ...records.hits,
    ...orders.open,
    ...documents.hits,
    ...orders.finished,
  ];
  const at = Math.max(
    hits.findIndex(({key}) => key === chosenKey),
    0,
  );
  const chosen = hits[at];
  const pending =
    records.pending || (!chosen && (documents.pending || orders.pending));

  function open(hit: Hit) {
    onLeave();
    hit.open();
  }

  function step(by: number) {
    const next = (at + by + hits.length) % hits.length || 0;
    setChosenKey(hits[next]?.key);
    list.current?.scrollTo({
      y: (next - ROWS_ABOVE) * rowHeight.current,
      animated: false,
    });
  }
  useKeys({ArrowDown: () => step(1), ArrowUp: () => step(-1)});

  // A scanner's Enter, or a quick typist's, comes before the answer to the last key.
  const openChosen = useEffectEvent(() => {
    setEntered(false);
    if (chosen) open(chosen);
  });
  useEffect(() => {
    if (entered && !pending) openChosen();
  }, [entered, pending]);

  return (
    <View className="flex-1 gap-2 px-4 pb-3 pt-1">
      <SearchField
        autoFocus
        blurOnSubmit={false}
        placeholder={t('desk.search.field')}
        value={text}
        onChangeText={typed => {
          setText(typed);
          setChosenKey(undefined);
          setEntered(false);
        }}
        onSubmit={() => setEntered(true)}
      />
      {chosen ? (
        <ScrollView ref={list} keyboardShouldPersistTaps="handled">
          <View
            role={'listbox' as 'list'}
            aria-label={t('desk.search.results')}
          >
            {hits.map(hit => (
              <HitRow
                key={hit.key}
                hit={hit}
                chosen={hit === chosen}
                onPress={() => open(hit)}
                onLayout={({nativeEvent}) => {
                  rowHeight.current = nativeEvent.layout.height;
                }}
              />
            ))}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{!pending && <NoMatches q={query} />}</View>
      )}
      {documents.failed && (
        <Text role="status" variant="caption" tone="caution">
          {t('desk.search.noDocuments')}
        </Text>
      )}
    </View>
  );
}

import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {OnTint, Text} from '../../../../components/basics/Text';
import {Tap} from '../../../../components/buttons/Tap';
import {KeyCap} from '../../../../components/keys/KeyCap';
import {SCANNER_GAP_MS} from '../../../../devices/keyboardScans';
import {useDebounced} from '../../../../hooks/useDebounced';
import {useLiveRead} from '../../../../sync/useLiveRead';
import type {CatalogueTable} from '../../../../sync/writes';
import {classes} from '../../../../theme/classes';
import {useGrid, useGridState} from '../typing/gridContext';
import {queryOf} from '../typing/state';

const TABLES: CatalogueTable[] = ['products', 'stock', 'partners'];
const OFFER_HEIGHT = 46;
const IN_VIEW = 5.5;

/** What the entry row's text may mean. */
export function Offers() {
  const query = useGridState(queryOf);
  return query ? <OffersFor query={query} /> : null;
}

function OffersFor({query}: {query: string}) {
  const {t} = useTranslation();
  const grid = useGrid();
  const list = useRef<ScrollView>(null);
  // A first key is looked up at once, and the rest when the keys pause.
  const sought = useDebounced(query, SCANNER_GAP_MS);
  const {data: offers = [], stale} = useLiveRead(
    TABLES,
    useCallback(() => grid.offers(sought), [grid, sought]),
    true,
  );
  const chosen = useGridState(state => state.chosen);
  const at =
    chosen?.query === query ? chosen.index : offers.findIndex(({sure}) => sure);

  useEffect(() => {
    list.current?.scrollTo({y: (at - 2) * OFFER_HEIGHT, animated: false});
  }, [at]);

  if (offers.length === 0) return null;
  return (
    <ScrollView
      ref={list}
      role={'listbox' as 'list'}
      aria-label={t('desk.search.results')}
      aria-busy={stale || sought !== query}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="px-1.5 pb-1.5"
      style={{maxHeight: OFFER_HEIGHT * IN_VIEW}}
    >
      {offers.map(({key, title, note, figure, take}, index) => (
        <Tap
          key={key}
          role="option"
          aria-selected={index === at}
          tabIndex={-1}
          onPress={() => grid.take(title, take)}
          style={{minHeight: OFFER_HEIGHT}}
          className={classes(
            'flex-row items-center gap-3 rounded-[10px] px-2.5',
            index === at && 'bg-chosen',
          )}
        >
          <OnTint value={index === at}>
            <View className="flex-1">
              <Text variant="cell" weight="semibold" numberOfLines={1}>
                {title}
              </Text>
              {note ? (
                <Text variant="caption" numberOfLines={1}>
                  {note}
                </Text>
              ) : null}
            </View>
            {index === Math.max(at, 0) && (
              <KeyCap chord={at < 0 ? '↓' : 'Enter'} />
            )}
            {figure ? <Text variant="cell">{figure}</Text> : null}
          </OnTint>
        </Tap>
      ))}
    </ScrollView>
  );
}

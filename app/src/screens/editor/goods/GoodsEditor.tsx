import type {Product} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useCramped} from '../../../components/basics/useTextRoom';
import {inertIf} from '../../../components/keys/inert';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {QuickProductSheet} from '../../../parts/products/QuickProductSheet';
import {ScanSearchField} from '../../../parts/scanning/ScanSearchField';
import {BatchEntry} from '../batches/BatchEntry';
import {useEditorTools} from '../editorContext';
import {DraftHeader} from '../header/DraftHeader';
import {BrowseButton} from '../quick/BrowseButton';
import {GoodsLines} from './GoodsLines';
import {ProductResults} from './ProductResults';
import {useAddProduct} from './useAddProduct';

/** The least screen height, at the usual text size, that leaves room for lines under a pinned header. */
const ROOMY = 760;

const browseButton = <BrowseButton />;

interface Props {
  onSearching: (searching: boolean) => void;
}

export function GoodsEditor({onSearching}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const cramped = useCramped();
  const [search, setSearch] = useState('');
  const [focused, setFocused] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const readDraft = useDraftReader(useEditorTools().draftId);
  const [openedWithLines] = useState(() => Boolean(readDraft()?.lines.length));
  const adding = useAddProduct();

  const query = search.trim();
  // Otherwise it scrolls away with the lines, and only the search field stays.
  const headerPinned = height / fontScale >= ROOMY;

  const scan = useStableHandler(adding.scan);

  const changeSearch = useStableHandler((text: string) => {
    setSearch(text);
    onSearching(text.trim() !== '');
  });

  const pick = useStableHandler((product: Product) => {
    Keyboard.dismiss();
    changeSearch('');
    void adding.add(product, search.trim());
  });

  return (
    <View className="flex-1">
      <View className="z-10 -mb-3 gap-3 bg-canvas px-4 pb-2 pt-4">
        {headerPinned && (
          <View className="gap-3" style={{display: query ? 'none' : 'flex'}}>
            <DraftHeader />
          </View>
        )}
        <ScanSearchField
          mode="continuous"
          // Lines that are already there need the room more than the camera does.
          startClosed={openedWithLines}
          value={search}
          onChangeText={changeSearch}
          aria-label={t('editor.addProduct')}
          placeholder={t(cramped ? 'editor.addShort' : 'editor.addProduct')}
          onScan={scan}
          beside={browseButton}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        {/* Under the results the lines keep their size, so that they scroll rightly to the one picked. */}
        <View
          aria-hidden={Boolean(query)}
          {...inertIf(Boolean(query))}
          style={query ? {height: listHeight} : {flex: 1}}
          onLayout={event => setListHeight(event.nativeEvent.layout.height)}
        >
          <GoodsLines withHeader={!headerPinned} lastAdded={adding.last} />
        </View>
        {focused || query ? (
          <ProductResults
            query={query}
            onPick={pick}
            onCreate={() => adding.create({name: query})}
          />
        ) : null}
      </View>
      {adding.dating && (
        <BatchEntry
          key={adding.dating}
          lineId={adding.dating}
          onClose={() => adding.askDate(undefined)}
        />
      )}
      {adding.creating && (
        <QuickProductSheet
          visible
          {...adding.creating}
          onCreated={pick}
          onClose={() => adding.create(undefined)}
        />
      )}
    </View>
  );
}

import type {Product} from '@stockslip/core/records/schemas';
import {use, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useCramped} from '../../../components/basics/useTextRoom';
import {inertIf} from '../../../components/keys/inert';
import {Presence} from '../../../components/overlays/presence';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {QuickProductSheet} from '../../../parts/products/QuickProductSheet';
import {CameraPanel} from '../../../parts/scanning/CameraPanel';
import {ScanSearchField} from '../../../parts/scanning/ScanSearchField';
import {useRememberedSwitch} from '../../../parts/scanning/useRememberedSwitch';
import {classes} from '../../../theme/classes';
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

/** Lines that are already there need the room more than the camera does, so it then starts closed. */
function useCameraSwitch() {
  const readDraft = useDraftReader(useEditorTools().draftId);
  const [leftOpen, remember] = useRememberedSwitch('cameraOpen');
  const [heldClosed, setHeldClosed] = useState(() =>
    Boolean(readDraft()?.lines.length),
  );
  function setOpen(open: boolean) {
    setHeldClosed(false);
    remember(open);
  }
  return [Boolean(leftOpen) && !heldClosed, setOpen] as const;
}

export function GoodsEditor({onSearching}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const cramped = useCramped();
  const presence = use(Presence);
  const [search, setSearch] = useState('');
  const [focused, setFocused] = useState(false);
  const [covered, setCovered] = useState(false);
  const [listHeight, setListHeight] = useState(0);
  const [cameraOpen, setCameraOpen] = useCameraSwitch();
  const adding = useAddProduct();

  const query = search.trim();
  // On a low screen the header scrolls away with the lines, and only the search field stays.
  const headerPinned = height / fontScale >= ROOMY;

  const scan = useStableHandler(adding.scan);
  const create = useStableHandler(() => adding.create({name: query}));

  const cover = useStableHandler((byResults: boolean) => {
    setCovered(byResults);
    onSearching(byResults);
  });

  const changeSearch = useStableHandler((text: string) => {
    setSearch(text);
    if (text.trim() === '') cover(false);
  });

  const pick = useStableHandler((product: Product) => {
    Keyboard.dismiss();
    changeSearch('');
    void adding.add(product, query);
  });

  const switchCamera = useStableHandler(() => {
    changeSearch('');
    setCameraOpen(covered || !cameraOpen);
  });

  return (
    <View className="flex-1">
      <View className="z-10 -mb-3 gap-3 bg-canvas px-4 pb-2 pt-4">
        {headerPinned && (
          <View className="gap-3" style={{display: covered ? 'none' : 'flex'}}>
            <DraftHeader />
          </View>
        )}
        <ScanSearchField
          value={search}
          onChangeText={changeSearch}
          aria-label={t('editor.addProduct')}
          placeholder={t(cramped ? 'editor.addShort' : 'editor.addProduct')}
          onScan={scan}
          onCamera={switchCamera}
          beside={browseButton}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </View>
      <View className="flex-1 overflow-hidden">
        {/* Under the results the lines keep their size, so that they scroll rightly to the one picked. */}
        <View
          // Or a phone would move the camera to another parent as this is hidden, and Android's then reads no more codes.
          collapsable={false}
          aria-hidden={covered}
          {...inertIf(covered)}
          className={classes(covered && 'out-of-sight')}
          style={covered ? {height: listHeight} : {flex: 1}}
          onLayout={event => setListHeight(event.nativeEvent.layout.height)}
        >
          {cameraOpen && (
            <View className="z-10 -mb-3 bg-canvas px-4 pb-2 pt-4">
              {/* Under the results it takes no codes. It stays on, since a camera is slow to start. */}
              <Presence
                value={
                  covered && presence === 'inFront' ? 'underSheet' : presence
                }
              >
                <CameraPanel onScan={scan} />
              </Presence>
            </View>
          )}
          <GoodsLines withHeader={!headerPinned} lastAdded={adding.last} />
        </View>
        {focused || query ? (
          <ProductResults
            query={query}
            shown={covered}
            onFound={() => cover(true)}
            onPick={pick}
            onCreate={create}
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

import type {Refused} from '@stockslip/core/drafts/objections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {QuickProductSheet} from '../../products/QuickProductSheet';
import {ScanSearchField} from '../../scanning/ScanSearchField';
import {useCameraLeftOpen} from '../../scanning/useCameraLeftOpen';
import {DraftHeader} from '../header/DraftHeader';
import {GoodsLines} from './GoodsLines';
import {ProductResults} from './ProductResults';
import {useAddProduct} from './useAddProduct';

/** The least screen height, at the usual text size, that leaves room for lines under a pinned header. */
const ROOMY = 760;

export function GoodsEditor({refused}: {refused?: Refused}) {
  const {t} = useTranslation();
  const {height, fontScale} = useWindowDimensions();
  const [cameraOpen] = useCameraLeftOpen();
  const [search, setSearch] = useState('');
  const adding = useAddProduct();

  const query = search.trim();
  // Otherwise it scrolls away with the lines, and only the search field stays.
  const headerPinned = !cameraOpen && height / fontScale >= ROOMY;

  const pick: typeof adding.add = (product, pack) => {
    Keyboard.dismiss();
    setSearch('');
    return adding.add(product, pack);
  };

  return (
    <View className="flex-1">
      <View className="z-10 -mb-3 gap-3 bg-canvas px-4 pb-2 pt-4">
        {headerPinned && !query && <DraftHeader />}
        <ScanSearchField
          mode="continuous"
          value={search}
          onChangeText={setSearch}
          placeholder={t('editor.addProduct')}
          onScan={adding.scan}
        />
      </View>
      <View className="flex-1">
        <View aria-hidden={Boolean(query)} className="flex-1">
          <GoodsLines
            header={!headerPinned && <DraftHeader />}
            lastAdded={adding.last}
            refused={refused}
          />
        </View>
        {query ? (
          <View className="absolute inset-0 bg-canvas">
            <ProductResults
              query={query}
              onPick={pick}
              onCreate={() => adding.create({name: query})}
            />
          </View>
        ) : null}
      </View>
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

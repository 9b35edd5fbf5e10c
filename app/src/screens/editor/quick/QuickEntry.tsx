import type {Product} from '@stockslip/core/records/schemas';
import {useRef, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, type TextInput} from 'react-native';
import {useCramped} from '../../../components/basics/useTextRoom';
import type {Action} from '../../../components/buttons/action';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {IconButton} from '../../../components/buttons/IconButton';
import {useFormat} from '../../../hooks/useFormat';
import {useWide} from '../../../hooks/useLayout';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {QuickProductSheet} from '../../../parts/products/QuickProductSheet';
import {HandheldScanner} from '../../../parts/scanning/HandheldScanner';
import {useScanQueue} from '../../../parts/scanning/useScanQueue';
import {useCatalogue} from '../../../sync/useCatalogue';
import {TotalBar} from '../checkout/TotalBar';
import {useAddProduct} from '../goods/useAddProduct';
import {splitScan} from '../grid/typing/scanInCell';
import {ProductBrowser} from './ProductBrowser';
import {QtyPad} from './QtyPad';
import type {Start} from './quickContext';
import {typedQty} from './typedQty';
import {useQuickList} from './useQuickList';
import type {UsualPortions} from './useUsual';

interface Props {
  start: Start;
  usual: UsualPortions;
  post: Action;
  onClose: () => void;
}

const EAN_LENGTH = 13;

/** A list of products in which quantities are set, with the keypad and the running total. */
export function QuickEntry({start, usual, post, onClose}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const wide = useWide();
  const cramped = useCramped();
  const catalogue = useCatalogue();
  const adding = useAddProduct();
  const {lastChosen, quickList} = useQuickList(adding);
  const crowded = useSyncExternalStore(
    quickList.subscribe,
    () => cramped && quickList.picked() !== undefined,
  );
  const searchField = useRef<TextInput>(null);

  const scan = useStableHandler((code: string) => {
    quickList.leave();
    return adding.scan(code);
  });
  const queueScan = useScanQueue(scan, {announce: true});

  const isKnown = async (code: string) =>
    Boolean(await catalogue.findByCode(code));

  // A scanner types into whichever field has the focus.
  const enter = useStableHandler(async (text: string) => {
    const isQty = typedQty(text, decimalSign) !== undefined;
    const burst = isQty ? '' : text.slice(-EAN_LENGTH);
    const {own, code} = await splitScan({text, burst}, 'qty', isKnown);
    if (code && own) quickList.typeIn(own);
    if (code) void queueScan(code);
    if (code || isQty) searchField.current?.focus();
  });

  const create = useStableHandler((name: string) => adding.create({name}));
  const created = (product: Product) =>
    adding.add(product).then(({line}) => quickList.pick(product, line?.id));

  const finish = (then?: () => unknown) => () =>
    quickList.inTurn(() => {
      onClose();
      then?.();
    });

  const pad = <QtyPad quickList={quickList} onEnter={enter} />;
  const total = <TotalBar withPayment={false} />;
  const buttons = (
    <ButtonRow>
      <Button label={t('common.done')} variant="secondary" onPress={finish()} />
      <Button
        label={post.label}
        chord="Ctrl+Enter"
        onPress={finish(post.onPress)}
      />
    </ButtonRow>
  );

  return (
    <View className={wide ? 'flex-1 flex-row' : 'flex-1'}>
      <ProductBrowser
        start={start}
        usual={usual}
        lastChosen={lastChosen}
        quickList={quickList}
        searchField={searchField}
        onScan={scan}
        onCreate={create}
      />
      {wide ? (
        <View className="w-72 gap-3 border-l border-line px-4 pb-4">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            tabIndex={0}
          >
            {pad}
          </ScrollView>
          {total}
          {buttons}
        </View>
      ) : (
        <View className="gap-2 border-t border-line px-4 pb-3 pt-2">
          {pad}
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <View className={crowded ? 'flex-1' : 'shrink grow-[9]'}>
              {total}
            </View>
            {/* Large text leaves no room for a row of buttons under the keypad. */}
            {crowded ? (
              <IconButton
                label={t('common.done')}
                icon="checkmark"
                variant="primary"
                onPress={finish()}
              />
            ) : (
              <View className="grow">{buttons}</View>
            )}
          </View>
        </View>
      )}
      <HandheldScanner onScan={scan} />
      {adding.creating && (
        <QuickProductSheet
          visible
          {...adding.creating}
          onCreated={created}
          onClose={() => adding.create(undefined)}
        />
      )}
    </View>
  );
}

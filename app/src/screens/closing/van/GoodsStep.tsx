import type {Product} from '@stockslip/core/records/schemas';
import {fold} from '@stockslip/core/text/search';
import {
  asExpected,
  withFound,
  type Found,
  type SheetProduct,
} from '@stockslip/core/vans/sheet';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/feedback/Notice';
import {useToast} from '../../../components/feedback/useToast';
import {EmptyState} from '../../../components/states/EmptyState';
import {useWide} from '../../../hooks/useLayout';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {ProductPicker} from '../../../parts/products/ProductPicker';
import {ProductSearchField} from '../../../parts/products/ProductSearchField';
import {CountSheet} from './CountSheet';
import {GoodsList} from './GoodsList';
import type {CountedGoods} from './useSettlementForm';
import {unexpected} from './useVanGoods';

interface Props {
  goods: CountedGoods;
  header: ReactNode;
  /** Whether a product that is not on the list is being chosen. */
  adding: boolean;
  onAdding: (adding: boolean) => void;
}

export function GoodsStep({goods, header, adding, onAdding}: Props) {
  const {products, uncounted, found, tally, unloads, byDevice, refetch} = goods;
  const {t} = useTranslation();
  const toast = useToast();
  const wide = useWide();
  const [q, setQ] = useState('');
  const [open, setOpen] = useState<SheetProduct>();
  const wanted = fold(q.trim());

  const tick = useStableHandler((product: SheetProduct) =>
    tally.enter(product.productId, asExpected(product)),
  );

  function pick(product: Product) {
    if (product.service)
      return toast({message: t('errors.fields.has_no_stock'), tone: 'bad'});
    setOpen(
      products?.find(({productId}) => productId === product.id) ??
        withFound(unexpected(product), undefined, unloads),
    );
  }

  // At a desk, Enter goes on to the next product, so that a whole van is counted from the keyboard.
  function enter(product: SheetProduct, count: Found) {
    tally.enter(product.productId, count);
    const at = uncounted.findIndex(one => one.productId === product.productId);
    setOpen(wide && !q && at >= 0 ? uncounted[at + 1] : undefined);
    setQ('');
  }

  return (
    <>
      <GoodsList
        items={
          wanted
            ? products?.filter(({name, code}) =>
                fold(`${name} ${code}`).includes(wanted),
              )
            : products
        }
        toolbar={
          <ProductSearchField value={q} onChangeText={setQ} onFound={pick} />
        }
        header={
          <>
            {header}
            {byDevice && (
              <Notice tone="caution" message={t('settleVan.byDevice')} />
            )}
          </>
        }
        onRefresh={refetch}
        onOpen={setOpen}
        onTick={tick}
        empty={
          <EmptyState
            icon="bus-outline"
            title={t(wanted ? 'settleVan.notListed' : 'settleVan.empty')}
            message={t('settleVan.addHint')}
            actions={[
              {label: t('settleVan.add'), onPress: () => onAdding(true)},
            ]}
          />
        }
      />
      <ProductPicker
        visible={adding}
        onPick={pick}
        onClose={() => onAdding(false)}
      />
      {open && (
        <CountSheet
          key={open.productId}
          product={open}
          found={found[open.productId]}
          unloads={unloads}
          onDone={count => enter(open, count)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

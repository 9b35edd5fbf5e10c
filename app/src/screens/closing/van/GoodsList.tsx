import {isZero} from '@stockslip/core/numbers/decimal';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {
  MOVED_FIGURES,
  staysOf,
  type SheetProduct,
} from '@stockslip/core/vans/sheet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ListProps} from '../../../components/lists/ListFrame';
import {PagedList} from '../../../components/lists/PagedList';
import type {Column} from '../../../components/table/columns';
import {PagedTable} from '../../../components/table/PagedTable';
import {useLanguage} from '../../../hooks/useLanguage';
import {useWide} from '../../../hooks/useLayout';
import {GoodsCard} from './GoodsCard';
import {useProductText} from './useProductText';

interface Props extends Omit<ListProps<SheetProduct>, 'keyOf'> {
  /** It scrolls with the cards, and stands above a table. */
  header?: ReactNode;
  onOpen: (product: SheetProduct) => void;
  onTick?: (product: SheetProduct) => void;
}

const keyOf = ({productId}: SheetProduct) => productId;

export function GoodsList({onTick, header, ...list}: Props) {
  const {t} = useTranslation();
  const {words, qtyText, difference} = useProductText(useLanguage());
  const {items = [], toolbar, onOpen} = list;
  if (!useWide()) {
    return (
      <PagedList
        {...list}
        keyOf={keyOf}
        header={header && <View className="gap-3 pt-1">{header}</View>}
        renderItem={product => (
          <GoodsCard product={product} onOpen={onOpen} onTick={onTick} />
        )}
      />
    );
  }

  type QtyOf = (product: SheetProduct) => string | null | undefined;
  const figure = (
    key: keyof typeof words,
    qtyOf: QtyOf,
  ): Column<SheetProduct> => ({
    key,
    title: words[key],
    kind: 'figure',
    text(product) {
      const qty = qtyOf(product);
      return qty && qtyText(product, qty);
    },
  });
  const ifAny = (key: keyof typeof words, qtyOf: QtyOf) =>
    items.some(product => !isZero(qtyOf(product) ?? '0')) && figure(key, qtyOf);

  return (
    <PagedTable
      {...list}
      keyOf={keyOf}
      label={t('settleVan.goods')}
      sorts={{}}
      sorting={{sort: '', order: 'asc'}}
      toolbar={
        <>
          {toolbar}
          {header}
        </>
      }
      totals={{
        rows: items.length,
        label: t('settleVan.products', {count: items.length}),
      }}
      columns={[
        {
          key: 'name',
          title: t('settleVan.product'),
          kind: 'name',
          text: nameWithSpec,
          note: ({unit}) => unit,
        },
        ...MOVED_FIGURES.map(key => ifAny(key, product => product[key])),
        figure('expected', ({expected}) => expected),
        {...figure('counted', ({counted}) => counted), strong: true},
        {
          key: 'difference',
          title: t('settleVan.difference'),
          kind: 'figure',
          text: product => difference(product)?.text,
          tone: product => difference(product)?.tone,
        },
        ifAny('stays', staysOf),
      ]}
    />
  );
}

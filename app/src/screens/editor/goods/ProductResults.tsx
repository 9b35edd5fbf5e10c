import {documentTypes} from '@stockslip/core/documents/types';
import type {Named} from '@stockslip/core/drafts/draft';
import {seededLine} from '@stockslip/core/drafts/lines';
import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import type {LastPrice} from '@stockslip/core/prices/lastPrices';
import type {Product} from '@stockslip/core/records/schemas';
import type {Tally} from '@stockslip/core/returns/tally';
import {memo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {useDebounced} from '../../../hooks/useDebounced';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {ProductThumb} from '../../../parts/products/ProductThumb';
import {InactiveBadge} from '../../../parts/records/InactiveBadge';
import {joinNotes} from '../../../parts/records/joinNotes';
import {qtyIn, type StockedProduct} from '../../../sync/stockLevels';
import {useProductSearch} from '../../../sync/useSearch';
import {useFirstPull} from '../../../sync/useSync';
import {classes} from '../../../theme/classes';
import {useEditor, useEditorTools} from '../editorContext';
import {useLastPrices, useTaxSetup} from '../usePricing';

/** A handheld scanner's keys come closer together than this. */
const KEY_GAP_MS = 30;

/**
 * What to search for: a first key at once, and the rest when the keys pause. An
 * emptied field starts no search, since the line just added should be drawn first.
 */
function useSought(query: string) {
  const settled = useDebounced(query, KEY_GAP_MS);
  const [sought, setSought] = useState(query);
  const due = query.length === 1 || (query !== '' && query === settled);
  if (due && query !== sought) setSought(query);
  return sought;
}

interface Props {
  query: string;
  onPick: (product: Product) => void;
  onCreate: () => void;
}

/** Every row that is drawn is drawn again at each key, so only one lies ready below the fold. */
const DRAW_DISTANCE = 40;

/** Its rows are built out of sight while the keyboard comes up, so that a first key only changes their words. */
export function ProductResults({query, onPick, onCreate}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {type, partner, warehouse, sourceTally, taxIncluded} =
    useEditor().draft;
  const tax = useTaxSetup();
  const {height} = useWindowDimensions();
  const sought = useSought(query);
  const search = useProductSearch({
    q: sought,
    // A customer may bring back what has since sold out and been deactivated.
    active: documentTypes[type].stock === 'take_back' ? 'any' : 'orHolding',
    goodsOnly: !isPriced(type),
  });
  const lastPricesOf = useLastPrices(search.items?.map(({id}) => id) ?? []);

  const [wasShown, setWasShown] = useState(false);
  const shown =
    query !== '' && (wasShown || (sought === query && !search.stale));
  if (shown !== wasShown) setWasShown(shown);

  const row = (product: StockedProduct) => (
    <Result
      product={product}
      warehouseId={warehouse?.id}
      partner={partner}
      lastPrices={lastPricesOf(product.id)}
      tax={tax}
      taxIncluded={taxIncluded}
      sourceTally={sourceTally}
      onPick={onPick}
    />
  );

  return (
    <View
      aria-hidden={!shown}
      pointerEvents={shown ? 'auto' : 'none'}
      className={classes(
        'absolute inset-x-0 top-0 bg-canvas',
        !shown && 'opacity-0 web:invisible',
      )}
      style={{height: shown ? '100%' : height}}
    >
      <PagedList
        {...search}
        drawDistance={DRAW_DISTANCE}
        keyOf={product => product.id}
        // Right under the search field, where the keyboard cannot cover it.
        header={
          search.items?.length === 0 && (
            <>
              <NoneInUse q={sought} row={row} />
              {can('editProducts') && (
                <Button
                  label={t('editor.createProduct')}
                  icon="add"
                  onPress={onCreate}
                />
              )}
            </>
          )
        }
        empty={null}
        renderItem={row}
      />
    </View>
  );
}

const MOST_INACTIVE = 3;

/** Shows any deactivated products that match, so that one is not created again. */
function NoneInUse({
  q,
  row,
}: {
  q: string;
  row: (product: StockedProduct) => ReactNode;
}) {
  const {t} = useTranslation();
  const {items = []} = useProductSearch({q, active: false});
  return items.length > 0 ? (
    items
      .slice(0, MOST_INACTIVE)
      .map(product => <View key={product.id}>{row(product)}</View>)
  ) : (
    <Text tone="muted" className="py-3 text-center">
      {t('editor.noMatch', {query: q})}
    </Text>
  );
}

interface ResultProps extends Pick<Props, 'onPick'> {
  product: StockedProduct;
  warehouseId?: string;
  partner: Named | null;
  lastPrices?: readonly LastPrice[];
  tax: Pricing['tax'];
  taxIncluded: boolean;
  sourceTally: Tally | null;
}

const Result = memo(function Result({
  product,
  warehouseId,
  partner,
  lastPrices,
  tax,
  taxIncluded,
  sourceTally,
  onPick,
}: ResultProps) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {type, config} = useEditorTools();
  const stockKnown = useFirstPull().done;
  const qty = format.qty(qtyIn(product.stock, warehouseId));
  // A linked return takes goods only as they were sold.
  const offer = sourceTally
    ? sourceTally.lines.find(sold => sold.productId === product.id)
    : lastPrices &&
      seededLine(
        {type, partner, memberCard: null, taxIncluded},
        {id: product.id, product},
        {
          source: config.priceSource,
          lastPrices: {[product.id]: lastPrices},
          tax,
        },
      );

  return (
    <ListRow
      title={product.name}
      subtitle={joinNotes(
        product.service
          ? t('editor.service')
          : stockKnown && t('editor.inStock', {qty}),
        product.spec,
        product.code,
      )}
      leading={<ProductThumb product={{photoUrl: product.photoUrl}} />}
      badge={!product.active && <InactiveBadge record={product} />}
      value={offer && isPriced(type) ? format.price(offer.price) : undefined}
      valueNote={offer?.unit}
      onPress={() => onPick(product)}
    />
  );
});

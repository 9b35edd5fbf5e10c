import type {Named} from '@stockslip/core/drafts/draft';
import type {Pricing} from '@stockslip/core/drafts/prices';
import {unitOfBarcode} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';
import type {Tally} from '@stockslip/core/returns/tally';
import {memo, useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {usePermissions} from '../../../hooks/usePermissions';
import {ProductThumb} from '../../../parts/products/ProductThumb';
import {InactiveBadge} from '../../../parts/records/InactiveBadge';
import type {StockedProduct} from '../../../sync/stockLevels';
import {useProductSearch} from '../../../sync/useSearch';
import {classes} from '../../../theme/classes';
import {useEditor, useEditorTools} from '../editorContext';
import {useProductPricing} from '../useProductPricing';
import {productsOffered, useOfferText} from './offers';

interface Props {
  query: string;
  shown: boolean;
  /** The query's results are ready to be shown. */
  onFound: () => void;
  onPick: (product: Product) => void;
  onCreate: () => void;
}

/** Every row that is drawn is drawn again at each key, so only one lies ready below the fold. */
const DRAW_DISTANCE = 40;

/** Its rows are built out of sight while the keyboard comes up, so that a first key only changes their words. */
export function ProductResults({
  query,
  shown,
  onFound,
  onPick,
  onCreate,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {type, partner, warehouse, sourceTally, taxIncluded} =
    useEditor().draft;
  const {height} = useWindowDimensions();
  // An emptied field starts no search, since the line just added should be drawn first.
  const [sought, setSought] = useState(query);
  if (query !== '' && query !== sought) setSought(query);
  const search = useProductSearch(productsOffered(type, sought));
  const pricingOf = useProductPricing(
    {type, partner},
    search.items?.map(({id}) => id) ?? [],
  );

  const ready = !shown && query !== '' && !search.stale;
  useLayoutEffect(() => {
    if (ready) onFound();
  }, [ready, onFound]);

  // Only a barcode changes what a row offers, so any other text is kept from the rows, which it would redraw.
  const barcode = search.items?.some(item => unitOfBarcode(item, sought))
    ? sought
    : undefined;
  const row = (product: StockedProduct) => (
    <Result
      product={product}
      warehouseId={warehouse?.id}
      partner={partner}
      pricing={pricingOf(product.id)}
      taxIncluded={taxIncluded}
      sourceTally={sourceTally}
      sought={barcode}
      onPick={onPick}
    />
  );

  return (
    <View
      collapsable={false}
      aria-hidden={!shown}
      className={classes(
        'absolute inset-x-0 bg-canvas',
        shown ? 'top-0' : 'top-full web:invisible',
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
  pricing?: Pricing;
  taxIncluded: boolean;
  sourceTally: Tally | null;
  sought?: string;
}

const Result = memo(function Result({
  product,
  warehouseId,
  partner,
  pricing,
  taxIncluded,
  sourceTally,
  sought,
  onPick,
}: ResultProps) {
  'use memo';
  const {type} = useEditorTools();
  const {note, price, unit} = useOfferText()(
    {type, partner, taxIncluded, sourceTally, warehouseId, sought},
    product,
    pricing,
  );

  return (
    <ListRow
      title={product.name}
      subtitle={note}
      leading={<ProductThumb product={{photoUrl: product.photoUrl}} />}
      badge={!product.active && <InactiveBadge record={product} />}
      value={price}
      valueNote={unit}
      onPress={() => onPick(product)}
    />
  );
});

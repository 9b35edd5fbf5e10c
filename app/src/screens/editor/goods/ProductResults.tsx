import type {Product} from '@stockslip/core/api/records';
import {isPriced, suggestedPrice} from '@stockslip/core/drafts/prices';
import {basePack} from '@stockslip/core/records/packs';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {qtyIn, type StockedProduct} from '../../../sync/stockLevels';
import {useProductSearch} from '../../../sync/useSearch';
import {useFirstPull} from '../../../sync/useSync';
import {ProductThumb} from '../../products/ProductThumb';
import {joinNotes} from '../../records/joinNotes';
import {useEditor, useEditorTools} from '../editorContext';

interface Props {
  query: string;
  onPick: (product: Product) => void;
  onCreate: () => void;
}

export function ProductResults({query, onPick, onCreate}: Props) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {warehouse} = useEditor().draft;
  const firstPull = useFirstPull();
  const search = useProductSearch({q: query, active: true});

  // The copy answers sooner than a skeleton could be drawn.
  if (firstPull.done && !search.items && !search.error) return null;

  return (
    <PagedList
      {...search}
      keyOf={product => product.id}
      // Right under the search field, where the keyboard cannot cover it.
      header={
        search.items?.length === 0 && (
          <>
            <Text tone="muted" className="py-3 text-center">
              {t('editor.noMatch', {query})}
            </Text>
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
      renderItem={product => (
        <Result product={product} warehouseId={warehouse?.id} onPick={onPick} />
      )}
    />
  );
}

interface ResultProps extends Pick<Props, 'onPick'> {
  product: StockedProduct;
  warehouseId?: string;
}

const Result = memo(function Result({
  product,
  warehouseId,
  onPick,
}: ResultProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {type, pricing} = useEditorTools();
  const stockKnown = useFirstPull().done;
  const qty = format.qty(qtyIn(product.stock, warehouseId));
  const {price} = suggestedPrice(type, product, basePack(product), pricing);

  return (
    <ListRow
      title={product.name}
      subtitle={joinNotes(
        stockKnown && t('editor.inStock', {qty}),
        product.spec,
        product.code,
      )}
      leading={<ProductThumb product={product} />}
      value={isPriced(type) ? format.price(price) : undefined}
      valueNote={product.unit}
      onPress={() => onPick(product)}
    />
  );
});

import type {Product} from '@stockslip/core/api/records';
import {isPriced, suggestedPrice} from '@stockslip/core/drafts/prices';
import {basePack} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {PagedList} from '../../../components/PagedList';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {usePermissions} from '../../../hooks/usePermissions';
import {qtyIn} from '../../../sync/stockLevels';
import {useProductSearch} from '../../../sync/useSearch';
import {useFirstPull} from '../../../sync/useSync';
import {ProductThumb} from '../../products/ProductThumb';
import {useEditor} from '../editorContext';

interface Props {
  query: string;
  onPick: (product: Product) => void;
  onCreate: () => void;
}

export function ProductResults({query, onPick, onCreate}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const {draft, pricing} = useEditor();
  const stockKnown = useFirstPull().done;
  const search = useProductSearch({q: query, active: true});

  const priceOf = (product: Product) =>
    suggestedPrice(draft.type, product, basePack(product), pricing).price;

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
      renderItem={product => {
        const qty = format.qty(qtyIn(product.stock, draft.warehouse?.id));
        return (
          <ListRow
            title={product.name}
            subtitle={[
              product.code,
              product.spec,
              stockKnown && t('editor.inStock', {qty}),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<ProductThumb product={product} />}
            value={
              isPriced(draft.type) ? format.price(priceOf(product)) : undefined
            }
            valueNote={product.unit}
            onPress={() => onPick(product)}
          />
        );
      }}
    />
  );
}

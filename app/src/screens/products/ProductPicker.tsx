import type {Product} from '@stockslip/core/api/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Sheet} from '../../components/Sheet';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {StockedProduct} from '../../sync/stockLevels';
import {useProductSearch} from '../../sync/useSearch';
import {InactiveBadge} from '../records/InactiveBadge';
import {joinNotes} from '../records/joinNotes';
import {NoMatches} from '../records/NoMatches';
import {NoneRow} from '../records/NoneRow';
import type {LocalPickerProps} from '../records/picker';
import {PickerToolbar} from '../records/PickerToolbar';
import {UNKNOWN_QTY, useHeldQty} from '../stock/useHeldQty';
import {ProductSearchField} from './ProductSearchField';
import {ProductThumb} from './ProductThumb';
import {QuickProductSheet} from './QuickProductSheet';

interface Props extends LocalPickerProps<Product> {
  /** The warehouse whose stock is shown. With none, the total is. */
  warehouseId?: string | null;
}

function OpenPicker({
  title,
  warehouseId,
  none,
  canCreate = true,
  includeInactive,
  onPick,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const heldQty = useHeldQty();
  const {can} = usePermissions();
  const [q, setQ] = useState('');
  const [creating, setCreating] = useState(false);
  const search = useProductSearch({q, active: includeInactive ? 'any' : true});

  const create: Action | undefined =
    canCreate && can('editProducts')
      ? {
          label: t('products.create'),
          icon: 'add',
          onPress: () => setCreating(true),
        }
      : undefined;

  function pick(product: Product) {
    onPick(product);
    onClose();
  }

  function stockOf(product: StockedProduct) {
    const qty = heldQty(product, warehouseId);
    return qty ? format.qty(qty) : UNKNOWN_QTY;
  }

  return (
    <Sheet
      visible
      title={title ?? t('products.choose')}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        {...search}
        toolbar={
          <PickerToolbar create={create}>
            <ProductSearchField value={q} onChangeText={setQ} onFound={pick} />
          </PickerToolbar>
        }
        header={none && !q && <NoneRow none={none} onClose={onClose} />}
        keyOf={product => product.id}
        renderItem={product => (
          <ListRow
            leading={<ProductThumb product={product} />}
            title={product.name}
            subtitle={joinNotes(product.code, product.spec)}
            badge={<InactiveBadge record={product} />}
            value={stockOf(product)}
            valueNote={product.unit}
            onPress={() => pick(product)}
          />
        )}
        empty={<NoMatches q={q} actions={create && [create]} />}
      />
      <QuickProductSheet
        visible={creating}
        name={q.trim()}
        onCreated={pick}
        onClose={() => setCreating(false)}
      />
    </Sheet>
  );
}

export const ProductPicker = (props: Props) =>
  props.visible && <OpenPicker {...props} />;

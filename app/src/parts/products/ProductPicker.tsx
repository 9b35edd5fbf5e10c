import type {Product} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Sheet} from '../../components/overlays/Sheet';
import {useProductSearch} from '../../sync/useSearch';
import {InactiveBadge} from '../records/InactiveBadge';
import {joinNotes} from '../records/joinNotes';
import {NoMatches} from '../records/NoMatches';
import {NoneRow} from '../records/NoneRow';
import type {PickerProps} from '../records/picker';
import {ProductSearchField} from './ProductSearchField';
import {ProductThumb} from './ProductThumb';

type Props = PickerProps<Product>;

function OpenPicker({title, none, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  const search = useProductSearch({q, active: 'any'});

  function pick(product: Product) {
    onPick(product);
    onClose();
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
          <ProductSearchField value={q} onChangeText={setQ} onFound={pick} />
        }
        header={none && !q && <NoneRow none={none} onClose={onClose} />}
        keyOf={product => product.id}
        renderItem={product => (
          <ListRow
            leading={<ProductThumb product={product} />}
            title={product.name}
            subtitle={joinNotes(product.code, product.spec)}
            badge={<InactiveBadge record={product} />}

            onPress={() => pick(product)}
          />
        )}
        empty={<NoMatches q={q} />}
      />
    </Sheet>
  );
}

export const ProductPicker = (props: Props) =>
  props.visible && <OpenPicker {...props} />;

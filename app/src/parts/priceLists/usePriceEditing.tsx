import type {SpecialPrice} from '@stockslip/core/prices/specialPrices';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {usePermissions} from '../../hooks/usePermissions';
import {PartnerPicker} from '../partners/PartnerPicker';
import {ProductPicker} from '../products/ProductPicker';
import {SpecialPriceSheet, type EditedPrice} from './SpecialPriceSheet';
import {useNamedLists} from './useNamedLists';
import type {PricesOf} from './useSpecialPrices';

/** Adding and changing special prices, for those who may. `sheets` goes inside the screen. */
export function usePriceEditing({kind, id}: PricesOf) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const lists = useNamedLists().active;
  const [choosing, setChoosing] = useState<'product' | 'holder' | 'customer'>();
  const [edited, setEdited] = useState<EditedPrice>();
  const close = () => setChoosing(undefined);
  const onList = (priceListId: string, productId: string) =>
    setEdited({priceListId, partnerId: null, productId});
  const agreed = (partnerId: string, productId: string) =>
    setEdited({priceListId: null, partnerId, productId});

  if (!can('setPrices')) return {};

  const add: Action = {
    label: t('priceLists.addPrice'),
    icon: 'add',
    onPress: () => setChoosing(kind === 'product' ? 'holder' : 'product'),
  };
  const sheets = (
    <>
      <ProductPicker
        visible={choosing === 'product'}
        onClose={close}
        onPick={product => (kind === 'list' ? onList : agreed)(id, product.id)}
      />
      <ActionSheet
        visible={choosing === 'holder'}
        title={t('priceLists.whose')}
        onClose={close}
        actions={[
          {
            label: t('priceLists.oneCustomer'),
            icon: 'person-outline',
            onPress: () => setChoosing('customer'),
          },
          ...lists.map(list => ({
            label: list.name,
            icon: 'pricetags-outline' as const,
            onPress: () => onList(list.id, id),
          })),
        ]}
      />
      <PartnerPicker
        visible={choosing === 'customer'}
        kind="customer"
        onClose={close}
        onPick={customer => agreed(customer.id, id)}
      />
      {edited && (
        <SpecialPriceSheet
          edited={edited}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
  return {add, open: (price: SpecialPrice) => setEdited(price), sheets};
}

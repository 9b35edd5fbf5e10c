import type {Product} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {FormTextField} from '../../components/form/fields';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {
  PriceFields,
  ProductIdentityFields,
} from '../../parts/products/ProductFields';
import {productForm, productValues} from '../../parts/products/productForm';
import {useProductSaver} from '../../parts/products/useProductSaver';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {SaveButton} from '../../parts/records/SaveButton';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {useRecordForm} from '../../parts/records/useRecordForm';
import {
  useRemoveProductPhotoMutation,
  useSetProductPhotoMutation,
} from '../../services/productsApi';
import {useProductGroups} from '../../sync/useProductGroups';
import {useProduct} from '../../sync/useRecords';
import {useStoreSaved} from '../../sync/useSync';
import {PackFields} from './PackFields';
import {PhotoField, type PhotoChange} from './PhotoField';
import {PlacingFields} from './PlacingFields';
import {StockFields} from './StockFields';

function useSavePhoto() {
  const storeSaved = useStoreSaved();
  const [setPhoto] = useSetProductPhotoMutation();
  const [removePhoto] = useRemoveProductPhotoMutation();
  return (id: string, body: Uint8Array | null) => {
    const params = {id};
    const saving = body ? setPhoto({params, body}) : removePhoto({params});
    return storeSaved('products', saving.unwrap());
  };
}

function ProductEditor({
  title,
  product,
}: {
  title: string;
  product: Partial<Product>;
}) {
  const {t} = useTranslation();
  const leave = useLeaveSaved();
  const savePhoto = useSavePhoto();
  const [photo, setPhoto] = useState<PhotoChange>();
  const form = useRecordForm({
    id: product.id,
    schema: productForm,
    defaultValues: productValues(product),
    saver: useProductSaver(),
    async onSaved({id}) {
      if (photo !== undefined) await savePhoto(id, photo);
      leave();
    },
  });
  const {control} = form;
  const [asked, setAsked] = useState(
    Boolean(product.groupId ?? product.supplierId ?? product.shelf),
  );
  // A shop with no groups is not asked where a product belongs, unless it asks.
  const placed = useProductGroups().top.length > 0 || asked;
  const askToPlace = {
    label: t('groups.addPlacing'),
    icon: 'file-tray-stacked-outline',
    onPress: () => setAsked(true),
  } as const;

  return (
    <Screen
      title={title}
      unsaved={form.unsaved || (photo !== undefined && !form.busy)}
      span="page"
      menu={placed ? undefined : [askToPlace]}
      footer={<SaveButton form={form} />}
    >
      <Columns>
        <>
          <ProductIdentityFields control={control} />
          <FormTextField
            control={control}
            name="spec"
            optional
            label={t('products.spec')}
            placeholder={t('products.specExample')}
          />
          <Section title={t('products.prices')}>
            <PriceFields control={control} />
          </Section>
        </>
        <>
          {placed && <PlacingFields control={control} />}
          <StockFields control={control} wasService={product.service} />
          <Section title={t('products.packs')}>
            <PackFields control={control} />
          </Section>
          <PhotoField
            photoUrl={product.photoUrl}
            change={photo}
            onChange={setPhoto}
          />
        </>
      </Columns>
    </Screen>
  );
}

export function ProductFormScreen({route}: ScreenProps<'ProductForm'>) {
  const {t} = useTranslation();
  const {id, barcode, kind} = route.params ?? {};
  const {defaultTaxRateId} = useSession().company;
  const service = kind === 'service';
  const query = useProduct(id);
  const title = t(
    id ? 'products.edit' : service ? 'products.newService' : 'products.new',
  );

  return id ? (
    <RecordScreen title={title} query={query}>
      {product => <ProductEditor title={title} product={product} />}
    </RecordScreen>
  ) : (
    <ProductEditor
      title={title}
      product={{
        barcode,
        service,
        taxRateId: defaultTaxRateId,
        unit: t(service ? 'products.serviceUnit' : 'products.usualUnit'),
      }}
    />
  );
}

import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {FormSheet} from '../records/FormSheet';
import {useRecordForm} from '../records/useRecordForm';
import {PriceFields, ProductIdentityFields} from './ProductFields';
import {productForm, productValues} from './productForm';
import {useProductSaver} from './useProductSaver';

interface Props {
  visible: boolean;
  barcode?: string;
  name?: string;
  onCreated: (product: Product) => void;
  /** Called after `onCreated` too. */
  onClose: () => void;
}

function OpenSheet({barcode, name, onCreated, onClose}: Props) {
  const {t} = useTranslation();
  const form = useRecordForm({
    schema: productForm,
    defaultValues: productValues({
      barcode,
      name,
      taxRateId: useSession().company.defaultTaxRateId,
      unit: t('products.usualUnit'),
    }),
    saver: useProductSaver(),
    onSaved(product) {
      onCreated(product);
      onClose();
    },
  });

  return (
    <FormSheet title={t('products.new')} form={form} onClose={onClose}>
      <ProductIdentityFields control={form.control} />
      <PriceFields control={form.control} />
    </FormSheet>
  );
}

/** Creates a product without leaving the document that needs it. */
export const QuickProductSheet = (props: Props) =>
  props.visible && <OpenSheet {...props} />;

import type {Product} from '@stockslip/core/api/records';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components/Sheet';
import {SaveButton} from '../records/SaveButton';
import {useRecordForm} from '../records/useRecordForm';
import {IdentityFields, PriceFields} from './ProductFields';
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
      unit: t('products.usualUnit'),
    }),
    saver: useProductSaver(),
    onSaved(product) {
      onCreated(product);
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('products.new')}
      unsaved={form.unsaved}
      onClose={onClose}
      footer={<SaveButton form={form} />}
    >
      <IdentityFields control={form.control} />
      <PriceFields control={form.control} />
    </Sheet>
  );
}

/** Creates a product without leaving the document that needs it. */
export const QuickProductSheet = (props: Props) =>
  props.visible && <OpenSheet {...props} />;

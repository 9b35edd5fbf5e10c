import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {useFormat} from '../../hooks/useFormat';
import {ScannedField} from '../records/ScannedField';
import {useScaleLabels} from '../scanning/useScaleLabels';
import {FormTaxRateField} from '../tax/TaxRateField';
import {usePriceNote} from '../tax/usePriceNote';
import type {ProductControl} from './productForm';

interface Props {
  control: ProductControl;
}

export function ProductIdentityFields({control}: Props) {
  const {t} = useTranslation();
  const {barcodeToKeep} = useScaleLabels();
  return (
    <>
      <FormTextField control={control} name="name" label={t('common.name')} />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="code"
          label={t('products.code')}
          placeholder={t('products.generatedCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-[3]"
        />
        <FormTextField
          control={control}
          name="unit"
          label={t('products.unit')}
          autoCapitalize="none"
          selectTextOnFocus
          className="flex-[2]"
        />
      </View>
      <ScannedField
        control={control}
        name="barcode"
        label={t('products.barcode')}
        keep={barcodeToKeep}
      />
    </>
  );
}

export function PriceFields({control}: Props) {
  const {t} = useTranslation();
  const priceNote = usePriceNote();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['retailPrice', 'wholesalePrice', 'costPrice'] as const).map(name => (
        <FormDecimalField
          key={name}
          control={control}
          name={name}
          money={name !== 'costPrice'}
          label={t(`products.${name}`)}
          hint={priceNote(name)}
          placeholder={format.amount('0')}
          className="grow basis-2/5"
        />
      ))}
      <FormTaxRateField control={control} name="taxRateId" className="w-full" />
    </View>
  );
}

export function LimitFields({control}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(['minStock', 'maxStock'] as const).map(name => (
        <FormDecimalField
          key={name}
          control={control}
          name={name}
          optional
          label={t(`products.${name}`)}
          hint={t(`products.${name}Hint`)}
          className="flex-1"
        />
      ))}
    </View>
  );
}

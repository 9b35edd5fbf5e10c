import {MOST_PACKS} from '@stockslip/core/records/schemas';
import {USUAL_UNITS} from '@stockslip/core/records/usualUnits';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {Card} from '../../components/cards/Card';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import type {ProductControl} from '../../parts/products/productForm';
import {ScannedField} from '../../parts/records/ScannedField';
import {useScaleLabels} from '../../parts/scanning/useScaleLabels';
import {usePriceNote} from '../../parts/tax/usePriceNote';
import {UsualUnitField} from './UsualUnitField';

const BLANK_PACK = {
  unit: '',
  factor: '',
  barcode: null,
  retailPrice: null,
  wholesalePrice: null,
};

interface PackProps {
  control: ProductControl;
  index: number;
  onRemove: () => void;
}

function PackCard({control, index, onRemove}: PackProps) {
  const {t} = useTranslation();
  const {barcodeToKeep} = useScaleLabels();
  const priceNote = usePriceNote();
  const unit = useWatch({control, name: 'unit'});
  const title = t('products.pack.title', {number: index + 1});

  return (
    <Card label={title} className="gap-3">
      <View className="-my-2.5 -mr-2.5 flex-row items-center justify-between">
        <Text variant="strong">{title}</Text>
        <IconButton
          label={t('products.pack.remove')}
          icon="trash-outline"
          size={20}
          tone="bad"
          onPress={onRemove}
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name={`packs.${index}.unit`}
          label={t('products.pack.unit')}
          placeholder={t('products.pack.example')}
          autoCapitalize="none"
          className="flex-1"
        />
        <FormDecimalField
          control={control}
          name={`packs.${index}.factor`}
          label={t('products.pack.holds')}
          suffix={unit}
          className="flex-1"
        />
      </View>
      <ScannedField
        control={control}
        name={`packs.${index}.barcode`}
        label={t('products.barcode')}
        keep={barcodeToKeep}
      />
      <View className="flex-row gap-3">
        {(['retailPrice', 'wholesalePrice'] as const).map(price => (
          <FormDecimalField
            key={price}
            control={control}
            name={`packs.${index}.${price}`}
            optional
            money
            label={t(`products.${price}`)}
            hint={priceNote(price)}
            className="flex-1"
          />
        ))}
      </View>
      <Text variant="caption">{t('products.pack.priceHint')}</Text>
    </Card>
  );
}

export function PackFields({control}: {control: ProductControl}) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'packs'});
  return (
    <>
      {fields.length === 0 && (
        <Text variant="caption">{t('products.pack.hint')}</Text>
      )}
      {fields.map(({id}, index) => (
        <PackCard
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {USUAL_UNITS.map(name => (
        <UsualUnitField
          key={name}
          control={control}
          name={name}
          cards={fields}
        />
      ))}
      {fields.length < MOST_PACKS && (
        <Button
          label={t('products.pack.add')}
          icon="add"
          variant="secondary"
          onPress={() => append(BLANK_PACK)}
        />
      )}
    </>
  );
}

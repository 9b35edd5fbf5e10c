import type {Category} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckRow} from '../../components/choices/CheckRow';

export interface Chosen {
  products: boolean;
  categoryIds: string[];
}

interface Props {
  /** How many have no rate. */
  products: number;
  categories: Category[];
  value: Chosen;
  onChange: (chosen: Chosen) => void;
}

/** Ticks which of the records with no rate are to be given one. */
export function UnratedChoices({products, categories, value, onChange}: Props) {
  const {t} = useTranslation();
  const {categoryIds} = value;
  const toggled = (id: string) =>
    categoryIds.includes(id)
      ? categoryIds.filter(other => other !== id)
      : [...categoryIds, id];
  return (
    <View>
      {products > 0 && (
        <CheckRow
          role="checkbox"
          icon="pricetags-outline"
          label={t('tax.apply.products', {count: products})}
          note={t('tax.apply.productsNote')}
          checked={value.products}
          onPress={() => onChange({...value, products: !value.products})}
        />
      )}
      {categories.map(({id, name, kind}) => (
        <CheckRow
          key={id}
          role="checkbox"
          icon="folder-outline"
          label={name}
          note={t(`lists.categories.${kind}`)}
          checked={categoryIds.includes(id)}
          onPress={() => onChange({...value, categoryIds: toggled(id)})}
        />
      ))}
    </View>
  );
}

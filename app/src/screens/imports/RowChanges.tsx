import type {ImportField} from '@stockslip/core/imports/fields';
import type {PreviewRow} from '@stockslip/core/imports/preview';
import {PARTNER_KINDS} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';
import {useTax} from '../../hooks/useTax';

/** A row's name, and each value that it sets. */
export function RowChanges({row: {name, changes}}: {row: PreviewRow}) {
  const {t} = useTranslation();
  const format = useFormat();
  const tax = useTax();

  function shown(field: ImportField, value: string) {
    switch (field) {
      case 'costPrice':
      case 'price':
      case 'retailPrice':
      case 'wholesalePrice':
      case 'creditLimit':
      case 'receivable':
      case 'payable':
      case 'balance':
        return format.price(value);
      case 'stock':
      case 'minStock':
      case 'maxStock':
      case 'points':
        return format.qty(value);
      case 'discount':
        return format.percent(value);
      case 'taxRateId':
        return tax.labelOf(value);
      case 'dated':
      case 'service':
      case 'taxIncluded':
      case 'active':
        return t(value === 'true' ? 'imports.yes' : 'imports.no');
      case 'kind':
        return t(
          `imports.partnerKinds.${PARTNER_KINDS.find(kind => kind === value) ?? 'both'}`,
        );
      default:
        return value;
    }
  }

  return (
    <>
      <Text variant="strong">{name}</Text>
      {changes
        .filter(({from, to}) => from || to !== name)
        .map(({field, place, from, to}, index) => (
          <View key={index} className="flex-row justify-between gap-3">
            <Text variant="caption" className="max-w-[60%]">
              {[t(`imports.fields.${field}`), place]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="caption" tone="ink" className="flex-1 text-right">
              {from
                ? `${shown(field, from)} → ${shown(field, to)}`
                : shown(field, to)}
            </Text>
          </View>
        ))}
    </>
  );
}

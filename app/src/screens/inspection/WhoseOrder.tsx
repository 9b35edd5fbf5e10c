import type {Draft} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';

type Props = Pick<Draft, 'partner' | 'salesperson' | 'warehouse'>;

export function WhoseOrder({partner, salesperson, warehouse}: Props) {
  'use memo';
  const {t} = useTranslation();
  return (
    <View className="-mb-2 px-4 pt-2">
      <Text variant="strong" numberOfLines={1}>
        {partner?.name ?? t('editor.partner.customer.none')}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {t('inspection.soldBy', {name: salesperson.name})}
        {warehouse && ` · ${warehouse.name}`}
      </Text>
    </View>
  );
}

import {lineAmount} from '@stockslip/core/documents/amounts';
import {fixed, isZero, sum} from '@stockslip/core/numbers/decimal';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Chip} from '../../../components/choices/Chip';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {usePartner} from '../../../sync/useRecords';

interface Props {
  reorder: Reorder;
  onOpen: () => void;
}

export function SupplierHeading({reorder, onOpen}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const partner = usePartner(reorder.partnerId).data;
  const name = reorder.partnerId
    ? (partner?.name ?? '')
    : t('reorder.noSupplier');
  const lines = reorder.lines.filter(line => !isZero(line.qty));
  const cost = sum(lines, line => lineAmount({...line, priceFactor: null}));

  return (
    <View className="flex-row items-center gap-3 pt-2">
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="strong">
          {name}
        </Text>
        <Text variant="caption">
          {joinNotes(
            t('picking.products', {count: lines.length}),
            isZero(cost)
              ? null
              : t('reorder.about', {
                  amount: format.money(fixed(cost, 'amount')),
                }),
          )}
        </Text>
      </View>
      {lines.length > 0 && (
        <Chip
          label={t('reorder.open')}
          accessibleName={t('reorder.openFor', {name})}
          trailingIcon="chevron-forward"
          onPress={onOpen}
        />
      )}
    </View>
  );
}

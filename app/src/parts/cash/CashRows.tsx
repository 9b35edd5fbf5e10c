import type {CashRow} from '@stockslip/core/cash/rows';
import {View} from 'react-native';
import {DetailRow} from '../../components/cards/DetailRow';
import {useFormat} from '../../hooks/useFormat';

export function CashRows({rows}: {rows: CashRow[]}) {
  const format = useFormat();
  return rows.map(({label, amount, weight}, at) => (
    <View key={at} className={weight === 'detail' ? 'pl-3' : undefined}>
      <DetailRow
        label={label}
        value={format.money(amount)}
        strong={weight === 'strong'}
      />
    </View>
  ));
}

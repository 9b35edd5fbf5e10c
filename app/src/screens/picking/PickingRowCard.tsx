import {isZero} from '@stockslip/core/numbers/decimal';
import type {PickingRow} from '@stockslip/core/picking/list';
import {rowNotes} from '@stockslip/core/picking/paper';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {joinNotes} from '../../parts/records/joinNotes';
import {useStockText} from '../../parts/stock/useStockText';

export function PickingRowCard({row}: {row: PickingRow}) {
  const {t} = useTranslation();
  const {withUnit} = useStockText();
  const {product, parts, units, orders, missing, besideExpired} = row;
  const voice = {language: useLanguage(), format: useFormat()};
  const notes = rowNotes(row, voice, qty => withUnit(qty, product.unit));
  const inPacks = parts.some(({unit}) => unit !== product.unit);

  return (
    <Card label={product.name} className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text variant="strong">{joinNotes(product.name, product.spec)}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            {product.shelf ? (
              <Badge label={product.shelf} tone="accent" />
            ) : null}
            <Text variant="caption" className="shrink">
              {joinNotes(
                t('picking.orders', {count: orders}),
                inPacks ? withUnit(units, product.unit) : null,
              )}
            </Text>
          </View>
        </View>
        <View className="max-w-[45%]">
          {parts.map(({qty, unit}, at) => (
            <Text key={unit} weight="bold" className="text-right">
              {at > 0 && '+ '}
              {withUnit(qty, unit)}
            </Text>
          ))}
        </View>
      </View>
      {notes.length > 0 && (
        <Text
          variant="caption"
          tone={besideExpired || !isZero(missing) ? 'caution' : 'accent'}
        >
          {notes.join('\n')}
        </Text>
      )}
    </Card>
  );
}

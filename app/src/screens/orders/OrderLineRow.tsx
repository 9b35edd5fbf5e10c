import {dec, isZero} from '@stockslip/core/numbers/decimal';
import type {OrderLine} from '@stockslip/core/orders/order';
import {unitsOrdered} from '@stockslip/core/orders/progress';
import {
  nameWithSpec,
  priceText,
  quantityText,
} from '@stockslip/core/slips/lineBlocks';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/basics/Badge';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {joinNotes} from '../../parts/records/joinNotes';
import {useStockText} from '../../parts/stock/useStockText';
import {useWording} from '../../printing/useWording';

interface Props {
  line: OrderLine;
  /** Some of the order has been delivered or given up, so each line says where it stands. */
  begun: boolean;
}

export function OrderLineRow({line, begun}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const navigation = useAppNavigation();
  const {withUnit} = useStockText();
  const {productId, unit, factor, discount, leftUnits, deliveredUnits} = line;
  const short = unitsOrdered(line).gt(deliveredUnits);

  /** "3 cases", or with a broken pack "3 cases + 5". */
  function inUnit(units: string) {
    if (dec(factor).eq('1')) return withUnit(units, unit);
    const loose = dec(units).mod(factor);
    const packs = withUnit(
      dec(units).minus(loose).div(factor).toString(),
      unit,
    );
    return isZero(loose) ? packs : `${packs} + ${format.qty(loose)}`;
  }

  return (
    <ListRow
      title={nameWithSpec(line)}
      subtitle={joinNotes(
        `${quantityText(line, wording)} × ${priceText(line, wording)}`,
        !isZero(discount) &&
          t('documents.off', {percent: format.percent(discount)}),
      )}
      badge={
        begun && (
          <>
            {!isZero(deliveredUnits) && (
              <Badge
                tone="good"
                label={t('orders.line.delivered', {
                  qty: inUnit(deliveredUnits),
                })}
              />
            )}
            {short &&
              (isZero(leftUnits) ? (
                <Badge tone="muted" label={t('orders.line.givenUp')} />
              ) : (
                <Badge
                  tone="caution"
                  label={t('orders.line.left', {qty: inUnit(leftUnits)})}
                />
              ))}
          </>
        )
      }
      value={format.amount(line.amount)}
      onPress={() => navigation.push('ProductDetail', {id: productId})}
    />
  );
}

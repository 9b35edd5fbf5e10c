import {isZero} from '@stockslip/core/numbers/decimal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {Tap} from '../../../../components/buttons/Tap';
import {useFormat} from '../../../../hooks/useFormat';
import {joinNotes} from '../../../../parts/records/joinNotes';
import {useStockText} from '../../../../parts/stock/useStockText';
import {classes} from '../../../../theme/classes';
import {InspectedNote} from '../../goods/InspectedNote';
import type {LineFacts} from '../../goods/lineFacts';
import {LineRefusal} from '../../goods/LineRefusal';
import {StockNote} from '../../goods/StockNote';
import {usePriceOrigin} from '../../goods/usePriceOrigin';
import {OrderNotes} from '../../orders/OrderNotes';
import {useGrid} from '../typing/gridContext';
import {BatchCells} from './BatchCells';
import {EditCell} from './EditCell';
import {GridRow, type GridColumn} from './GridRow';

export type GoodsColumn =
  | 'product'
  | 'stock'
  | 'qty'
  | 'unit'
  | 'price'
  | 'discount'
  | 'taxRate'
  | 'amount';

interface Props extends LineFacts {
  index: number;
  columns: readonly GridColumn<GoodsColumn>[];
  /** Its tax rate's percent. */
  rate?: string;
  /** A linked return has the rates of its source. */
  rateFixed: boolean;
}

const NOTHING = '–';

export const GoodsRow = memo(function GoodsRow(props: Props) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {packLabel, withUnit} = useStockText();
  const grid = useGrid();
  const {line, columns, cutTo, inlineError, rate = NOTHING} = props;
  const {id: row, name} = line;
  const {origin, special, lastPaid} = usePriceOrigin(line);
  // A list's name and a break need more room than the price's cell has.
  const originApart = Boolean(line.offered || lastPaid);
  const stock = <StockNote {...props} />;
  const stockApart = columns.some(({key}) => key === 'stock');

  const cells = {
    product: (
      <Tap
        aria-label={t('editor.editLine', {name})}
        tabIndex={-1}
        onPress={() => grid.onLine('open', row)}
        className="justify-center rounded-[10px] px-2"
      >
        <Text variant="cell" weight="semibold" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="small" weight="regular" tone="muted" numberOfLines={1}>
          {joinNotes(line.shelf, line.code, line.spec)}
        </Text>
        {originApart && (
          <Text
            variant="small"
            weight="regular"
            tone={special ? 'accent' : 'muted'}
            numberOfLines={4}
          >
            {joinNotes(origin, lastPaid)}
          </Text>
        )}
        {!stockApart && stock}
        <OrderNotes {...props} />
        {cutTo && <InspectedNote line={line} cutTo={cutTo} />}
      </Tap>
    ),
    stock: (
      <View className="px-2">
        <StockNote {...props} headed />
      </View>
    ),
    qty: <EditCell row={row} column="qty" value={format.qty(line.qty)} />,
    unit: <EditCell row={row} column="unit" atLeft value={packLabel(line)} />,
    price: (
      <EditCell
        row={row}
        column="price"
        value={format.price(line.price)}
        tone={isZero(line.price) ? 'caution' : undefined}
        note={
          line.priceFactor
            ? t('editor.priceFor', {
                qty: withUnit(line.priceFactor, line.baseUnit),
              })
            : originApart
              ? undefined
              : origin
        }
      />
    ),
    discount: (
      <EditCell
        row={row}
        column="discount"
        value={isZero(line.discount) ? NOTHING : format.percent(line.discount)}
        tone={isZero(line.discount) ? 'muted' : undefined}
      />
    ),
    taxRate: props.rateFixed ? (
      <Text variant="cell" tone="muted" className="px-2 text-right">
        {rate}
      </Text>
    ) : (
      <EditCell row={row} column="taxRate" value={rate} tone="muted" />
    ),
    amount: (
      <Text
        variant="cell"
        weight="semibold"
        tone={cutTo ? 'muted' : 'ink'}
        className={classes('px-2 text-right', cutTo && 'line-through')}
      >
        {format.amount(props.amount)}
      </Text>
    ),
  };

  return (
    <GridRow
      line={line}
      index={props.index}
      name={name}
      columns={columns}
      cells={cells}
      under={line.dated && <BatchCells line={line} />}
      refusal={
        inlineError && <LineRefusal {...props} inlineError={inlineError} />
      }
    />
  );
});

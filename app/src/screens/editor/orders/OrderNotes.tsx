import {sumByProduct} from '@stockslip/core/documents/byProduct';
import {isZero, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {orderKindOf} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {someNames} from '../../../hooks/someNames';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {useOpenOrders} from '../../../parts/orders/useOrders';
import {useStockText} from '../../../parts/stock/useStockText';
import {
  levelsIn,
  promisedIn,
  qtyIn,
  type StockedProduct,
} from '../../../sync/stockLevels';
import {useProduct} from '../../../sync/useRecords';
import {useEditorTools} from '../editorContext';
import type {LineFacts} from '../goods/lineFacts';

const leftByProduct = ({lines}: Order) =>
  sumByProduct(lines, line => line.leftUnits);

const LeftContext = createContext<ReturnType<typeof leftByProduct> | null>(
  null,
);

/** Tells the lines of a delivery what its order has left. */
export function WithOrderLeft({
  id,
  children,
}: {
  id: string;
  children: ReactNode;
}) {
  const order = useOpenOrders({id}).orders?.[0];
  const left = useMemo(() => (order ? leftByProduct(order) : null), [order]);
  return <LeftContext value={left}>{children}</LeftContext>;
}

interface Props {
  product: StockedProduct;
  warehouseId?: string;
  /** The product's quantity over all the draft's lines, in its own unit. */
  units: string;
}

type Line = Pick<LineFacts, 'line' | 'warehouseId' | 'units'>;

/** What a line should say about orders: that it differs from its own, or takes what is reserved for others. */
export function OrderNotes(props: Line) {
  const {usesOrders} = useSession().company;
  const {type} = useEditorTools();
  return usesOrders && orderKindOf(type) && !props.line.service ? (
    <ProductNotes {...props} />
  ) : null;
}

function ProductNotes({line, ...props}: Line) {
  const product = useProduct(line.productId).data;
  return product && <Notes {...props} product={product} />;
}

function Notes(props: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {packsText} = useStockText();
  const {type} = useEditorTools();
  const {product, warehouseId, units} = props;
  const lefts = useContext(LeftContext);
  const left = lefts && (lefts.get(product.id) ?? ZERO);
  const here = levelsIn(product.stock, warehouseId);
  const reserved = promisedIn(here, 'reserved');

  return (
    <>
      {left && !left.eq(units) && (
        <Text variant="caption" tone={left.lt(units) ? 'caution' : 'muted'}>
          {isZero(left)
            ? t('orders.line.notOnOrder')
            : t('orders.line.leftOnOrder', {
                qty: packsText(product, left.toString()) ?? format.qty(left),
              })}
        </Text>
      )}
      {type === 'sale' &&
        !isZero(reserved) &&
        reserved.plus(units).gt(qtyIn(here)) && <HeldFor {...props} />}
    </>
  );
}

function HeldFor({product, warehouseId, units}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {orderId} = useEditorTools();
  const {orders = []} = useOpenOrders({productId: product.id});
  const leftOn = (order: Order) => leftByProduct(order).get(product.id) ?? ZERO;
  const holders = orders.filter(
    order =>
      order.kind === 'customer' &&
      order.id !== orderId &&
      order.warehouseId === warehouseId &&
      !isZero(leftOn(order)),
  );
  const held = sum(holders, leftOn);
  if (isZero(held) || held.plus(units).lte(qtyIn(product.stock, warehouseId)))
    return null;

  return (
    <Text variant="caption" tone="caution">
      {t('orders.line.held', {
        qty: format.qty(held),
        names: someNames([...new Set(holders.map(one => one.partnerName))]),
      })}
    </Text>
  );
}

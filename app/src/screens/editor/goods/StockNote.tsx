import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {stockOutlook} from '@stockslip/core/drafts/stockOutlook';
import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useStockText} from '../../../parts/stock/useStockText';
import {qtyIn, type StockedProduct} from '../../../sync/stockLevels';
import {useProduct} from '../../../sync/useRecords';
import {useFirstPull} from '../../../sync/useSync';
import {useEditorTools} from '../editorContext';

interface Props {
  type: DocumentType;
  line: GoodsLine;
  warehouseId?: string;
  units: string;
  /** It stands under a heading that says "In stock". */
  headed?: boolean;
}

export function StockNote(props: Props) {
  const {bookQty, service, damaged} = props.line;
  if (service) return <Service type={props.type} />;
  if (damaged) return <Damaged />;
  if (!isCount(props.type)) return <OnHand {...props} />;
  return bookQty && <AgainstBooks bookQty={bookQty} counted={props.units} />;
}

function Service({type}: Pick<Props, 'type'>) {
  const {t} = useTranslation();
  const bought = documentTypes[type].stock === 'buy';
  return (
    <Text variant="caption">
      {t(bought ? 'editor.freight' : 'editor.service')}
    </Text>
  );
}

function Damaged() {
  const {t} = useTranslation();
  return (
    <Text variant="caption" weight="semibold" tone="caution">
      {t('losses.damaged.note')}
    </Text>
  );
}

function OnHand({line, ...props}: Props) {
  return <StockLeft {...props} product={useProduct(line.productId).data} />;
}

interface StockLeftProps extends Omit<Props, 'line' | 'units'> {
  product?: StockedProduct | null;
  /** Left out while the draft has none of the product. */
  units?: string;
}

export function StockLeft({
  type,
  product,
  warehouseId,
  units,
  headed,
}: StockLeftProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {packsText} = useStockText();
  const {inEarlierPlace} = useEditorTools();
  const stockKnown = useFirstPull().done;
  if (product?.service) return <Service type={type} />;
  // An empty line of text keeps the card's height while the stock is read.
  if (!product || !stockKnown) return <Text variant="caption"> </Text>;

  const here = qtyIn(product.stock, warehouseId);
  const everywhere = qtyIn(product.stock);
  const outlook =
    units && !inEarlierPlace
      ? stockOutlook(type, product, units, {here, everywhere})
      : undefined;
  const inPacks = (qty: string) => packsText(product, qty) ?? format.qty(qty);
  const qty = inPacks(outlook?.qty ?? here);
  // A minimum or maximum is of all warehouses, and must not pass for what a van holds.
  const ofAll = outlook?.kind === 'low' || outlook?.kind === 'over';
  if (ofAll && !dec(here).eq(everywhere))
    return (
      <Text variant="caption" tone="muted">
        {headed ? inPacks(here) : t('editor.inStock', {qty: inPacks(here)})}
        {'\n'}
        <Text variant="caption" tone="caution">
          {t(`editor.outlookInAll.${outlook.kind}`, {qty})}
        </Text>
      </Text>
    );

  return (
    <Text variant="caption" tone={outlook ? 'caution' : 'muted'}>
      {headed && !outlook
        ? qty
        : t(outlook ? `editor.outlook.${outlook.kind}` : 'editor.inStock', {
            qty,
          })}
    </Text>
  );
}

function AgainstBooks({bookQty, counted}: {bookQty: string; counted: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const difference = dec(counted).minus(bookQty);
  const off = difference.gt(ZERO) ? 'surplus' : 'shortage';

  return (
    <Text variant="caption" tone={isZero(difference) ? 'muted' : 'caution'}>
      {t(`editor.count.${isZero(difference) ? 'agrees' : off}`, {
        book: format.qty(bookQty),
        qty: format.qty(difference.abs()),
      })}
    </Text>
  );
}

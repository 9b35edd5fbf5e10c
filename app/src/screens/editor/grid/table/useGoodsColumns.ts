import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {isPriced} from '@stockslip/core/drafts/prices';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useTax} from '../../../../hooks/useTax';
import {useEditor} from '../../editorContext';
import type {GoodsColumn} from './GoodsRow';
import type {GridColumn} from './GridRow';

const DIGIT = 9.5;
const PADDING = 18;
/** For 12.5% or 100%. */
const LONG_PERCENT = 72;
const STOCK = 108;
const LEAST_FOR_PRODUCT = 170;

/** Room for a figure with its separators, without the cost of writing out thousands of them. */
const roomFor = (figure: string) =>
  figure.replace(/(\.\d\d\d*?)0+$/, '$1').length * DIGIT + PADDING;

/** The columns for a table of that width. A long figure widens its own, and where room is short the stock goes under the name. */
export function useGoodsColumns(room: number) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const tax = useTax();
  const {type, draft, figures} = useEditor();
  const widest = (least: number, roomOf: (line: GoodsLine) => number) =>
    draft.lines.reduce((most, line) => Math.max(most, roomOf(line)), least);

  const priced = isPriced(type);
  const qty = widest(priced ? 68 : 120, line =>
    roomFor(line.qty.replace(/\.0+$/, '')),
  );
  const price = widest(108, line => roomFor(line.price));
  const off = widest(60, line =>
    /\.\d\d[1-9]|^1/.test(line.discount) ? LONG_PERCENT : 0,
  );
  const rate = widest(60, ({taxRate}) =>
    taxRate ? roomFor(`${taxRate.percent} %`) : 0,
  );
  const amount = Math.max(84, roomFor(figures.total));
  const taxName = (tax.on || figures.taxes.length > 0) && tax.name;

  return useMemo(() => {
    const column = (key: GoodsColumn, title: string, width = 0) => ({
      key,
      title,
      width: width * fontScale,
      atLeft: key === 'product' || key === 'stock' || key === 'unit',
    });
    const counts = isCount(type);
    const figured: GridColumn<GoodsColumn>[] = [
      column('qty', t(counts ? 'editor.fields.counted' : 'desk.grid.qty'), qty),
      column('unit', t('editor.fields.unit'), priced ? 88 : 140),
      priced && column('price', t('editor.fields.price'), price),
      priced && column('discount', t('desk.grid.off'), off),
      priced && taxName && column('taxRate', taxName, rate),
      priced && column('amount', t('editor.fields.amount'), amount),
    ].filter(one => typeof one === 'object');
    const stock = column(
      'stock',
      t(`desk.grid.${counts ? 'books' : 'stock'}`),
      priced ? STOCK : STOCK * 2,
    );
    const left = figured.reduce((rest, {width = 0}) => rest - width, room);
    return [
      column('product', t('editor.fields.product')),
      ...(left - stock.width >= LEAST_FOR_PRODUCT ? [stock] : []),
      ...figured,
    ];
  }, [
    t,
    type,
    priced,
    taxName,
    qty,
    price,
    off,
    rate,
    amount,
    room,
    fontScale,
  ]);
}

import * as field from '@stockslip/core/api/fields';
import {lineAmount} from '@stockslip/core/documents/amounts';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {
  changeLine,
  isCount,
  withFigures,
  withUnit,
} from '@stockslip/core/drafts/lines';
import {isPriced} from '@stockslip/core/drafts/prices';
import {dec, isDecimalText, ONE} from '@stockslip/core/numbers/decimal';
import {findUnit, unitsOf} from '@stockslip/core/records/packs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {ChipChoice} from '../../../components/ChipChoice';
import {DetailRow} from '../../../components/DetailRow';
import {useFormat} from '../../../hooks/useFormat';
import {useProduct} from '../../../sync/useRecords';
import {moneyAsTyped} from '../../records/figures';
import {useEditor} from '../editorContext';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {asTyped, typed} from '../keypad/keys';
import {useKeypadForm} from '../keypad/useKeypadForm';

export interface OpenLine {
  line: GoodsLine;
  first: 'qty' | 'price';
}

interface Props extends OpenLine {
  onRemove: () => void;
  onClose: () => void;
}

const percentOff = z
  .string()
  .transform(text =>
    isDecimalText(text) ? dec(text).div('100').toFixed() : text,
  )
  .pipe(field.discount);

const lineForm = z.object({
  qty: typed(field.positiveQty),
  price: typed(field.price, '0'),
  discount: typed(percentOff, '0'),
});
const countForm = lineForm.extend({qty: typed(field.qty, '0')});

export function LineSheet({line: opened, first, onRemove, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {draft, pricing, edit} = useEditor();
  const {data: product} = useProduct(opened.productId);
  const [line, setLine] = useState(opened);
  const {type} = draft;

  const schema = isCount(type) ? countForm : lineForm;

  const form = useKeypadForm({
    schema,
    defaultValues: {
      qty: asTyped(opened.qty),
      price: moneyAsTyped(opened.price),
      discount: asTyped(dec(opened.discount).times('100')),
    },
    first,
    onSubmit(figures) {
      const changed = withFigures(line, figures);
      edit(current => changeLine(current, line.id, () => changed));
      onClose();
    },
  });

  function chooseUnit(unit: string) {
    const pack = product && findUnit(product, unit);
    if (!product || !pack) return;
    const changed = withUnit(type, opened, {product, pack}, pricing);
    setLine(changed);
    form.set('price', moneyAsTyped(changed.price));
  }

  const entered = schema.safeParse(form.texts).data;
  const units = product ? unitsOf(product) : [];
  const inUse = units.find(
    pack => pack.unit === line.unit && dec(pack.factor).eq(line.factor),
  );
  const qty = form.field(
    'qty',
    t(isCount(type) ? 'editor.fields.counted' : 'editor.fields.qty'),
  );
  const terms = [
    form.field('price', t('editor.fields.price')),
    form.field('discount', t('editor.fields.percentOff')),
  ];

  return (
    <KeypadSheet
      title={line.name}
      form={form}
      onRemove={onRemove}
      onClose={onClose}
    >
      {units.some(pack => pack !== inUse) && (
        <ChipChoice
          label={t('editor.fields.unit')}
          options={units.map(({unit, factor}) => ({
            value: unit,
            label: ONE.eq(factor) ? unit : `${unit} × ${format.qty(factor)}`,
          }))}
          value={inUse?.unit}
          onChange={chooseUnit}
        />
      )}
      <KeypadFields fields={isPriced(type) ? [qty, ...terms] : [qty]} />
      {isPriced(type) && (
        <DetailRow
          strong
          label={t('editor.fields.amount')}
          value={entered ? format.money(lineAmount(entered)) : '–'}
        />
      )}
    </KeypadSheet>
  );
}

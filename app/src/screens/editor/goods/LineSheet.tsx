import {plainPrice} from '@stockslip/core/documents/rates';
import type {DocumentType} from '@stockslip/core/documents/types';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {amountOn} from '@stockslip/core/drafts/figures';
import {
  changeLine,
  isCount,
  withFigures,
  withUnit,
} from '@stockslip/core/drafts/lines';
import {figureRules} from '@stockslip/core/drafts/ownFigures';
import {isPriced} from '@stockslip/core/drafts/prices';
import {unitsFor} from '@stockslip/core/drafts/returns';
import {withChosenRate} from '@stockslip/core/drafts/usualRates';
import {dec} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {DetailRow} from '../../../components/cards/DetailRow';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {useFormat} from '../../../hooks/useFormat';
import {moneyAsTyped} from '../../../parts/records/figures';
import {useStockText} from '../../../parts/stock/useStockText';
import {useProduct} from '../../../sync/useRecords';
import {useEditor} from '../editorContext';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {asTyped, typed} from '../keypad/keys';
import {RateChips} from '../keypad/RateChips';
import {useAmountLabel} from '../keypad/useAmountLabel';
import {useKeypadForm} from '../keypad/useKeypadForm';
import {useLastPrices, useTaxSetup} from '../usePricing';

export interface OpenLine {
  line: GoodsLine;
  first: 'qty' | 'price';
}

interface Props extends OpenLine {
  onRemove: () => void;
  onClose: () => void;
}

const typedPercent = ({discount}: GoodsLine) =>
  asTyped(dec(discount).times('100'));

function formFor(type: DocumentType) {
  const {qty, price, discount} = figureRules(type);
  return z.object({
    qty: typed(qty, isCount(type) ? '0' : ''),
    price: typed(price, '0'),
    discount: typed(discount, '0'),
  });
}

export function LineSheet({line: opened, first, onRemove, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {draft, config, edit} = useEditor();
  const lastPricesOf = useLastPrices([opened.productId]);
  const tax = useTaxSetup();
  const {data: product} = useProduct(opened.productId);
  const stockText = useStockText();
  const [inUnit, setInUnit] = useState(opened);
  const [pricedSingly, setPricedSingly] = useState(false);
  const line = pricedSingly ? {...inUnit, priceFactor: null} : inUnit;
  const {type} = draft;
  const amountLabel = useAmountLabel(line);

  const [schema] = useState(() => formFor(type));

  const form = useKeypadForm({
    schema,
    defaultValues: {
      qty: asTyped(opened.qty),
      price: moneyAsTyped(opened.price),
      discount: typedPercent(opened),
    },
    first,
    onSubmit(submitted) {
      const changed = withFigures(line, submitted);
      edit(current => changeLine(current, line.id, () => changed));
      onClose();
    },
  });

  const units = product ? unitsFor(draft, opened, product) : [];

  const pricing = {
    source: config.priceSource,
    lastPrices: {[line.productId]: lastPricesOf(line.productId) ?? []},
    tax,
  };
  const atRate = (from: GoodsLine, taxRateId: string | null) =>
    taxRateId === (from.taxRate?.id ?? null)
      ? from
      : withChosenRate(draft, from, taxRateId, product, pricing);

  function chooseRate(taxRateId: string | null) {
    const changed = atRate(inUnit, taxRateId);
    // A price that was typed meanwhile stays.
    if (form.texts.price === moneyAsTyped(inUnit.price))
      form.set('price', moneyAsTyped(changed.price));
    setInUnit(changed);
  }

  function chooseUnit(unit: string) {
    const pack = units.find(each => each.unit === unit);
    if (!product || !pack) return;
    const rated = atRate(opened, line.taxRate?.id ?? null);
    const changed = withUnit(draft, rated, {product, pack}, pricing);
    // A discount that was typed meanwhile stays.
    if (form.texts.discount === typedPercent(inUnit))
      form.set('discount', typedPercent(changed));
    setInUnit(changed);
    setPricedSingly(false);
    form.set('price', moneyAsTyped(changed.price));
  }

  function choosePriceUnit(singly: boolean) {
    const price = singly ? plainPrice(inUnit, inUnit.factor) : inUnit.price;
    setPricedSingly(singly);
    form.set('price', moneyAsTyped(price));
  }

  const figures = schema.safeParse(form.texts).data;
  const entered = figures && withFigures(line, figures);
  const amount =
    entered &&
    amountOn(
      changeLine(draft, line.id, () => entered),
      entered,
    );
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
          options={units.map(pack => ({
            value: pack.unit,
            label: stockText.packLabel(pack),
          }))}
          value={inUse?.unit}
          onChange={chooseUnit}
        />
      )}
      <KeypadFields fields={isPriced(type) ? [qty, ...terms] : [qty]} />
      {inUnit.priceFactor && (
        <ChipChoice
          label={t('editor.fields.priceUnit')}
          options={[
            {
              value: 'pack',
              label: t('editor.priceFor', {
                qty: stockText.withUnit(inUnit.priceFactor, line.baseUnit),
              }),
            },
            {
              value: 'single',
              label: t('editor.priceFor', {
                qty: stockText.withUnit('1', line.unit),
              }),
            },
          ]}
          value={pricedSingly ? 'single' : 'pack'}
          onChange={value => choosePriceUnit(value === 'single')}
        />
      )}
      {isPriced(type) && !draft.source && (
        <RateChips value={line.taxRate} onChange={chooseRate} />
      )}
      {isPriced(type) && (
        <DetailRow
          strong
          label={amountLabel}
          value={amount ? format.money(amount) : '–'}
        />
      )}
    </KeypadSheet>
  );
}

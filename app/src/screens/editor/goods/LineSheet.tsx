import type {BatchName} from '@stockslip/core/batches/batch';
import {plainPrice} from '@stockslip/core/documents/rates';
import type {DocumentType} from '@stockslip/core/documents/types';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {amountOn} from '@stockslip/core/drafts/figures';
import {withBatch} from '@stockslip/core/drafts/lineBatches';
import {
  changeLine,
  isCount,
  type LineFigures,
  withUnit,
} from '@stockslip/core/drafts/lines';
import {withChosenOffer} from '@stockslip/core/drafts/offeredPrices';
import {figureRules, withEntered} from '@stockslip/core/drafts/ownFigures';
import {
  isPriced,
  soldOn,
  withSuggestedPrice,
} from '@stockslip/core/drafts/prices';
import {unitsFor} from '@stockslip/core/drafts/returns';
import {withChosenRate} from '@stockslip/core/drafts/usualRates';
import {dec} from '@stockslip/core/numbers/decimal';
import {priceChoices} from '@stockslip/core/prices/priceChoices';
import {offerOn, type Offer} from '@stockslip/core/prices/salePrice';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Text} from '../../../components/basics/Text';
import {DetailRow} from '../../../components/cards/DetailRow';
import {CheckRow} from '../../../components/choices/CheckRow';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {withoutPercentSign} from '../../../components/inputs/decimalText';
import {useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import {usePermissions} from '../../../hooks/usePermissions';
import {moneyAsTyped, percentAsTyped} from '../../../parts/records/figures';
import {useStockText} from '../../../parts/stock/useStockText';
import {useProduct} from '../../../sync/useRecords';
import {BatchChoice} from '../batches/BatchChoice';
import {BatchEntry} from '../batches/BatchEntry';
import {useEditor} from '../editorContext';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {asTyped, typed} from '../keypad/keys';
import {RateChips} from '../keypad/RateChips';
import {useAmountLabel} from '../keypad/useAmountLabel';
import {useKeypadForm} from '../keypad/useKeypadForm';
import {useProductPricing} from '../useProductPricing';
import {LineMargin} from './LineMargin';
import {PriceChoices} from './PriceChoices';
import {useKeepPrice} from './useKeepPrice';

export interface OpenLine {
  line: GoodsLine;
  first: 'qty' | 'price' | 'batch';
}

interface Props extends OpenLine {
  onRemove: () => void;
  onClose: () => void;
}

const typedPercent = ({discount}: GoodsLine) => percentAsTyped(discount);

function formFor(type: DocumentType) {
  const {qty, price, discount} = figureRules(type);
  return z.object({
    qty: typed(qty, isCount(type) ? '0' : ''),
    price: typed(price, '0'),
    discount: typed(discount, '0'),
  });
}

export function LineSheet(props: Props) {
  const [typing, setTyping] = useState(props.first === 'batch');
  return typing ? (
    <BatchEntry lineId={props.line.id} onClose={props.onClose} />
  ) : (
    <FiguresSheet {...props} onTypeBatch={() => setTyping(true)} />
  );
}

function FiguresSheet({
  line: opened,
  first,
  onRemove,
  onClose,
  onTypeBatch,
}: Props & {onTypeBatch: () => void}) {
  const {t} = useTranslation();
  const {canPost} = usePermissions();
  const format = useFormat();
  const {draft, edit} = useEditor();
  const online = useOnline();
  const {productId} = opened;
  const pricing = useProductPricing(draft, [productId])(productId);
  const {data: product} = useProduct(productId);
  const stockText = useStockText();
  const [inUnit, setInUnit] = useState(opened);
  const [pricedSingly, setPricedSingly] = useState(false);
  const [keeps, setKeeps] = useState(false);
  const [batch, setBatch] = useState<Partial<BatchName>>();
  const goesOnToBatch = useRef(false);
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
    first: first === 'price' ? first : 'qty',
    onSubmit(submitted) {
      const changed = inBatch(asEntered(submitted));
      edit(current => changeLine(current, line.id, () => changed));
      if (keeps && online) void keepPrice?.();
      (goesOnToBatch.current ? onTypeBatch : onClose)();
    },
  });

  const inBatch = (one: GoodsLine) => (batch ? withBatch(one, batch) : one);

  async function typeBatch() {
    goesOnToBatch.current = true;
    await form.submit();
    goesOnToBatch.current = false;
  }

  const units = product ? unitsFor(draft, opened, product) : [];

  const leftAlone = {
    price: !form.typedIn.price && form.texts.price === moneyAsTyped(line.price),
    discount:
      !form.typedIn.discount && form.texts.discount === typedPercent(line),
  };
  const asEntered = ({qty, price, discount}: LineFigures): GoodsLine =>
    withEntered(draft, line, {
      qty,
      price: leftAlone.price ? undefined : price,
      discount: leftAlone.discount ? undefined : discount,
    });

  const atRate = (from: GoodsLine, taxRateId: string | null) =>
    !pricing || taxRateId === (from.taxRate?.id ?? null)
      ? from
      : withChosenRate(draft, from, taxRateId, product, pricing);

  function chooseRate(taxRateId: string | null) {
    const changed = atRate(inUnit, taxRateId);
    // A price that was typed meanwhile stays.
    if (leftAlone.price) form.set('price', moneyAsTyped(changed.price));
    if (leftAlone.discount) form.set('discount', typedPercent(changed));
    setInUnit(changed);
  }

  function chooseUnit(unit: string) {
    const pack = units.find(each => each.unit === unit);
    if (!product || !pack || !pricing) return;
    const rated = atRate(opened, line.taxRate?.id ?? null);
    const changed = withUnit(draft, rated, {product, pack}, pricing);
    // A discount that was typed meanwhile stays.
    if (leftAlone.discount) form.set('discount', typedPercent(changed));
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
  const entered = figures && asEntered(figures);
  const amount =
    entered &&
    amountOn(
      changeLine(draft, line.id, () => entered),
      entered,
    );
  const inUse = units.find(
    pack => pack.unit === line.unit && dec(pack.factor).eq(line.factor),
  );
  const goods = product && inUse ? {product, pack: inUse} : undefined;
  // A keeper delivers at the order's prices.
  const setsPrices = isPriced(type) && canPost(type);
  const salePricing = type === 'sale' && setsPrices ? pricing : undefined;
  const keepPrice = useKeepPrice(entered, goods, salePricing);
  const now = entered ?? line;
  const listName = pricing?.priceList?.name;

  function choosePrice(offer: Offer) {
    if (!goods || !pricing) return;
    const isSuggested =
      offer.source === offerOn(pricing, soldOn(draft, now, goods)).source;
    const fresh = {...now, discountedByHand: false};
    const changed = isSuggested
      ? withSuggestedPrice(draft, fresh, goods, pricing)
      : withChosenOffer(now, offer, draft.memberCard, listName);
    setInUnit(changed);
    form.set('price', moneyAsTyped(changed.price));
    form.set('discount', typedPercent(changed));
  }

  const qty = form.field(
    'qty',
    t(isCount(type) ? 'editor.fields.counted' : 'editor.fields.qty'),
  );
  const discount = form.field(
    'discount',
    t('editor.fields.percentOff'),
    leftAlone.discount ? typedPercent(now) : undefined,
  );
  const terms = [
    form.field(
      'price',
      t('editor.fields.price'),
      leftAlone.price ? moneyAsTyped(now.price) : undefined,
    ),
    {
      ...discount,
      onChangeText: (text: string) =>
        discount.onChangeText(withoutPercentSign(text)),
    },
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
      <KeypadFields fields={setsPrices ? [qty, ...terms] : [qty]} />
      {line.dated && (
        <BatchChoice
          line={inBatch(line)}
          product={product}
          onChoose={chosen => setBatch(chosen ?? {})}
          onType={typeBatch}
          onClose={onClose}
        />
      )}
      {goods && salePricing && (
        <PriceChoices
          line={now}
          choices={priceChoices(salePricing, soldOn(draft, now, goods))}
          listName={listName}
          onChoose={choosePrice}
        />
      )}
      {inUnit.priceFactor && setsPrices && (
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
      {setsPrices && !draft.source && (
        <RateChips value={line.taxRate} onChange={chooseRate} />
      )}
      {isPriced(type) && (
        <DetailRow
          strong
          label={amountLabel}
          value={amount ? format.money(amount) : '–'}
        />
      )}
      {type === 'sale' && entered && product && (
        <LineMargin line={entered} product={product} />
      )}
      {keepPrice &&
        (online ? (
          <CheckRow
            role="checkbox"
            label={t('pricing.keep', {name: draft.partner?.name})}
            checked={keeps}
            onPress={() => setKeeps(!keeps)}
          />
        ) : (
          <Text variant="caption">{t('pricing.keepOffline')}</Text>
        ))}
    </KeypadSheet>
  );
}

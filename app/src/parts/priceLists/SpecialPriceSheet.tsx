import * as field from '@stockslip/core/checks/fields';
import {isZero} from '@stockslip/core/numbers/decimal';
import {isBaseList} from '@stockslip/core/prices/priceLists';
import {saleIncludesTax} from '@stockslip/core/prices/salePrice';
import {
  specialPriceKey,
  type PriceHolder,
  type SpecialPrice,
} from '@stockslip/core/prices/specialPrices';
import {
  basePack,
  findUnit,
  packPrice,
  unitsOf,
} from '@stockslip/core/records/packs';
import type {Partner, Product} from '@stockslip/core/records/schemas';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {FormDecimalField, FormSwitch} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';
import {usePartner, useProduct} from '../../sync/useRecords';
import {moneyAsTyped, qtyAsTyped, zeroIfBlank} from '../records/figures';
import {FormSheet} from '../records/FormSheet';
import {joinNotes} from '../records/joinNotes';
import {useStockText} from '../stock/useStockText';
import {usePriceNote} from '../tax/usePriceNote';
import {useNamedLists} from './useNamedLists';
import {useSavePrices} from './useSavePrices';

/** A price to change, or whose and of what a new one is. */
export type EditedPrice = SpecialPrice | (PriceHolder & {productId: string});

const schema = z.object({
  unit: z.string(),
  price: field.price,
  fromQty: zeroIfBlank(field.qty.optional()),
  taxIncluded: z.boolean(),
});
/** Retail and Wholesale hold only breaks, since their plain prices are the product's. */
const breakSchema = schema.extend({fromQty: field.positiveQty});

interface Props {
  edited: EditedPrice;
  onClose: () => void;
}

function PriceForm({
  edited,
  product,
  partner,
  onClose,
}: Props & {product: Product; partner: Partner | null}) {
  const {t} = useTranslation();
  const {company} = useSession();
  const {listOf} = useNamedLists();
  const {packLabel, packsText} = useStockText();
  const {priceSource: source} = useEntryConfig('sale');
  const {save, remove} = useSavePrices();
  const format = useFormat();
  const priceNote = usePriceNote();
  const tax = useTax();

  const stored = 'price' in edited ? edited : undefined;
  const priceList = listOf(edited.priceListId ?? partner?.priceListId);
  const onlyBreaks = isBaseList(edited.priceListId);
  const form = useAppForm({
    schema: onlyBreaks ? breakSchema : schema,
    defaultValues: {
      unit: stored?.unit ?? product.saleUnit ?? product.unit,
      price: stored ? moneyAsTyped(stored.price) || '0' : '',
      fromQty:
        (stored && !isZero(stored.fromQty) && qtyAsTyped(stored.fromQty)) || '',
      taxIncluded:
        stored?.taxIncluded ?? saleIncludesTax({priceList, source}, company),
    },
    async onSubmit(values) {
      const price = {...edited, ...values};
      const moved =
        stored && specialPriceKey(stored) !== specialPriceKey(price);
      await save(edited, moved ? [{...stored, price: null}, price] : [price]);
      onClose();
    },
  });
  const {control} = form;
  const unit = useWatch({control, name: 'unit'});
  const pack = findUnit(product, unit) ?? basePack(product);
  const fromQty = field.qty.safeParse(
    useWatch({control, name: 'fromQty'}),
  ).data;

  const plainPrices = (['retail', 'wholesale'] as const).map(base => {
    const price = packPrice(product, pack, `${base}Price`);
    return (
      !isZero(price) &&
      [
        t(`priceLists.bases.${base}`),
        format.price(price),
        priceNote(`${base}Price`),
      ]
        .join(' ')
        .trim()
    );
  });

  return (
    <FormSheet title={product.name} form={form} onClose={onClose}>
      <Text tone="muted">
        {partner
          ? t('priceLists.agreedWith', {name: partner.name})
          : t('priceLists.onList', {name: priceList?.name})}
      </Text>
      {product.packs.length > 0 && (
        <ChipChoice
          label={t('priceLists.unit')}
          options={unitsOf(product).map(each => ({
            value: each.unit,
            label: packLabel(each),
          }))}
          value={pack.unit}
          onChange={value => form.setValue('unit', value, {shouldDirty: true})}
        />
      )}
      <FormDecimalField
        control={control}
        name="price"
        label={t('priceLists.price')}
        suffix={t('products.perUnit', {unit: pack.unit})}
        hint={joinNotes(...plainPrices)}
        autoFocus={!stored}
      />
      <FormDecimalField
        control={control}
        name="fromQty"
        label={t('priceLists.fromQty')}
        suffix={product.unit}
        hint={
          (fromQty && packsText(product, fromQty)) ||
          t(onlyBreaks ? 'priceLists.breakHint' : 'priceLists.fromQtyHint')
        }
      />
      {tax.on && (
        <FormSwitch
          control={control}
          name="taxIncluded"
          label={t('priceLists.includesTax', {tax: tax.name})}
        />
      )}
      {stored && (
        <Button
          label={t('priceLists.removePrice')}
          icon="trash-outline"
          variant="ghost"
          onPress={() => remove(stored, onClose)}
        />
      )}
    </FormSheet>
  );
}

export function SpecialPriceSheet(props: Props) {
  const product = useProduct(props.edited.productId).data;
  const partner = usePartner(props.edited.partnerId).data;
  if (!product || partner === undefined) return null;
  return <PriceForm {...props} product={product} partner={partner} />;
}

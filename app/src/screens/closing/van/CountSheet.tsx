import * as field from '@stockslip/core/checks/fields';
import {
  dec,
  fits,
  isZero,
  ONE,
  round,
  sum,
} from '@stockslip/core/numbers/decimal';
import {packName, splitQty} from '@stockslip/core/records/packs';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {
  asExpected,
  type Found,
  type SheetProduct,
} from '@stockslip/core/vans/sheet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {DetailRow} from '../../../components/cards/DetailRow';
import {Switch} from '../../../components/choices/Switch';
import {FormDecimalField} from '../../../components/form/fields';
import {useAppForm} from '../../../components/form/useAppForm';
import {Sheet} from '../../../components/overlays/Sheet';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useProductText} from './useProductText';

const inUnits = z.array(field.qty.nullable());
const schema = z.object({
  counted: inUnits,
  stays: inUnits,
  leaves: z.boolean(),
});

interface Props {
  product: SheetProduct;
  found?: Found;
  /** Whether any goods are being taken off the van. */
  unloads: boolean;
  onDone: (found: Found) => void;
  onClose: () => void;
}

/** Counts one product in its packs and loose. */
export function CountSheet({product, found, unloads, onDone, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {words, qtyText, movementsText, difference} =
    useProductText(useLanguage());
  const units = [
    ...product.packs
      .filter(({factor}) => ONE.lt(factor))
      .sort((a, b) => dec(b.factor).cmp(a.factor)),
    {unit: product.unit, factor: '1'},
  ];

  function split(qty?: string) {
    const parts = qty ? splitQty(product, qty) : [];
    return units.map(
      ({unit}) => parts.find(part => part.unit === unit)?.qty ?? null,
    );
  }
  /** Of the figures that can be read so far. */
  const total = (parts: unknown[]) =>
    round(
      sum(
        units.map(({factor}, at) =>
          dec(field.qty.safeParse(parts[at]).data ?? '0').times(factor),
        ),
        qty => qty,
      ),
      'qty',
    );

  const {control, watch, setValue, submit, unsaved} = useAppForm({
    schema: schema.superRefine(({counted, stays, leaves}, context) => {
      const refuse = (name: string, message: string) =>
        context.addIssue({code: 'custom', path: [name, 0], message});
      if (counted.every(qty => qty === null))
        refuse('counted', field.problem('required'));
      if (!fits(total(counted), 'qty'))
        refuse('counted', field.problem('too_large'));
      if (leaves && total(stays).gt(total(counted)))
        refuse('stays', t('cash.moreThanCounted'));
    }),
    defaultValues: {
      counted: split(found?.counted),
      stays: split(found?.stays),
      leaves: !isZero(found?.stays ?? '0'),
    },
    onSubmit: ({counted, stays, leaves}) =>
      onDone({
        counted: total(counted).toFixed(),
        stays: leaves ? total(stays).toFixed() : undefined,
      }),
  });
  const {counted, leaves} = watch();
  const differs =
    counted.some(Boolean) &&
    difference({...product, counted: total(counted).toFixed()});
  const movements = movementsText(product);

  const labels = {counted: words.counted, stays: t('settleVan.stays')};
  const fields = (name: 'counted' | 'stays') => (
    <View className="-m-1.5 flex-row flex-wrap">
      {units.map((pack, at) => (
        <View key={pack.unit} className="min-w-[50%] flex-1 p-1.5">
          <FormDecimalField
            control={control}
            name={`${name}.${at}`}
            optional
            autoFocus={name === 'counted' && at === 0}
            placeholder="0"
            label={`${labels[name]} (${packName(pack, format)})`}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Sheet
      visible
      title={nameWithSpec(product)}
      unsaved={unsaved}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('settleVan.same')}
            onPress={() => {
              setValue('counted', split(asExpected(product).counted));
              return submit();
            }}
          />
          <Button label={t('common.done')} submits onPress={submit} />
        </ButtonRow>
      }
    >
      {movements ? <Text variant="caption">{movements}</Text> : null}
      <DetailRow
        strong
        label={words.expected}
        value={qtyText(product, product.expected)}
      />
      {fields('counted')}
      {differs && (
        <Text variant="strong" tone={differs.tone}>
          {differs.text}
        </Text>
      )}
      {unloads && (
        <Switch
          label={t('settleVan.leave')}
          value={leaves}
          onChange={on => {
            setValue('leaves', on);
            if (on) setValue('stays', counted);
          }}
        />
      )}
      {unloads && leaves && fields('stays')}
    </Sheet>
  );
}

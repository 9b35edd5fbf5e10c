import {stockRoutes, type OpeningStockRow} from '@stockslip/core/api/stock';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Select} from '../../components/choices/Select';
import {useToast} from '../../components/feedback/useToast';
import {FormDecimalField, useField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {Loaded} from '../../components/states/Loaded';
import {FormSheet} from '../../parts/records/FormSheet';
import {
  useListOpeningStockQuery,
  useSetOpeningStockMutation,
} from '../../services/productsApi';
import {useWarehouses} from '../../sync/useLists';
import {usePull} from '../../sync/useSync';

interface Props {
  product: Product;
  onClose: () => void;
}

interface FormProps extends Props {
  openings: OpeningStockRow[];
  warehouses: {value: string; label: string}[];
}

function OpeningStockForm({product, openings, warehouses, onClose}: FormProps) {
  const {t} = useTranslation();
  const pull = usePull();
  const toast = useToast();
  const [save] = useSetOpeningStockMutation();

  function valuesIn(warehouseId: string) {
    const {qty = '0', unitCost = product.costPrice ?? '0'} =
      openings.find(opening => opening.warehouseId === warehouseId) ?? {};
    return {
      warehouseId,
      qty: isZero(qty) ? '' : dec(qty).toFixed(),
      unitCost: dec(unitCost).toFixed(),
    };
  }

  const form = useAppForm({
    schema: stockRoutes.setOpeningStock.body.omit({batches: true}),
    defaultValues: valuesIn(
      openings[0]?.warehouseId ?? warehouses[0]?.value ?? '',
    ),
    explain({code}) {
      if (code === 'insufficient_stock')
        return {qty: t('products.opening.tooFew')};
    },
    async onSubmit(body) {
      await save({params: {id: product.id}, body}).unwrap();
      void pull();
      onClose();
      toast({message: t('products.opening.saved'), tone: 'good'});
    },
  });
  const {control} = form;
  const warehouse = useField({control, name: 'warehouseId'});

  return (
    <FormSheet title={t('products.openingStock')} form={form} onClose={onClose}>
      <Text tone="muted">{t('products.opening.hint')}</Text>
      {warehouses.length > 1 && (
        <Select
          label={t('products.opening.warehouse')}
          options={warehouses}
          value={warehouse.value}
          onChange={id => form.reset(valuesIn(id))}
        />
      )}
      <FormDecimalField
        control={control}
        name="qty"
        label={t('products.opening.qty')}
        suffix={product.unit}
      />
      <FormDecimalField
        control={control}
        name="unitCost"
        label={t('products.opening.unitCost')}
      />
    </FormSheet>
  );
}

export function OpeningStockSheet({product, onClose}: Props) {
  const {t} = useTranslation();
  const all = useWarehouses();
  const query = useListOpeningStockQuery({params: {id: product.id}});
  const openings = query.data?.items;

  if (!openings || all.length === 0)
    return (
      <Sheet visible title={t('products.openingStock')} onClose={onClose}>
        <Loaded query={query}>{() => null}</Loaded>
      </Sheet>
    );
  const warehouses = all
    .filter(
      ({id, active}) =>
        active || openings.some(({warehouseId}) => warehouseId === id),
    )
    .map(({id, name}) => ({value: id, label: name}));
  return (
    <OpeningStockForm
      product={product}
      openings={openings}
      warehouses={warehouses}
      onClose={onClose}
    />
  );
}

import {
  BASE_LISTS,
  newPriceList,
  type PriceList,
} from '@stockslip/core/prices/priceLists';
import {areNamesakes} from '@stockslip/core/records/namesakes';
import {useTranslation} from 'react-i18next';
import {
  FormDecimalField,
  FormSelect,
  FormTextField,
} from '../../components/form/fields';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';
import {percentAsTyped, typedDiscount} from '../../parts/records/figures';
import {FormSheet} from '../../parts/records/FormSheet';
import {useRecordForm} from '../../parts/records/useRecordForm';
import {usePriceListSaver} from './usePriceListSaver';

const schema = newPriceList.extend({discount: typedDiscount});

interface Props {
  /** With none, the sheet creates one. */
  list?: PriceList;
  onSaved?: (list: PriceList) => void;
  onClose: () => void;
}

export function PriceListSheet({list, onSaved, onClose}: Props) {
  const {t} = useTranslation();
  const {all} = useNamedLists();
  const form = useRecordForm({
    id: list?.id,
    schema,
    defaultValues: {
      name: list?.name ?? '',
      base: list?.base ?? 'wholesale',
      discount: percentAsTyped(list?.discount),
    },
    saver: usePriceListSaver(),
    namesakes: fields => all.filter(other => areNamesakes(fields, other)),
    onSaved(saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  const {control} = form;
  return (
    <FormSheet
      title={t(list ? 'priceLists.edit' : 'priceLists.new')}
      form={form}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('priceLists.nameExample')}
      />
      <FormSelect
        control={control}
        name="base"
        label={t('priceLists.base')}
        options={BASE_LISTS.map(value => ({
          value,
          label: t(`priceLists.bases.${value}`),
        }))}
      />
      <FormDecimalField
        control={control}
        name="discount"
        label={t('priceLists.discount')}
        hint={t('priceLists.discountHint')}
        placeholder="0"
        suffix="%"
      />
    </FormSheet>
  );
}

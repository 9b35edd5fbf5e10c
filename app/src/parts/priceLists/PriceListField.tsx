import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSelect, useField, type Binding} from '../../components/form/fields';
import {useHasPriceLists, useNamedLists} from './useNamedLists';

/** Chooses a customer's price list, or none. A company with one price sees nothing. */
export function PriceListField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {t} = useTranslation();
  const {all, listOf, termsOf} = useNamedLists();
  const chosen = listOf(useField(binding).value);
  if (!useHasPriceLists()) return null;
  return (
    <FormSelect
      {...binding}
      label={t('priceLists.one')}
      hint={chosen ? termsOf(chosen) : t('priceLists.noListHint')}
      options={[
        {value: null, label: t('priceLists.noList')},
        ...all
          .filter(list => list.active || list === chosen)
          .map(({id, name}) => ({value: id, label: name})),
      ]}
    />
  );
}

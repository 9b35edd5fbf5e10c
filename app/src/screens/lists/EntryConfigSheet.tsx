import {
  documentTypes,
  hasField,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {
  defaultAmong,
  entryConfig,
  PRICE_SOURCES,
  requirableFields,
} from '@stockslip/core/records/entryConfig';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Section} from '../../components/cards/Section';
import {CheckRow} from '../../components/choices/CheckRow';
import {FormSelect, FormSwitch} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {entryConfigsReceived} from '../../features/entryConfig/entryConfigSlice';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {useSession} from '../../hooks/useSession';
import {FormSheet} from '../../parts/records/FormSheet';
import {useUpdateEntryConfigMutation} from '../../services/listsApi';
import {useAppDispatch} from '../../store/hooks';
import {useLists} from '../../sync/useLists';

const schema = entryConfig.omit({type: true});

interface Props {
  type: DocumentType;
  onClose: () => void;
}

export function EntryConfigSheet({type, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {company} = useSession();
  const [update] = useUpdateEntryConfigMutation();
  const config = useEntryConfig(type);
  const lists = useLists();
  const warehouses = lists.warehouses.filter(({active}) => active);
  const accounts = lists.accounts.filter(({active}) => active);

  const form = useAppForm({
    schema,
    defaultValues: {
      ...config,
      defaultWarehouseId:
        defaultAmong(warehouses, config.defaultWarehouseId)?.id ?? null,
      defaultAccountId:
        defaultAmong(accounts, config.defaultAccountId)?.id ?? null,
    },
    async onSubmit(_, body) {
      const saved = await update({params: {type}, body}).unwrap();
      dispatch(entryConfigsReceived({companyId: company.id, configs: [saved]}));
      onClose();
    },
  });
  const {control} = form;
  const required = useController({control, name: 'requiredFields'}).field;

  const choices = (records: {id: string; name: string}[]) => [
    {value: null, label: t('lists.entry.noDefault')},
    ...records.map(({id, name}) => ({value: id, label: name})),
  ];

  return (
    <FormSheet
      title={t(`common.documentTypes.${type}`)}
      form={form}
      onClose={onClose}
    >
      {hasField(type, 'warehouseId') && (
        <FormSelect
          control={control}
          name="defaultWarehouseId"
          label={t('lists.entry.warehouse')}
          options={choices(warehouses)}
        />
      )}
      {hasField(type, 'accountId') && (
        <FormSelect
          control={control}
          name="defaultAccountId"
          label={t('lists.entry.account')}
          options={choices(accounts)}
        />
      )}
      {documentTypes[type].line === 'priced' && (
        <FormSelect
          control={control}
          name="priceSource"
          label={t('lists.entry.priceSource')}
          hint={
            form.watch('priceSource') === 'last'
              ? t('lists.entry.lastPriceHint')
              : undefined
          }
          options={PRICE_SOURCES.map(value => ({
            value,
            label: t(`lists.entry.prices.${value}`),
          }))}
        />
      )}
      {documentTypes[type].stock && (
        <FormSwitch
          control={control}
          name="allowNegative"
          label={t('lists.entry.allowNegative')}
          note={t('lists.entry.allowNegativeHint')}
        />
      )}
      <Section title={t('lists.entry.required')}>
        <View>
          {requirableFields(type).map(field => {
            const others = required.value.filter(other => other !== field);
            const checked = required.value.includes(field);
            return (
              <CheckRow
                key={field}
                role="checkbox"
                label={t(`lists.entry.fields.${field}`)}
                checked={checked}
                onPress={() =>
                  required.onChange(checked ? others : [...others, field])
                }
              />
            );
          })}
        </View>
      </Section>
    </FormSheet>
  );
}

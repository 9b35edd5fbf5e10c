import {companyChanges} from '@stockslip/core/company/company';
import {isCurrency} from '@stockslip/core/numbers/currencies';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {TextField} from '../../components/inputs/TextField';
import {Screen} from '../../components/screen/Screen';
import {usePages} from '../../hooks/usePages';
import {useSession} from '../../hooks/useSession';
import {SaveButton} from '../../parts/records/SaveButton';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {CurrencyField} from '../../parts/settings/CurrencyField';
import {TimeZoneField} from '../../parts/settings/TimeZoneField';
import {useUpdateCompanyMutation} from '../../services/companyApi';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';

// A stored code that names no currency must not stop the other settings from being saved.
const schema = companyChanges.extend({currency: z.string()});

export function CompanyScreen() {
  const {t} = useTranslation();
  const leaveSaved = useLeaveSaved();
  const {name, currency, timeZone, waiveLimit, backdateDays} =
    useSession().company;
  const [updateCompany] = useUpdateCompanyMutation();
  const documents = usePages(
    useListDocumentsInfiniteQuery({query: {limit: 1}}),
  );
  const currencyOpen = !isCurrency(currency) || documents.items?.length === 0;

  const {control, submit, busy, unsaved} = useAppForm({
    schema,
    defaultValues: {name, currency, timeZone, waiveLimit, backdateDays},
    async onSubmit(_, body) {
      await updateCompany({body}).unwrap();
      leaveSaved();
    },
  });

  return (
    <Screen
      title={t('settings.company.title')}
      unsaved={unsaved}
      footer={<SaveButton form={{busy, submit}} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.company.name')}
        hint={t('settings.company.nameHint')}
        autoCapitalize="words"
      />
      <TimeZoneField control={control} name="timeZone" />
      <FormDecimalField
        control={control}
        name="waiveLimit"
        money
        label={t('settings.company.waiveLimit')}
        hint={t('settings.company.waiveLimitHint')}
        suffix={currency}
      />
      <FormDecimalField
        control={control}
        name="backdateDays"
        whole
        numeric
        label={t('settings.company.backdateDays')}
        hint={t('settings.company.backdateDaysHint')}
      />
      {currencyOpen ? (
        <CurrencyField control={control} name="currency" />
      ) : (
        <TextField
          label={t('settings.company.currency')}
          hint={t('settings.company.currencyFixed')}
          value={currency}
          editable={false}
        />
      )}
    </Screen>
  );
}

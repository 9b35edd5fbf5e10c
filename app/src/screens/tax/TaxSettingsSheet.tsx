import {taxSettings} from '@stockslip/core/company/company';
import {useTranslation} from 'react-i18next';
import {useAppForm} from '../../components/form/useAppForm';
import {useSession} from '../../hooks/useSession';
import {FormSheet} from '../../parts/records/FormSheet';
import {FormTaxRateField} from '../../parts/tax/TaxRateField';
import {useUpdateCompanyMutation} from '../../services/companyApi';
import {IncludesTaxSwitch, PRICE_SETTINGS, TaxNameField} from './TaxFields';

export function TaxSettingsSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useAppForm({
    schema: taxSettings,
    defaultValues: taxSettings.parse(useSession().company),
    onSubmit: (_, body) => updateCompany({body}).unwrap().then(onClose),
  });
  const {control} = form;
  return (
    <FormSheet title={t('tax.settings.title')} form={form} onClose={onClose}>
      <TaxNameField control={control} name="taxName" />
      {PRICE_SETTINGS.map(name => (
        <IncludesTaxSwitch key={name} control={control} name={name} />
      ))}
      <FormTaxRateField
        control={control}
        name="defaultTaxRateId"
        label={t('tax.fields.defaultRate')}
      />
    </FormSheet>
  );
}

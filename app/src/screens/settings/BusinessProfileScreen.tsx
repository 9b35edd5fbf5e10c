import {businessProfile, paperOf} from '@stockslip/core/company/company';
import {PAPER_SIZES} from '@stockslip/core/printouts/printout';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/cards/Section';
import {FormSelect, FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {useSession} from '../../hooks/useSession';
import {SaveButton} from '../../parts/records/SaveButton';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {useUpdateCompanyMutation} from '../../services/companyApi';
import {LogoCard} from './LogoCard';

export function BusinessProfileScreen() {
  const {t} = useTranslation();
  const leaveSaved = useLeaveSaved();
  const {company} = useSession();
  const [updateCompany] = useUpdateCompanyMutation();

  const {control, submit, busy, unsaved} = useAppForm({
    schema: businessProfile,
    defaultValues: {
      name: company.name,
      taxNumber: company.taxNumber ?? '',
      address: company.address ?? '',
      phone: company.phone ?? '',
      email: company.email ?? '',
      paymentDetails: company.paymentDetails ?? '',
      paperSize: paperOf(company),
    },
    async onSubmit(_, body) {
      await updateCompany({body}).unwrap();
      leaveSaved();
    },
  });

  return (
    <Screen
      title={t('invoices.profile.title')}
      unsaved={unsaved}
      span="page"
      footer={<SaveButton form={{busy, submit}} />}
    >
      <Columns>
        <>
          <Section title={t('invoices.profile.identity')} />
          <LogoCard />
          <FormTextField
            control={control}
            name="name"
            label={t('settings.company.name')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="taxNumber"
            optional
            label={t('tax.number')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
        <>
          <Section title={t('invoices.profile.contact')} />
          <FormTextField
            control={control}
            name="address"
            optional
            multiline
            label={t('partners.address')}
            hint={t('invoices.profile.keptHint')}
          />
          <FormTextField
            control={control}
            name="phone"
            optional
            label={t('partners.phone')}
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name="email"
            optional
            label={t('partners.email')}
            hint={t('invoices.profile.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Section title={t('invoices.profile.page')} />
          <FormTextField
            control={control}
            name="paymentDetails"
            optional
            multiline
            label={t('invoices.profile.howToPay')}
            hint={t('invoices.profile.howToPayHint')}
          />
          <FormSelect
            control={control}
            name="paperSize"
            label={t('invoices.profile.paper')}
            options={PAPER_SIZES.map(value => ({
              value,
              label: t(`invoices.profile.papers.${value}`),
            }))}
          />
        </>
      </Columns>
    </Screen>
  );
}

import type {PartnerKind} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {
  FormDecimalField,
  FormTextField,
  useField,
} from '../../components/form/fields';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {PriceListField} from '../priceLists/PriceListField';
import {OpeningFigures} from '../records/OpeningFigures';
import {FormTaxRateField} from '../tax/TaxRateField';
import {OpeningDateField} from './OpeningDateField';
import type {PartnerControl, ShowsTerm} from './usePartnerForm';

interface Props {
  control: PartnerControl;
}

/** `kinds` are those that this user may choose between. */
export function PartnerIdentityFields({
  control,
  kinds,
}: Props & {kinds: PartnerKind[]}) {
  const {t} = useTranslation();
  const kind = useField({control, name: 'kind'});
  return (
    <>
      {kinds.length > 1 && (
        <ChipChoice
          label={t('partners.kind')}
          options={kinds.map(value => ({
            value,
            label: t(`partners.kindChoice.${value}`),
          }))}
          value={kinds.find(value => value === kind.value)}
          onChange={kind.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        optional
        label={t('partners.phone')}
        inputMode="tel"
      />
    </>
  );
}

export function AddressFields({control}: Props) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="contact"
        optional
        label={t('partners.contact')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="address"
        optional
        label={t('partners.address')}
        multiline
      />
    </>
  );
}

/** What an invoice needs. A company without tax is shown only those that hold something or are asked for. */
export function InvoiceFields({
  control,
  partner,
}: Props & {partner: Partial<Partner>}) {
  const {t} = useTranslation();
  const {on} = useTax();
  const [wantsEmail, setWantsEmail] = useState(Boolean(partner.email));
  const {can} = usePermissions();
  return (
    <>
      {on || wantsEmail ? (
        <FormTextField
          control={control}
          name="email"
          optional
          label={t('partners.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <Button
          label={t('partners.addEmail')}
          icon="mail-outline"
          variant="ghost"
          onPress={() => setWantsEmail(true)}
        />
      )}
      {on || partner.taxNumber ? (
        <FormTextField
          control={control}
          name="taxNumber"
          optional
          label={t('tax.number')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : null}
      {can('setTerms') && (
        <FormTaxRateField
          control={control}
          name="taxRateId"
          noneLabel={t('tax.productsOwn')}
          hint={t('tax.partnerRateHint')}
        />
      )}
    </>
  );
}

export function TermsFields({control, shows}: Props & {shows: ShowsTerm}) {
  const {t} = useTranslation();
  const kind = useWatch({control, name: 'kind'});

  return (
    <>
      {shows('priceListId', kind) && (
        <PriceListField control={control} name="priceListId" />
      )}
      <Section title={t('partners.terms')}>
        <FormDecimalField
          control={control}
          name="creditDays"
          optional
          whole
          numeric
          label={t('partners.creditDays')}
          hint={t('partners.creditDaysHint')}
        />
        {shows('creditLimit', kind) && (
          <FormDecimalField
            control={control}
            name="creditLimit"
            money
            optional
            label={t('partners.creditLimit')}
            hint={t('partners.creditLimitHint')}
          />
        )}
      </Section>
      <Section title={t('partners.openings')}>
        <OpeningFigures hint={t('partners.openingsHint')}>
          {shows('openingReceivable', kind) && (
            <FormDecimalField
              control={control}
              name="openingReceivable"
              money
              signed
              label={t('partners.openingReceivable')}
            />
          )}
          {shows('openingPayable', kind) && (
            <FormDecimalField
              control={control}
              name="openingPayable"
              money
              signed
              label={t('partners.openingPayable')}
            />
          )}
        </OpeningFigures>
        <OpeningDateField control={control} />
      </Section>
    </>
  );
}

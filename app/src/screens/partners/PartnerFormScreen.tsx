import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {
  AddressFields,
  InvoiceFields,
  PartnerIdentityFields,
  TermsFields,
} from '../../parts/partners/PartnerFields';
import {usePartnerForm} from '../../parts/partners/usePartnerForm';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {SaveButton} from '../../parts/records/SaveButton';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {usePartner} from '../../sync/useRecords';

function PartnerEditor({partner}: {partner: Partial<Partner>}) {
  const {t} = useTranslation();
  const {can} = usePermissions();
  const form = usePartnerForm(partner, useLeaveSaved());
  const {control, kinds} = form;
  const onlyKind = kinds.length === 1 && kinds[0];

  return (
    <Screen
      title={t(
        partner.id ? 'partners.edit' : `partners.new.${onlyKind || 'both'}`,
      )}
      unsaved={form.unsaved}
      span={can('setTerms') ? 'page' : 'column'}
      footer={<SaveButton form={form} />}
    >
      <Columns>
        <>
          <PartnerIdentityFields control={control} kinds={kinds} />
          <AddressFields control={control} />
          <InvoiceFields control={control} partner={partner} />
        </>
        {can('setTerms') && (
          <TermsFields control={control} shows={form.shows} />
        )}
      </Columns>
    </Screen>
  );
}

export function PartnerFormScreen({route}: ScreenProps<'PartnerForm'>) {
  const {t} = useTranslation();
  const {id, kind} = route.params ?? {};
  const query = usePartner(id);

  return id ? (
    <RecordScreen title={t('partners.edit')} query={query}>
      {partner => <PartnerEditor partner={partner} />}
    </RecordScreen>
  ) : (
    <PartnerEditor partner={{kind}} />
  );
}

import type {TradeKind} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../records/FormSheet';
import {PartnerIdentityFields} from './PartnerFields';
import {usePartnerForm} from './usePartnerForm';

interface Props {
  name: string;
  /** The kind that the document needs. An expense needs none, so its payee starts as a supplier and the user may choose. */
  kind?: TradeKind;
  onCreated: (partner: Partner) => void;
  onClose: () => void;
}

/** Creates a partner without leaving the document that needs one. */
export function QuickPartnerSheet({name, kind, onCreated, onClose}: Props) {
  const {t} = useTranslation();
  const form = usePartnerForm({name, kind: kind ?? 'supplier'}, onCreated);
  return (
    <FormSheet
      title={t(`partners.new.${kind ?? 'both'}`)}
      form={form}
      onClose={onClose}
    >
      <PartnerIdentityFields
        control={form.control}
        kinds={kind ? [kind] : form.kinds}
      />
    </FormSheet>
  );
}

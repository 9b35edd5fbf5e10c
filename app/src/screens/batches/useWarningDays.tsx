import {companyChanges} from '@stockslip/core/company/company';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {FormDecimalField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {FormSheet} from '../../parts/records/FormSheet';
import {useUpdateCompanyMutation} from '../../services/companyApi';

const schema = companyChanges.pick({expiryDays: true}).required();

function DaysSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useAppForm({
    schema,
    defaultValues: {expiryDays: useSession().company.expiryDays},
    async onSubmit(body) {
      await updateCompany({body}).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet title={t('batches.warnAhead')} form={form} onClose={onClose}>
      <FormDecimalField
        control={form.control}
        name="expiryDays"
        label={t('batches.warnDays')}
        numeric
        whole
        autoFocus
      />
    </FormSheet>
  );
}

/** The owner's way to say how many days ahead a batch is warned of. */
export function useWarningDays() {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const change = {
    label: t('batches.warnAhead'),
    icon: 'notifications-outline',
    onPress: () => setOpen(true),
  } satisfies Action;
  return {
    change: usePermissions().can('manageCompany') ? change : undefined,
    sheet: open && <DaysSheet onClose={() => setOpen(false)} />,
  };
}

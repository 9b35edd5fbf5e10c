import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useField} from '../../components/form/fields';
import {DateField} from '../../components/inputs/DateField';
import {useToday} from '../../hooks/useToday';
import type {PartnerControl} from './usePartnerForm';

/** Asked only once there is an opening debt. */
export function OpeningDateField({control}: {control: PartnerControl}) {
  const {t} = useTranslation();
  const today = useToday();
  const {value, error, onChange} = useField({control, name: 'openingDate'});
  const debts = useWatch({
    control,
    name: ['openingReceivable', 'openingPayable'],
  });
  if (!value && !debts.some(debt => Number(debt) > 0)) return null;
  return (
    <DateField
      label={t('partners.openingDate')}
      hint={t('bills.openingDateHint')}
      placeholder={t('bills.dayEntered')}
      max={today}
      value={value ? String(value) : null}
      error={error}
      onChange={onChange}
    />
  );
}

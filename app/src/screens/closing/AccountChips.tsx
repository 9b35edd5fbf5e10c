import type {Account} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../components/choices/ChipChoice';

interface Props {
  accounts: Account[];
  value: string;
  onChange: (id: string) => void;
}

/** Tills come first, since a bank account is seldom counted. */
export function AccountChips({accounts, value, onChange}: Props) {
  const {t} = useTranslation();
  if (accounts.length < 2) return null;
  const tillsFirst = [...accounts].sort(
    (a, b) => Number(Boolean(b.cash)) - Number(Boolean(a.cash)),
  );
  return (
    <ChipChoice
      label={t('cash.account')}
      options={tillsFirst.map(({id, name}) => ({value: id, label: name}))}
      value={value}
      onChange={id => id !== value && onChange(id)}
    />
  );
}

import type {Draft} from '@stockslip/core/drafts/draft';
import {outgoings} from '@stockslip/core/drafts/figures';
import {dec} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useAccounts} from '../../../sync/useLists';
import {Fact} from '../Fact';

/** Names each account that posting would take below zero, for those who may see balances. */
export function Overdrafts({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const format = useFormat();
  const taken = outgoings(draft);

  return useAccounts().map(({id, name, balance}) => {
    const amount = taken.get(id);
    if (!amount || !balance || amount.lte(balance)) return null;
    return (
      <Fact
        key={id}
        icon="warning-outline"
        tone="caution"
        text={t('editor.overdrawn', {
          name,
          balance: format.money(dec(balance).minus(amount)),
        })}
      />
    );
  });
}

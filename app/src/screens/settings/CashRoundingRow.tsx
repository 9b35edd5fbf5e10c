import {hasNoCents} from '@stockslip/core/numbers/currencies';
import {ONE} from '@stockslip/core/numbers/decimal';
import {
  CASH_STEPS,
  cashStepOf,
  EVERY_CENT,
} from '@stockslip/core/payments/cash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useUpdateCompanyMutation} from '../../services/companyApi';

export function CashRoundingRow() {
  const {t} = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const {company} = useSession();
  const [updateCompany] = useUpdateCompanyMutation();
  const [choosing, setChoosing] = useState(false);
  const chosen = cashStepOf(company);
  const steps = CASH_STEPS.filter(
    step =>
      !hasNoCents(company.currency) || step === EVERY_CENT || ONE.lte(step),
  );
  const labelOf = (step: string) =>
    step === EVERY_CENT
      ? t('checkout.step.off')
      : t('checkout.step.nearest', {step: format.money(step)});

  return (
    <>
      <SettingsRow
        icon="cash-outline"
        label={t('checkout.step.title')}
        choice={labelOf(chosen)}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('checkout.step.title')}
        options={steps.map(value => ({value, label: labelOf(value)}))}
        value={chosen}
        onChange={cashStep =>
          attempt(() => updateCompany({body: {cashStep}}).unwrap())
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

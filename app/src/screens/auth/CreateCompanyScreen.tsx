import {newCompany} from '@stockslip/core/company/company';
import {isCurrency} from '@stockslip/core/numbers/currencies';
import {use, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCurrencies, getTimeZone} from 'react-native-localize';
import {v4 as uuid, v5 as uuidOf} from 'uuid';
import {Button} from '../../components/buttons/Button';
import {FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {createCompany, signOut} from '../../features/session/sessionActions';
import {useLanguage} from '../../hooks/useLanguage';
import {SessionContext} from '../../hooks/useSession';
import {CurrencyField} from '../../parts/settings/CurrencyField';
import {TimeZoneField} from '../../parts/settings/TimeZoneField';
import {useAppDispatch} from '../../store/hooks';
import {AuthFrame} from './AuthFrame';

export function CreateCompanyScreen({onBack}: {onBack?: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const session = use(SessionContext);
  const [formId] = useState(() => uuid());

  const {control, submit, busy} = useAppForm({
    schema: newCompany,
    defaultValues: {
      name: '',
      ownerName: session?.staff.name ?? '',
      currency: getCurrencies().find(isCurrency) ?? '',
      timeZone: getTimeZone(),
    },
    // The same answers get the same id, so trying again after a lost reply makes one company.
    onSubmit: company =>
      dispatch(
        createCompany({
          ...company,
          language,
          id: uuidOf(JSON.stringify(company), formId),
        }),
      ),
  });

  return (
    <AuthFrame
      title={t('auth.company.title')}
      message={t('auth.company.message')}
      onBack={onBack}
      footer={
        <Button
          submits
          label={t('auth.company.create')}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.company.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('auth.company.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <CurrencyField control={control} name="currency" />
      <TimeZoneField control={control} name="timeZone" />
      {!onBack && (
        <Button
          label={t('auth.company.haveInvite')}
          variant="ghost"
          onPress={() => dispatch(signOut())}
        />
      )}
    </AuthFrame>
  );
}

import type {Me} from '@stockslip/core/api/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {signOut, switchCompany} from '../../features/session/sessionActions';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch} from '../../store/hooks';
import {AuthFrame} from './AuthFrame';
import {CreateCompanyScreen} from './CreateCompanyScreen';

function reasonOf({companies, removedFrom, mayCreateCompany}: Me) {
  if (companies.length > 0) return 'choose';
  if (removedFrom.length > 0) return 'removed';
  return mayCreateCompany ? 'newcomer' : 'closed';
}

/** Says why someone who has signed in is in no company, and what they can do. */
export function NoCompanyScreen({me}: {me: Me}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [creating, setCreating] = useState(false);
  const reason = reasonOf(me);

  if (reason === 'newcomer') return <CreateCompanyScreen />;
  if (creating)
    return <CreateCompanyScreen onBack={() => setCreating(false)} />;

  return (
    <AuthFrame
      title={t(`auth.noCompany.${reason}.title`)}
      message={t(`auth.noCompany.${reason}.message`, {
        names: me.removedFrom.join(', '),
      })}
      footer={
        <Button
          label={t('auth.noCompany.back')}
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <SettingsGroup>
        {me.companies.map(({id, name}) => (
          <SettingsRow
            key={id}
            icon="business-outline"
            label={name}
            onPress={() => attempt(() => dispatch(switchCompany(id)))}
          />
        ))}
        {me.mayCreateCompany && (
          <SettingsRow
            icon="add-circle-outline"
            label={t('auth.company.another')}
            value={t('auth.company.anotherNote')}
            onPress={() => setCreating(true)}
          />
        )}
      </SettingsGroup>
    </AuthFrame>
  );
}

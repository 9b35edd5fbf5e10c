import {onlyReads} from '@stockslip/core/roles/roles';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {Switch} from '../../components/choices/Switch';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {
  postingByItselfChosen,
  themeChosen,
  THEMES,
} from '../../features/preferences/preferencesSlice';
import {selectServerAddress} from '../../features/session/selectors';
import {switchCompany} from '../../features/session/sessionActions';
import {useAttempt} from '../../hooks/useAttempt';
import {useLanguage} from '../../hooks/useLanguage';
import {useRolesText} from '../../hooks/useRolesText';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PlainHttpNotice} from '../../parts/browser/PlainHttpNotice';
import {
  LANGUAGE_NAMES,
  LanguageSheet,
} from '../../parts/settings/LanguageSheet';
import {useSignOut} from '../../parts/settings/useSignOut';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {CompanyRows} from './CompanyRows';
import {DataRows} from './DataRows';
import {OptionalFeatures} from './OptionalFeatures';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {staff, company, companies, address, mayCreateCompany} = useSession();
  const {theme, postsByItself} = useAppSelector(state => state.preferences);
  const server = useAppSelector(selectServerAddress);
  const language = useLanguage();
  const rolesText = useRolesText();
  const attempt = useAttempt();
  const addAddress = () => navigation.navigate('AddAddress');
  const signOut = useSignOut(addAddress);
  const [choosing, setChoosing] = useState<'language' | 'theme' | 'company'>();
  const close = () => setChoosing(undefined);

  const manages = staff.roles.includes('owner');

  return (
    <Screen title={t('common.places.Settings')} span="page">
      <Columns>
        <>
          <CompanyRows />
          <SettingsGroup title={t('settings.groups.phone')}>
            <SettingsRow
              icon="print-outline"
              label={t('settings.printer')}
              onPress={() => navigation.navigate('PrinterSettings')}
            />
            <SettingsRow
              icon="language-outline"
              label={t('settings.language')}
              choice={LANGUAGE_NAMES[language]}
              onPress={() => setChoosing('language')}
            />
            <SettingsRow
              icon="contrast-outline"
              label={t('settings.theme')}
              choice={t(`settings.themes.${theme}`)}
              onPress={() => setChoosing('theme')}
            />
            {!onlyReads(staff.roles) && (
              <Switch
                label={t('waiting.byItself')}
                note={t('waiting.byItselfNote')}
                value={postsByItself}
                onChange={on => dispatch(postingByItselfChosen(on))}
                className="px-3.5 py-2.5"
              />
            )}
          </SettingsGroup>
        </>
        <>
          <DataRows />
          <OptionalFeatures />
          <SettingsGroup title={t('settings.groups.you')}>
            {address === null && (
              <SettingsRow
                icon="mail-outline"
                label={t('auth.addAddress.title')}
                value={t('auth.addAddress.note')}
                onPress={addAddress}
              />
            )}
            {companies.length > 1 && (
              <SettingsRow
                icon="swap-horizontal-outline"
                label={t('settings.switchCompany')}
                choice={company.name}
                onPress={() => setChoosing('company')}
              />
            )}
            {companies.length > 0 && (
              <SettingsRow
                icon="ticket-outline"
                label={t('auth.join.title')}
                onPress={() => navigation.navigate('JoinCompany')}
              />
            )}
            {mayCreateCompany && manages && (
              <SettingsRow
                icon="add-circle-outline"
                label={t('auth.company.another')}
                onPress={() => navigation.navigate('NewCompany')}
              />
            )}
            <SettingsRow
              icon="log-out-outline"
              label={t('auth.signOut.action')}
              value={`${staff.name} · ${rolesText(staff.roles)}`}
              destructive
              onPress={signOut}
            />
          </SettingsGroup>
          <PlainHttpNotice />
          <Text variant="caption" selectable className="mt-2 text-center">
            {address && `${address}\n`}
            {t('settings.server', {server})}
          </Text>
        </>
      </Columns>

      <LanguageSheet visible={choosing === 'language'} onClose={close} />
      <ChoiceSheet
        visible={choosing === 'theme'}
        title={t('settings.theme')}
        value={theme}
        options={THEMES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        onChange={chosen => dispatch(themeChosen(chosen))}
        onClose={close}
      />
      <ChoiceSheet
        visible={choosing === 'company'}
        title={t('settings.switchCompany')}
        value={company.id}
        options={companies.map(({id, name}) => ({value: id, label: name}))}
        onChange={id =>
          id !== company.id && attempt(() => dispatch(switchCompany(id)))
        }
        onClose={close}
      />
    </Screen>
  );
}

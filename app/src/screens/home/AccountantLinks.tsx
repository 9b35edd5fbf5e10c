import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {useAppNavigation} from '../../navigation/types';
/** An accountant posts nothing, so Home leads to what they came to read. */
export function AccountantLinks() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <SettingsGroup title={t('settings.groups.books')}>
      <SettingsRow
        icon="cloud-download-outline"
        label={t('settings.export')}
        value={t('settings.exportNote')}
        onPress={() => navigate('Export')}
      />
      <SettingsRow
        icon="time-outline"
        label={t('common.places.Activity')}
        onPress={() => navigate('Activity')}
      />
    </SettingsGroup>
  );
}

import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {useAppNavigation} from '../../navigation/types';
import {useReportNames} from '../../parts/reports/useReportNames';
const REPORTS = [
  ['profit-and-loss', 'calculator-outline'],
  ['tax', 'receipt-outline'],
] as const;

/** An accountant posts nothing, so Home leads to what they came to read. */
export function AccountantLinks() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {offered, titleOf} = useReportNames();
  return (
    <SettingsGroup title={t('settings.groups.books')}>
      {REPORTS.filter(([name]) => offered.includes(name)).map(
        ([name, icon]) => (
          <SettingsRow
            key={name}
            icon={icon}
            label={titleOf(name)}
            onPress={() => navigate('Report', {name})}
          />
        ),
      )}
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

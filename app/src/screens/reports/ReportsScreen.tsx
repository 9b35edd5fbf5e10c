import {
  REPORT_GROUPS,
  reports,
  type ReportName,
} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useReportNames} from '../../parts/reports/useReportNames';
import {useColors} from '../../theme/useColors';
import {reportIcons} from './reportIcons';
import {useDayEndSlip} from './slips/useDayEndSlip';

export function ReportsScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation();
  const colors = useColors();
  const today = useToday();
  const dayEnd = useDayEndSlip();
  const {offered, titleOf} = useReportNames();

  const entry = (name: ReportName) => (
    <ListRow
      key={name}
      bare
      chevron
      icon={reportIcons[name]}
      title={titleOf(name)}
      subtitle={t(`reports.about.${name}`)}
      onPress={() => navigation.navigate('Report', {name})}
    />
  );

  return (
    <Screen title={t('common.places.Reports')}>
      {offered.includes('dashboard') && (
        <SettingsGroup>
          {entry('dashboard')}
          <ListRow
            bare
            chevron={!dayEnd.busy}
            icon="print-outline"
            title={t('reports.dayEnd.title')}
            subtitle={t('reports.dayEnd.about')}
            trailing={
              dayEnd.busy && (
                <ActivityIndicator aria-hidden color={colors.accent} />
              )
            }
            onPress={() => dayEnd.open(today)}
          />
        </SettingsGroup>
      )}
      {REPORT_GROUPS.map(group => (
        <SettingsGroup key={group} title={t(`reports.groups.${group}`)}>
          {offered.filter(name => reports[name].group === group).map(entry)}
        </SettingsGroup>
      ))}
    </Screen>
  );
}

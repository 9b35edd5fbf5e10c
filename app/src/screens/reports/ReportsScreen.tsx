import {
  REPORT_GROUPS,
  reports,
  type ReportName,
} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ListRow} from '../../components/lists/ListRow';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {usePermissions} from '../../hooks/usePermissions';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useDayEndSlip} from '../../parts/reports/useDayEndSlip';
import {useReportNames} from '../../parts/reports/useReportNames';
import {useColors} from '../../theme/useColors';
import {reportIcons} from './reportIcons';

type ReportGroup = (typeof REPORT_GROUPS)[number];

/** A wide window's first column takes whole groups until it has this much of the reports. */
const FIRST_SHARE = 0.4;

export function ReportsScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation();
  const colors = useColors();
  const today = useToday();
  const dayEnd = useDayEndSlip();
  const {canPost} = usePermissions();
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

  const namesIn = (...groups: ReportGroup[]) =>
    offered.filter(name => groups.some(group => group === reports[name].group));
  const section = (group: ReportGroup) => (
    <SettingsGroup key={group} title={t(`reports.groups.${group}`)}>
      {namesIn(group).map(entry)}
    </SettingsGroup>
  );
  const second = REPORT_GROUPS.findIndex(
    (_, index) =>
      namesIn(...REPORT_GROUPS.slice(0, index)).length >=
      namesIn(...REPORT_GROUPS).length * FIRST_SHARE,
  );

  return (
    <Screen title={t('common.places.Reports')} span="page">
      <Columns>
        <>
          {offered.includes('dashboard') && (
            <SettingsGroup>
              {entry('dashboard')}
              {canPost('cash_count') && (
                <ListRow
                  bare
                  chevron
                  icon="wallet-outline"
                  title={t('cash.title')}
                  subtitle={t('cash.about')}
                  onPress={() => navigation.navigate('CloseDay')}
                />
              )}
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
          {REPORT_GROUPS.slice(0, second).map(section)}
        </>
        <>{REPORT_GROUPS.slice(second).map(section)}</>
      </Columns>
    </Screen>
  );
}

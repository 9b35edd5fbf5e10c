import {REPORT_GROUPS, reports} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionTile} from '../../components/buttons/ActionTile';
import {Columns} from '../../components/screen/Columns';
import {Screen} from '../../components/screen/Screen';
import {useWide} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useDayEndSlip} from '../../parts/reports/useDayEndSlip';
import {useReportNames} from '../../parts/reports/useReportNames';
import {reportIcons} from './reportIcons';
import {ReportLinks} from './ReportLinks';

type ReportGroup = (typeof REPORT_GROUPS)[number];

/** A wide window's first column takes whole groups until it has this much of the reports. */
const FIRST_SHARE = 0.4;
/** With more than this, a phone lists only the names, so that they can be taken in at a glance. */
const MOST_DESCRIBED = 8;

export function ReportsScreen({navigation}: ScreenProps<'Reports'>) {
  const {t} = useTranslation();
  const wide = useWide();
  const today = useToday();
  const dayEnd = useDayEndSlip();
  const {canPost} = usePermissions();
  const {offered, titleOf} = useReportNames();

  const namesIn = (...groups: ReportGroup[]) =>
    offered.filter(name => groups.some(group => group === reports[name].group));
  const described = wide || namesIn(...REPORT_GROUPS).length <= MOST_DESCRIBED;
  const section = (group: ReportGroup) => (
    <ReportLinks
      key={group}
      title={t(`reports.groups.${group}`)}
      names={namesIn(group)}
      described={described}
    />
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
            <View className="flex-row gap-2">
              <ActionTile
                icon={reportIcons.dashboard}
                label={titleOf('dashboard')}
                onPress={() =>
                  navigation.navigate('Report', {name: 'dashboard'})
                }
              />
              {canPost('cash_count') && (
                <ActionTile
                  icon="wallet-outline"
                  label={t('cash.title')}
                  onPress={() => navigation.navigate('CloseDay')}
                />
              )}
              <ActionTile
                icon={dayEnd.busy ? 'hourglass-outline' : 'print-outline'}
                label={t('reports.dayEnd.title')}
                onPress={() => dayEnd.open(today)}
              />
            </View>
          )}
          {REPORT_GROUPS.slice(0, second).map(section)}
        </>
        <>{REPORT_GROUPS.slice(second).map(section)}</>
      </Columns>
    </Screen>
  );
}

import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  canReadReport,
  includesTax,
  reports,
  type ReportName,
} from '@stockslip/core/reports/definitions';
import {
  periodBefore,
  periodOf,
  type Period,
} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FigureCard} from '../../components/cards/FigureCard';
import {Skeleton} from '../../components/states/Skeleton';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {useToday} from '../../hooks/useToday';
import {useChangeNote} from '../../parts/reports/useChangeNote';
import {useGetReportQuery} from '../../services/reportsApi';

/** Each shows its report's headline. A user gets the first two that their roles may read. */
const CARDS = [
  {label: 'sales', name: 'dashboard', preset: 'today'},
  {label: 'collected', name: 'sales-collections', preset: 'today'},
  {label: 'ownToday', name: 'own-sales', preset: 'today'},
  {label: 'ownMonth', name: 'own-sales', preset: 'thisMonth'},
  {label: 'stockValue', name: 'capital-occupancy', preset: 'today'},
  {label: 'bought', name: 'top-purchases', preset: 'today'},
] as const;

/** Home stays mounted under every other screen, where it need not ask again after each sale. */
function useHeadline(name: ReportName, period: Period) {
  const {data, error} = useGetReportQuery(
    {params: {name}, query: {...period, limit: 1}},
    {skip: !useIsFocused()},
  );
  return {figure: data?.totals[reports[name].headline], error};
}

function HomeFigure({label, name, preset}: (typeof CARDS)[number]) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const changeNote = useChangeNote();
  const {includedNote} = useTax();
  const period = periodOf(preset, useToday());
  const {figure, error} = useHeadline(name, period);
  const before = useHeadline(name, periodBefore(period, preset)).figure;
  if (!figure && !error)
    return <Skeleton className="h-[94px] flex-1 rounded-card" />;

  function note() {
    if (error) return {note: t('reports.home.stale')};
    const change = changeNote(before, figure);
    if (change)
      return {
        note: t(`reports.home.change.${preset}`, {change: change.text}),
        noteTone: change.tone,
      };
    return {
      note:
        before &&
        t(`reports.home.before.${preset}`, {amount: format.money(before)}),
    };
  }

  return (
    <FigureCard
      {...note()}
      label={t(`reports.home.${label}`)}
      value={figure ? format.money(figure) : '—'}
      footnote={includedNote(includesTax(reports[name]))}
      onPress={() => navigation.navigate('Report', {name, ...period})}
    />
  );
}

export function HomeFigures() {
  const {roles} = usePermissions();
  const cards = CARDS.filter(card => canReadReport(roles, card.name));
  return (
    <View className="flex-row flex-wrap gap-3">
      {cards.slice(0, 2).map(card => (
        <HomeFigure key={card.label} {...card} />
      ))}
    </View>
  );
}

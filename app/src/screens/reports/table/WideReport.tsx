import type {RowSubject} from '@stockslip/core/reports/columns';
import {
  includesTax,
  subjectSortOf,
  totalsOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import type {ReportPage, ReportRow} from '@stockslip/core/reports/page';
import {firstOrderOf, sortsOf} from '@stockslip/core/reports/request';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Chip} from '../../../components/choices/Chip';
import type {Column} from '../../../components/table/columns';
import {PagedTable} from '../../../components/table/PagedTable';
import {useLayout} from '../../../hooks/useLayout';
import {useTax} from '../../../hooks/useTax';
import {joinNotes} from '../../../parts/records/joinNotes';
import {hasChart, ReportChart} from '../charts/ReportChart';
import {byIndex, type ReportLayoutProps} from './layout';
import {useRowText} from './useRowText';

/** More columns than this leave no room for a chart at their side. */
const MOST_BESIDE_A_CHART = 4;
/** In a lower window, a chart above the table would leave it only a few rows. */
const HEIGHT_FOR_A_CHART = 900;

const FACTS: readonly RowSubject[] = ['date', 'document', 'reason', 'lastSold'];

function useColumns(report: ReportDefinition): Column<ReportRow>[] {
  'use memo';
  const {t} = useTranslation();
  const text = useRowText(report);
  const [first, ...others] = report.subjects;
  // A tablet keeps its width for the figures.
  const underFirst =
    useLayout() === 'tablet'
      ? others.filter(subject => subject !== 'date')
      : [];

  const column = (
    subject: RowSubject,
    under: RowSubject[] = [],
  ): Column<ReportRow> => ({
    key: subject,
    title: text.heading(subject),
    kind:
      FACTS.includes(subject) && under.length === 0
        ? 'fact'
        : subject === first
          ? 'name'
          : 'words',
    text: row => text.subject(row, subject)[0],
    note: row =>
      joinNotes(
        ...text.subject(row, subject).slice(1),
        ...under.flatMap(each => text.subject(row, each)),
      ),
  });

  return [
    {
      ...column(first, underFirst),
      key: subjectSortOf(report) === 'name' ? 'name' : first,
      strong: true,
    },
    ...others
      .filter(subject => !underFirst.some(under => under === subject))
      .map(subject => column(subject)),
    ...report.figures.map((figure): Column<ReportRow> => ({
      key: figure,
      title: t(`reports.figures.${figure}`),
      kind: 'figure',
      text: row => text.figure(row, figure),
      tone: row => text.tone(row, figure),
      strong: figure === report.headline,
    })),
  ];
}

type Props = ReportLayoutProps & {title: string; filteredBy: object};

/** A report in a wide window, where every figure has a column. */
export function WideReport({
  title,
  report,
  period,
  summary,
  toolbar,
  lead,
  openerOf,
  ...list
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const text = useRowText(report);
  const columns = useColumns(report);
  const {includedNote} = useTax();
  const [wanted, setWanted] = useState<boolean>();

  const desk = useLayout() === 'desk';
  const beside = desk && columns.length <= MOST_BESIDE_A_CHART;
  const charted = summary && hasChart(report, period, summary);
  const chartShown = wanted ?? (beside || height >= HEIGHT_FOR_A_CHART);
  const chart = charted && chartShown && (
    <ReportChart report={report} period={period} page={summary} />
  );

  const aside =
    desk && lead ? <ScrollView>{lead}</ScrollView> : beside && chart;

  const totalsRow = ({totals}: ReportPage) => ({
    label: t(report.top ? 'reports.totalOfAll' : 'reports.total'),
    note: joinNotes(
      includedNote(includesTax(report)),
      // Such as a statement's opening balance.
      ...totalsOf(report)
        .filter(figure => !report.figures.includes(figure))
        .map(
          figure =>
            `${t(`reports.figures.${figure}`)} ${text.figure(totals, figure)}`,
        ),
    ),
    figures: Object.fromEntries(
      totalsOf(report).map(figure => [figure, text.figure(totals, figure)]),
    ),
  });

  return (
    <PagedTable
      {...list}
      label={title}
      keyOf={byIndex}
      columns={columns}
      totals={summary && totalsRow(summary)}
      sorts={Object.fromEntries(
        sortsOf(report).map(sort => [sort, firstOrderOf(report, sort)]),
      )}
      onOpen={row => openerOf(row)?.()}
      pane={aside && <View className="w-[360px]">{aside}</View>}
      toolbar={
        <>
          <View className="flex-row items-start gap-3">
            <View className="flex-1 flex-row flex-wrap gap-x-6 gap-y-3">
              {toolbar}
            </View>
            {charted && (
              <View className="-my-[5px]">
                <Chip
                  label={t('tables.chart')}
                  icon="bar-chart-outline"
                  selected={chartShown}
                  onPress={() => setWanted(!chartShown)}
                />
              </View>
            )}
          </View>
          {!beside && chart}
          {!desk && lead && (
            <ScrollView className="max-h-72">{lead}</ScrollView>
          )}
        </>
      }
    />
  );
}

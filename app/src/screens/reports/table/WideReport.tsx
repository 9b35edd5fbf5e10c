import type {RowSubject} from '@stockslip/core/reports/columns';
import {
  includesTax,
  subjectSortOf,
  totalsOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import type {ReportPage, ReportRow} from '@stockslip/core/reports/page';
import {firstOrderOf, sortsOf} from '@stockslip/core/reports/request';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {Column} from '../../../components/table/columns';
import {PagedTable} from '../../../components/table/PagedTable';
import {useLayout} from '../../../hooks/useLayout';
import {useTax} from '../../../hooks/useTax';
import {joinNotes} from '../../../parts/records/joinNotes';
import {ChartChip} from '../charts/ChartChip';
import {hasChart, ReportChart} from '../charts/ReportChart';
import {useChartShown} from '../charts/useChartShown';
import {byIndex, type ReportLayoutProps} from './layout';
import {useRowText} from './useRowText';

/** More columns than this leave no room for a chart at their side. */
const MOST_BESIDE_A_CHART = 4;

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
      .map(subject =>
        subject === 'price'
          ? {...column(subject), kind: 'figure' as const}
          : column(subject),
      ),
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
  const text = useRowText(report);
  const columns = useColumns(report);
  const {includedNote} = useTax();

  const desk = useLayout() === 'desk';
  const beside = desk && columns.length <= MOST_BESIDE_A_CHART;
  const charted = summary && hasChart(report, period, summary);
  const chartChoice = useChartShown(beside);
  const chart = charted && chartChoice.shown && (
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
            {charted && <ChartChip {...chartChoice} />}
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

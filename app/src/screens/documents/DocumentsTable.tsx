import type {DocumentSummary} from '@stockslip/core/documents/document';
import {hasField} from '@stockslip/core/documents/types';
import {isZero} from '@stockslip/core/numbers/decimal';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import {useWaitsWhileCovered} from '../../hooks/useWaitsWhileCovered';
import {useBillText} from '../../parts/bills/useBillText';
import {useTypeTotals} from '../../parts/documents/useTypeTotals';
import type {ListTableProps} from '../../parts/lists/listTable';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDayText} from '../../parts/reports/usePeriodText';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {searchOf, type DocumentFilters} from './filters';

type Props = ListTableProps<DocumentSummary, 'documents'> & {
  filters: DocumentFilters;
};

type Figures = Pick<DocumentSummary, 'type' | 'tax' | 'paid' | 'total'>;

const isVoided = ({status}: DocumentSummary) => status === 'voided';
const tone = (document: DocumentSummary) =>
  isVoided(document) ? 'muted' : 'ink';

export function DocumentsTable({filters, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const dayText = useDayText();
  const tax = useTax();
  const {standingOfDocument} = useBillText();
  const {can} = usePermissions();
  const skip = useWaitsWhileCovered(true);

  // Asked apart from the rows, which neither wait for it nor ask again when they are sorted.
  const sums = useListDocumentsInfiniteQuery(
    {
      query: {...searchOf(filters), totals: 'true', limit: 1},
    },
    {skip},
  ).currentData?.pages[0]?.totals;
  const postedSums = (sums ?? []).filter(({count}) => count > 0);
  const {only, each} = useTypeTotals(postedSums);
  const byOpen = filters.standing && filters.standing !== 'paid';
  const eachOpen = useTypeTotals(
    postedSums.map(({type, open = '0'}) => ({type, total: open})),
  ).each;
  const posted = sums?.reduce((all, {count}) => all + count, 0) ?? 0;
  const voided = sums?.reduce((all, sum) => all + sum.voided, 0) ?? 0;

  const taxOf = (figures: Figures) =>
    hasField(figures.type, 'taxIncluded') && format.amount(figures.tax);
  const paidOf = ({type, paid}: Figures) =>
    hasField(type, 'paid') && format.amount(paid);
  const openOf = ({open}: {open?: string}) =>
    open && !isZero(open) && format.amount(open);
  const totalOf = (figures: Figures) =>
    hasTotal(figures) && format.amount(figures.total);

  const columns: Columns<DocumentSummary> = [
    {
      key: 'date',
      title: t('reports.subjects.date'),
      kind: 'fact',
      text: ({date}) => dayText(date),
    },
    {
      key: 'number',
      title: t('tables.number'),
      kind: 'fact',
      text: ({number}) => number,
      tone: () => 'muted',
    },
    {
      key: 'type',
      title: t('documents.filters.type'),
      kind: 'words',
      text: ({type}) => t(`common.documentTiles.${type}`),
    },
    {
      key: 'partner',
      title: t('documents.filters.partner'),
      kind: 'name',
      text: ({partnerName}) => partnerName,
      tone,
    },
    {
      key: 'reference',
      title: t('tables.reference'),
      kind: 'words',
      text: ({reference}) => reference,
      spare: 4,
    },
    {
      key: 'salesperson',
      title: t('documents.handledBy'),
      kind: 'words',
      text: ({salespersonName}) => salespersonName,
      spare: 5,
    },
    {
      key: 'status',
      title: t('documents.filters.status'),
      kind: 'fact',
      text: document =>
        standingOfDocument(document)?.label ??
        t(`documents.statuses.${document.status}`),
      tone: document =>
        standingOfDocument(document)?.tone ??
        (isVoided(document) ? 'bad' : 'muted'),
      spare: 1,
    },
    tax.on && {
      key: 'tax',
      title: tax.name,
      kind: 'figure',
      text: taxOf,
      tone,
      spare: 3,
    },
    {
      key: 'paid',
      title: t('tables.paidThen'),
      kind: 'figure',
      text: paidOf,
      tone,
      spare: 2,
    },
    {
      key: 'total',
      title: t('common.total'),
      kind: 'figure',
      text: totalOf,
      note: document => isVoided(document) && t('documents.statuses.voided'),
      tone,
      strong: true,
    },
    can('seeReceivables') && {
      key: 'open',
      title: t('bills.open'),
      kind: 'figure',
      text: openOf,
      spare: byOpen ? undefined : 2,
    },
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Documents')}
      columns={columns}
      filteredBy={filters}
      totals={
        sums && {
          rows: posted + voided,
          label: t('tables.documents', counted(posted)),
          note: joinNotes(
            ...(byOpen
              ? eachOpen.map(text => t('bills.stillOpen', {text}))
              : each),
            voided > 0 && t('tables.voidedLeftOut', counted(voided)),
          ),
          figures: only && {
            tax: taxOf(only),
            paid: paidOf(only),
            total: totalOf(only),
            open: openOf(only),
          },
        }
      }
    />
  );
}

import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {lineCount} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import type {SortOf} from '@stockslip/core/lists/sorting';
import {dec, sum} from '@stockslip/core/numbers/decimal';
import {hasTotal} from '@stockslip/core/slips/totals';
import {useTranslation} from 'react-i18next';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useTypeTotals} from '../../parts/documents/useTypeTotals';
import {useDraftKind} from '../../parts/drafts/useDraftKind';
import type {ListTableProps} from '../../parts/lists/listTable';
import {
  sortedRows,
  wordOrderIn,
  type Comparison,
} from '../../parts/lists/sortedRows';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDraftRow} from './useDraftRow';
import {contentsOf} from './useDraftTitles';

/** A device holds all of its drafts in memory, so they are sorted and added up here. */
export function DraftsTable({
  items,
  ...list
}: ListTableProps<DraftEntry, 'drafts'>) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const language = useLanguage();
  const kindOf = useDraftKind();
  const {statusOf, savedText, refusalOf, actionsOf} = useDraftRow();

  const entries = items ?? [];
  const totals = new Map(
    entries.map(entry => [entry, dec(draftFigures(entry.draft).total)]),
  );
  const totalOf = (entry: DraftEntry) => totals.get(entry)!;
  const {only, each} = useTypeTotals(
    EDITOR_TYPES.flatMap(type => {
      const ofType = entries.filter(
        ({draft}) => draft.type === type && !draft.ordering,
      );
      return ofType.length > 0 ? {type, total: sum(ofType, totalOf)} : [];
    }),
  );

  const typeOf = ({draft}: DraftEntry) => kindOf(draft);
  const nameOf = (entry: DraftEntry) =>
    entry.draft.partner?.name ?? typeOf(entry);
  const statusText = (entry: DraftEntry) => statusOf(entry)?.label ?? '';
  const byWords = wordOrderIn<DraftEntry>(language);

  const comparisons: Record<SortOf<'drafts'>, Comparison<DraftEntry>> = {
    saved: byWords(({draft}) => draft.savedAt),
    type: byWords(typeOf),
    partner: byWords(nameOf),
    status: byWords(statusText),
    lines: (a, b) => lineCount(a.draft) - lineCount(b.draft),
    total: (a, b) => totalOf(a).cmp(totalOf(b)),
  };

  const columns: Columns<DraftEntry> = [
    {key: 'saved', title: t('common.saved'), kind: 'fact', text: savedText},
    {
      key: 'partner',
      title: t('tables.draft'),
      kind: 'name',
      text: nameOf,
      note: ({draft}) => contentsOf(draft),
      more: refusalOf,
    },
    {
      key: 'type',
      title: t('documents.filters.type'),
      kind: 'words',
      text: typeOf,
    },
    {
      key: 'status',
      title: t('documents.filters.status'),
      kind: 'words',
      text: statusText,
      tone: entry => statusOf(entry)?.tone,
    },
    {
      key: 'lines',
      title: t('tables.lines'),
      kind: 'figure',
      text: ({draft}) => String(lineCount(draft)),
      spare: 1,
    },
    {
      key: 'total',
      title: t('common.total'),
      kind: 'figure',
      strong: true,
      text: entry => hasTotal(entry.draft) && format.amount(totalOf(entry)),
    },
  ];

  return (
    <PagedTable
      {...list}
      items={sortedRows(items, comparisons, list.sorting)}
      label={t('common.places.Drafts')}
      columns={columns}
      actionsOf={actionsOf}
      totals={{
        rows: entries.length,
        label: t('tables.drafts', counted(entries.length)),
        note: joinNotes(...each),
        figures: only && {total: format.amount(only.total)},
      }}
    />
  );
}

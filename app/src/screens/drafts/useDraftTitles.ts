import {documentTypes} from '@stockslip/core/documents/types';
import {lineCount, type Draft, type Named} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {slipReference} from '@stockslip/core/waiting/reference';
import {gaveSlip} from '@stockslip/core/waiting/withdrawals';
import {useTranslation} from 'react-i18next';
import {someNames} from '../../hooks/someNames';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDraftKind} from '../../parts/drafts/useDraftKind';

const MOST_NAMED = 2;

const route = (...ends: (Named | null)[]) =>
  ends.flatMap(end => end?.name ?? []).join(' → ');

/** What tells apart drafts that have no partner: where each is, and what it begins with. */
export function contentsOf(draft: Draft) {
  if (draft.partner) return undefined;
  const {stock, money} = documentTypes[draft.type];
  const names = stock
    ? draft.lines.slice(0, MOST_NAMED + 1).map(line => line.name)
    : draft.moneyLines.flatMap(line => line.category?.name ?? []);
  return joinNotes(
    stock
      ? !money && route(draft.warehouse, draft.toWarehouse)
      : route(draft.account, draft.toAccount),
    someNames(names, MOST_NAMED),
  );
}

/** How a draft is told apart from others in a list. */
export function useDraftTitles() {
  const {t} = useTranslation();
  const format = useFormat();
  const kindOf = useDraftKind();
  return (draft: Draft) => {
    const {total} = draftFigures(draft);
    const type = kindOf(draft);
    const lines = t('editor.lines', {count: lineCount(draft)});

    return {
      title: draft.partner?.name ?? type,
      subtitle: joinNotes(
        draft.partner ? type : undefined,
        lines,
        gaveSlip(draft) ? slipReference(draft.id) : undefined,
        contentsOf(draft),
      ),
      total: documentTypes[draft.type].money && format.amount(total),
    };
  };
}

import {documentTypes} from '@stockslip/core/documents/types';
import {lineCount, type Draft} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {slipReference} from '@stockslip/core/waiting/reference';
import {gaveSlip} from '@stockslip/core/waiting/withdrawals';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {useDraftKind} from '../../parts/drafts/useDraftKind';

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
      ),
      total: documentTypes[draft.type].money && format.amount(total),
    };
  };
}

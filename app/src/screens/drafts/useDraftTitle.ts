import {documentTypes} from '@stockslip/core/documents/types';
import {lineCount, type Draft} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useDraftKind} from '../../parts/drafts/useDraftKind';

/** How a draft is told apart from others in a list. */
export function useDraftTitle(draft: Draft) {
  const {t} = useTranslation();
  const format = useFormat();
  const {total} = useMemo(() => draftFigures(draft), [draft]);
  const type = useDraftKind()(draft);
  const lines = t('editor.lines', {count: lineCount(draft)});

  return {
    title: draft.partner?.name ?? type,
    subtitle: draft.partner ? `${type} · ${lines}` : lines,
    total: documentTypes[draft.type].money && format.amount(total),
  };
}

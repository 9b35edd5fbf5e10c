import {nextBatchLine, putBatchLine} from '@stockslip/core/drafts/batchLines';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {lacksDate} from '@stockslip/core/drafts/lineBatches';
import {useState} from 'react';
import {newLineId} from '../../../features/drafts/newLineId';
import {BatchSheet} from '../../../parts/batches/BatchSheet';
import {useEditor} from '../editorContext';

interface Props {
  lineId: string;
  onClose: () => void;
}

/** Asks for a line's batch, and goes on to its further batches and to the later lines that lack a date. */
export function BatchEntry({lineId, onClose}: Props) {
  const {draft, edit} = useEditor();
  const [line, setLine] = useState(() =>
    draft.lines.find(({id}) => id === lineId),
  );
  const [startedAt] = useState(line && draft.lines.indexOf(line));
  if (!line) return null;

  const next = draft.lines
    .slice(startedAt)
    .find(one => one.id !== line.id && lacksDate(draft, one));

  const save = (saved: GoodsLine, another: boolean) => {
    edit(current => putBatchLine(current, saved));
    if (another) setLine(nextBatchLine(line, saved, newLineId()));
    else if (next) setLine(next);
    else onClose();
  };

  return (
    <BatchSheet
      key={line.id}
      draft={draft}
      line={line}
      hasNext={Boolean(next)}
      onSave={save}
      onClose={onClose}
    />
  );
}

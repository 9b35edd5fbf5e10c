import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {changeLine} from '@stockslip/core/drafts/lines';
import {awaitingDates, closeBatches} from '@stockslip/core/picking/receiving';
import {useState} from 'react';
import {editDraft} from '../../features/drafts/draftActions';
import {useDraftReader} from '../../features/drafts/useDraft';
import {BatchSheet} from '../../parts/batches/BatchSheet';
import {useAppDispatch} from '../../store/hooks';

/** Asks the dates of dated goods as they come in. */
export function useDating(draftId: string) {
  'use memo';
  const dispatch = useAppDispatch();
  const readDraft = useDraftReader(draftId);
  const [lineId, ask] = useState<string>();

  function save({id, expiresOn, lot, takenExpired}: GoodsLine) {
    const batch = {expiresOn, lot, takenExpired};
    dispatch(
      editDraft(draftId, draft =>
        changeLine(draft, id, line => ({...line, ...batch})),
      ),
    );
    ask(undefined);
  }

  const split = (id: string) =>
    dispatch(
      editDraft(draftId, draft => closeBatches(draft, line => line.id === id)),
    );
  const onLines = {onDate: ask, onSplit: split};

  return {
    ask,
    onLines,
    /** Asks for the first date that is missing, and says whether one is. */
    askMissing() {
      const draft = readDraft();
      const [line] = draft ? awaitingDates(draft) : [];
      ask(line?.id);
      return line !== undefined;
    },
    sheetFor(draft: Draft) {
      const line = draft.lines.find(({id}) => id === lineId);
      return (
        line && (
          <BatchSheet
            key={line.id}
            dateOnly
            draft={draft}
            line={line}
            onSave={save}
            onClose={() => ask(undefined)}
          />
        )
      );
    },
  };
}

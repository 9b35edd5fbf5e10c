import {withdrawSlip} from '../waiting/withdrawalsSlice';
import {erase} from './draftActions';
import {draftKey} from './draftStorage';
import {exclusively} from './exclusively';
import {afterLookUp} from './unanswered';

export const deleteDraft = (id: string) =>
  exclusively(id, draft =>
    afterLookUp(draft, async dispatch => {
      const erased = await dispatch(erase(draftKey(draft)));
      if (erased) dispatch(withdrawSlip(draft, 'slip_deleted'));
      return {kind: erased ? 'deleted' : 'storage_failed'};
    }),
  );

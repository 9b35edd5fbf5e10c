import type {Draft} from '@stockslip/core/drafts/draft';
import {orderContentsOf} from '@stockslip/core/orders/drafts';
import {orderKindOf} from '@stockslip/core/orders/kinds';
import type {Order} from '@stockslip/core/orders/order';
import {request} from '../../services/api';
import {asFailure, isUnseen} from '../../services/failure';
import type {AppThunk} from '../../store/types';

const FIRST_REVISION = 1;

/** Writes or edits the order that a draft is of. Sending the same draft again changes nothing. */
export const sendOrder =
  (draft: Draft): AppThunk<Promise<Order>> =>
  async dispatch => {
    const contents = orderContentsOf(draft);
    const edit = (id: string, revision: number) =>
      dispatch(
        request('updateOrder', {
          params: {id},
          body: {...contents, revision},
        }),
      );
    const edits = draft.ordering?.edits;
    if (edits) return edit(edits.id, edits.revision);

    const body = {
      ...contents,
      id: draft.id,
      kind: orderKindOf(draft.type)!,
      partnerId: draft.partner?.id ?? '',
    };
    return dispatch(request('createOrder', {body})).catch(
      async (error: unknown) => {
        if (asFailure(error).code !== 'id_reused') throw error;
        // An earlier try arrived after all, and the draft has been changed since.
        const {id, partnerId} = await dispatch(
          request('getOrder', {params: {id: draft.id}}),
        );
        if (partnerId !== body.partnerId) throw error;
        return edit(id, FIRST_REVISION);
      },
    );
  };

/** Whether an order's draft that got no answer may have been saved. Undefined while there is still no answer. */
export const mayHaveArrived =
  ({id, ordering}: Draft): AppThunk<Promise<boolean | undefined>> =>
  dispatch => {
    const edits = ordering?.edits;
    return dispatch(request('getOrder', {params: {id: edits?.id ?? id}})).then(
      ({revision}) => revision !== edits?.revision,
      (error: unknown) => (isUnseen(error) ? false : undefined),
    );
  };

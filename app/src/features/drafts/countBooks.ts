import {MOST_PRODUCTS_ASKED} from '@stockslip/core/api/stock';
import {dayIn} from '@stockslip/core/dates/calendar';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {
  earlierPlaceOf,
  fillCount,
  lackingBooks,
  setBookQuantities,
  withoutBooks,
  type StockOnHand,
} from '@stockslip/core/drafts/count';
import type {CountStart, Draft} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {shallowEqual} from 'react-redux';
import {request} from '../../services/api';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {qtyIn} from '../../sync/stockLevels';
import {selectSession} from '../session/selectors';
import {editDraft, refreshDraft, type DraftEdit} from './draftActions';
import {newLineId} from './newLineId';
import {selectDraft} from './selectors';

/** The warehouse and day whose book quantities a count is compared with. Only the server has those of an earlier `date`. */
interface CountBasis {
  warehouseId: string;
  date?: string;
  replacesId?: string;
}

const basisOf =
  (draft?: Draft): AppThunk<CountBasis | undefined> =>
  (_dispatch, getState, {clock}) => {
    const company = selectSession(getState())?.company;
    if (!company || !draft?.warehouse || !isCount(draft.type)) return undefined;
    const today = dayIn(company.timeZone, clock.now());
    return {warehouseId: draft.warehouse.id, ...earlierPlaceOf(draft, today)};
  };

/** Skips the change if the count's warehouse or date was changed while the quantities were being read. */
const ifBasisUnchanged =
  (basis: CountBasis, change: DraftEdit): AppThunk<DraftEdit> =>
  dispatch =>
  draft =>
    shallowEqual(basis, dispatch(basisOf(draft))) ? change(draft) : draft;

const readEarlier =
  (
    query: CountBasis & {date: string; productIds?: string; groupId?: string},
  ): AppThunk<Promise<Map<string, string>>> =>
  async dispatch => {
    const {items} = await dispatch(request('listEarlierStock', {query}));
    return new Map(items.map(({productId, qty}) => [productId, qty]));
  };

/** The book quantities that the phone has for a count, which for an earlier day is none. */
export const localBookQuantities =
  (
    draft: Draft | undefined,
    productIds: string[],
    catalogue: Catalogue,
  ): AppThunk<Promise<ReadonlyMap<string, string>>> =>
  async dispatch => {
    const basis = dispatch(basisOf(draft));
    return basis && !basis.date
      ? catalogue.bookQuantities(productIds, basis.warehouseId)
      : new Map();
  };

/** Asks the server for the book quantities that a count of an earlier day lacks. */
export const fetchEarlierBooks =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    const basis = dispatch(basisOf(draft));
    if (!draft || !basis?.date) return;
    const {date} = basis;
    const wanted = lackingBooks(draft);
    const found = new Map<string, string>();
    while (wanted.length > 0) {
      const asked = wanted.splice(0, MOST_PRODUCTS_ASKED);
      const held = await dispatch(
        readEarlier({...basis, date, productIds: asked.join()}),
      );
      for (const productId of asked)
        found.set(productId, held.get(productId) ?? '0');
    }
    const complete: DraftEdit = current => setBookQuantities(current, found);
    dispatch(refreshDraft(id, dispatch(ifBasisUnchanged(basis, complete))));
  };

const readStockOnHand =
  (
    {date, ...basis}: CountBasis & {groupId?: string},
    catalogue: Catalogue,
  ): AppThunk<Promise<Omit<StockOnHand, 'lineId'>[]>> =>
  async dispatch => {
    const {warehouseId, groupId} = basis;
    if (!date) {
      const held = await catalogue.heldIn(warehouseId, MOST_LINES + 1, groupId);
      return held.map(product => ({
        product,
        onHand: qtyIn(product.stock, warehouseId),
      }));
    }
    const held = await dispatch(readEarlier({...basis, date}));
    const products = await catalogue.products([...held.keys()]);
    return [...held].flatMap(([productId, onHand]) => {
      const product = products.get(productId);
      return product ? {product, onHand} : [];
    });
  };

/** Adds what a count's books hold, of one group or of all. Resolves to how many products that is. */
export const fillFromBooks =
  (
    id: string,
    startFrom: CountStart,
    catalogue: Catalogue,
    groupId?: string,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const basis = dispatch(basisOf(selectDraft(getState(), id)));
    if (!basis) return 0;
    const held = await dispatch(
      readStockOnHand({...basis, groupId}, catalogue),
    );
    const holdings = held.map(holding => ({...holding, lineId: newLineId()}));
    const fill: DraftEdit = current =>
      fillCount(current, holdings, startFrom, groupId);
    dispatch(editDraft(id, dispatch(ifBasisUnchanged(basis, fill))));
    return held.length;
  };

/**
 * Changes a draft's warehouse or date. A count then has other book quantities, so
 * it keeps what was counted by hand and is filled from the books again.
 * Resolves to whether it was filled again.
 */
export const moveDraft =
  (
    id: string,
    move: DraftEdit,
    catalogue: Catalogue,
  ): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (!draft) return false;
    const basis = dispatch(basisOf(move(draft)));
    if (!basis || shallowEqual(basis, dispatch(basisOf(draft)))) {
      dispatch(editDraft(id, move));
      return false;
    }

    const moved = withoutBooks(move(draft));
    dispatch(editDraft(id, () => moved));
    const found = await dispatch(
      localBookQuantities(moved, lackingBooks(moved), catalogue),
    );
    const complete: DraftEdit = current => setBookQuantities(current, found);
    dispatch(refreshDraft(id, dispatch(ifBasisUnchanged(basis, complete))));
    if (!draft.filledFrom || draft.lines.length === 0) return false;
    for (const groupId of draft.filledGroupIds ?? [undefined])
      await dispatch(fillFromBooks(id, draft.filledFrom, catalogue, groupId));
    return true;
  };

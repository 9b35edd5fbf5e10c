import type {Draft, DraftOrigin} from '@stockslip/core/drafts/draft';
import {unitsByProduct} from '@stockslip/core/drafts/lines';
import {goodsAmong} from '@stockslip/core/drafts/inspection';
import {withUsualRates} from '@stockslip/core/drafts/usualRates';
import {deliveryDraft, editingDraft} from '@stockslip/core/orders/drafts';
import type {Order} from '@stockslip/core/orders/order';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {selectSession} from '../session/selectors';
import {ratedRecordsOf} from './repricing';

export type OrderSeed =
  | {deliver: Order; unitsOf?: Parameters<typeof deliveryDraft>[3]}
  | {editOrder: Order};

export const orderOf = (seed: OrderSeed) =>
  'deliver' in seed ? seed.deliver : seed.editOrder;

type DraftThunk = AppThunk<Promise<Draft>>;

/** A delivery bears today's tax, at the order's prices. */
const atCurrentRates =
  (draft: Draft, catalogue: Catalogue): DraftThunk =>
  async dispatch => {
    const {taxRates} = catalogue.lists();
    const retired = ({taxRate}: Draft['lines'][number]) =>
      taxRates.some(({id, active}) => id === taxRate?.id && !active);
    const lines = draft.lines.map(line =>
      retired(line) ? {...line, followsRate: true} : line,
    );
    return withUsualRates(
      {...draft, lines},
      await dispatch(ratedRecordsOf(draft, catalogue)),
    );
  };

/** The order's driver delivers from their own van, if it holds the goods. */
const fromOwnVan =
  (draft: Draft, order: Order, catalogue: Catalogue): DraftThunk =>
  async (_dispatch, getState) => {
    const {staff} = selectSession(getState())!;
    const van = catalogue
      .lists()
      .warehouses.find(({id, active}) => active && id === staff.ownWarehouseId);
    if (!van || order.kind !== 'customer' || order.driverId !== staff.id)
      return draft;
    const wanted = unitsByProduct(goodsAmong(draft.lines));
    const held = await catalogue.bookQuantities([...wanted.keys()], van.id);
    return [...wanted].every(([id, units]) => units.lte(held.get(id) ?? '0'))
      ? {...draft, warehouse: {id: van.id, name: van.name}}
      : draft;
  };

export const draftOfOrder =
  (seed: OrderSeed, origin: DraftOrigin, catalogue: Catalogue): DraftThunk =>
  async dispatch => {
    const order = orderOf(seed);
    const products = await catalogue.products(
      order.lines.map(line => line.productId),
    );
    if (!('deliver' in seed)) return editingDraft(origin, order, products);
    const draft = deliveryDraft(origin, order, products, seed.unitsOf);
    const rated = await dispatch(atCurrentRates(draft, catalogue));
    return dispatch(fromOwnVan(rated, order, catalogue));
  };

import type {HeldBatch} from '@stockslip/core/batches/batch';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {
  DocumentSummary,
  PostedDocument,
} from '@stockslip/core/documents/document';
import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {returnOfBatch} from '@stockslip/core/drafts/batchLines';
import {settlingTypeOf, tickBills} from '@stockslip/core/drafts/bills';
import {withLines} from '@stockslip/core/drafts/breaks';
import {setBookQuantities} from '@stockslip/core/drafts/count';
import {inCurrentUnits} from '@stockslip/core/drafts/currentUnits';
import {withoutDeactivatedPlaces} from '@stockslip/core/drafts/deactivated';
import {
  copyDraft,
  returnDraft,
  returnTypeOf,
} from '@stockslip/core/drafts/derived';
import {
  emptyDraft,
  namedOf,
  type Draft,
  type DraftOrigin,
  type Named,
} from '@stockslip/core/drafts/draft';
import {fromOwnPlaces} from '@stockslip/core/drafts/fromOwnPlaces';
import {setMemberCard, withDefaults} from '@stockslip/core/drafts/header';
import {seededLine, type LineSeed} from '@stockslip/core/drafts/lines';
import {withTaxOfList} from '@stockslip/core/drafts/partnerPrices';
import {startsTaxIncluded} from '@stockslip/core/drafts/priceKinds';
import type {Pricing} from '@stockslip/core/drafts/prices';
import {withTally} from '@stockslip/core/drafts/returns';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import {withRatesOfCopy} from '@stockslip/core/drafts/usualRates';
import {asOrderDraft} from '@stockslip/core/orders/drafts';
import {orderKinds} from '@stockslip/core/orders/kinds';
import {rememberedUnder} from '@stockslip/core/prices/lastPrices';
import {ownDefaults} from '@stockslip/core/roles/ownPlaces';
import {v4 as newId} from 'uuid';
import {request} from '../../services/api';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {selectEntryConfigOf} from '../entryConfig/selectors';
import {selectSession} from '../session/selectors';
import {localBookQuantities} from './countBooks';
import {withCurrentNames} from './names';
import {newLineId} from './newLineId';
import {draftOfOrder, orderOf, type OrderSeed} from './orderSeeds';
import {pricingFor, ratedRecordsOf} from './repricing';
import {selectDraftOwner} from './selectors';

interface FreshSeed {
  type: DocumentType;
  partner?: Named | null;
  /** Defaults to the user's own, or the one in the type's entry settings. */
  warehouse?: Named;
  reason?: Draft['reason'];
  lines?: LineSeed[];
  /** Defaults to the one in the type's entry settings. */
  priceSource?: Pricing['source'];
  /** It is to be an order for that type. */
  asOrder?: boolean;
}

/** A receipt that tops a member card up, or a payment that pays it out. */
interface CardSeed {
  type: DocumentType;
  card: Named;
  amount: string;
}

/** What a warehouse holds of one batch, going back to its supplier. */
interface BatchReturnSeed {
  purchase: PostedDocument;
  batch: HeldBatch;
  warehouse?: Named;
}

/** What a new draft starts from. */
export type DraftSeed =
  | FreshSeed
  | CardSeed
  | OrderSeed
  | {copyOf: PostedDocument}
  | {returnOf: DocumentSummary}
  | BatchReturnSeed
  | {settle: DocumentSummary};

type DraftThunk = AppThunk<Promise<Draft>>;

const newOrigin =
  (type: DocumentType): AppThunk<DraftOrigin> =>
  (_dispatch, getState, {clock}) => {
    const owner = selectDraftOwner(getState());
    const session = selectSession(getState());
    if (!owner || !session) throw new Error('Nobody is signed in');
    return {
      id: newId(),
      owner,
      type,
      salesperson: namedOf(session.staff),
      savedAt: clock.now().toISOString(),
    };
  };

/** A return with no link starts with the kind of prices that its goods were traded at. */
const usuallyIncludesTax =
  (type: DocumentType): AppThunk<boolean> =>
  (_dispatch, getState) =>
    startsTaxIncluded(
      type,
      selectEntryConfigOf(getState())(rememberedUnder(type)).priceSource,
      selectSession(getState())!.company,
    );

const fresh =
  (
    {type, partner, warehouse, reason, lines = [], priceSource}: FreshSeed,
    catalogue: Catalogue,
  ): DraftThunk =>
  async dispatch => {
    const blank = {
      ...emptyDraft(dispatch(newOrigin(type))),
      partner: partner ? namedOf(partner) : null,
      warehouse: warehouse ? namedOf(warehouse) : null,
      ...(reason && {reason}),
      taxIncluded: dispatch(usuallyIncludesTax(type)),
    };
    if (lines.length === 0 && !partner) return blank;
    const productIds = lines.map(line => line.product.id);
    const pricing = await dispatch(
      pricingFor(blank, productIds, catalogue, priceSource),
    );
    const draft = withTaxOfList(blank, pricing);
    return withLines(
      draft,
      lines.map((line, index) =>
        seededLine(draft, {...line, id: String(index)}, pricing),
      ),
    );
  };

/** A new sale gets what the card gives today. With no answer, it gets what the card gave then. */
const withCurrentCard =
  (copy: Draft, id: string): DraftThunk =>
  dispatch =>
    dispatch(request('getMemberCard', {params: {id}})).then(
      card => setMemberCard(copy, card.active ? card : null),
      () => copy,
    );

const returnable = (id: string) => request('listReturnable', {params: {id}});

const copyOf =
  (document: PostedDocument, catalogue: Catalogue): DraftThunk =>
  async dispatch => {
    const productIds = document.lines.flatMap(line => line.productId ?? []);
    const products = await catalogue.products(productIds);
    const entered = copyDraft(
      dispatch(newOrigin(document.type)),
      document,
      products,
      catalogue.lists().accounts,
    );
    // Prices that bore no tax are of neither kind.
    if (document.taxes.length === 0 && !document.sourceId)
      entered.taxIncluded = dispatch(usuallyIncludesTax(document.type));
    const copy = withRatesOfCopy(
      entered.replaces ? entered : inCurrentUnits(entered, products),
      await dispatch(ratedRecordsOf(entered, catalogue)),
    );
    if (copy.source) {
      const {tally} = await dispatch(returnable(copy.source.id));
      return withTally(copy, copy.source.id, tally);
    }
    if (copy.memberCard && !copy.replaces && !documentTypes[copy.type].returns)
      return dispatch(withCurrentCard(copy, copy.memberCard.id));
    return setBookQuantities(
      copy,
      await dispatch(localBookQuantities(copy, productIds, catalogue)),
    );
  };

const returnOf =
  (document: DocumentSummary, catalogue: Catalogue): DraftThunk =>
  async (dispatch, getState, {clock}) => {
    const type = returnTypeOf(document.type);
    if (!type) throw new Error(`A ${document.type} cannot be returned`);
    const left = await dispatch(returnable(document.id));
    const products = await catalogue.products(
      left.items.map(item => item.productId),
    );
    const origin = dispatch(newOrigin(type));
    const {timeZone} = selectSession(getState())!.company;
    // Its source may be dated tomorrow, and a return is never dated before it.
    const isAhead = document.date > dayIn(timeZone, clock.now());
    return {
      ...returnDraft(origin, document, left, products),
      date: isAhead ? document.date : null,
    };
  };

const batchReturn =
  (
    {purchase, batch, warehouse}: BatchReturnSeed,
    catalogue: Catalogue,
  ): DraftThunk =>
  async dispatch => {
    const whole = await dispatch(returnOf(purchase, catalogue));
    const product = await catalogue.product(batch.productId);
    return {
      ...(product ? returnOfBatch(whole, purchase, product, batch) : whole),
      ...(warehouse && {warehouse: namedOf(warehouse)}),
    };
  };

const forCard =
  ({type, card, amount}: CardSeed, catalogue: Catalogue): DraftThunk =>
  async dispatch => {
    const draft = await dispatch(fresh({type}, catalogue));
    return {
      ...draft,
      moneyLines: [{...nextMoneyLine(draft, '0', null), amount, card}],
    };
  };

/** A receipt or payment for what is open of a bill. */
const settling =
  (bill: DocumentSummary, catalogue: Catalogue): DraftThunk =>
  async dispatch => {
    const {id, partnerId, partnerName, open = '0'} = bill;
    const partner = partnerId ? {id: partnerId, name: partnerName ?? ''} : null;
    const type = settlingTypeOf(bill.type);
    const draft = await dispatch(fresh({type, partner}, catalogue));
    return tickBills(draft, [{...bill, documentId: id, open}], newLineId());
  };

const ofOrder =
  (seed: OrderSeed, catalogue: Catalogue): DraftThunk =>
  dispatch => {
    const origin = dispatch(newOrigin(orderKinds[orderOf(seed).kind].type));
    return dispatch(draftOfOrder(seed, origin, catalogue));
  };

const freshOrder =
  (seed: FreshSeed, catalogue: Catalogue): DraftThunk =>
  async dispatch =>
    asOrderDraft(await dispatch(fresh(seed, catalogue)));

function buildDraft(seed: DraftSeed, catalogue: Catalogue) {
  if ('deliver' in seed || 'editOrder' in seed) return ofOrder(seed, catalogue);
  if ('copyOf' in seed) return copyOf(seed.copyOf, catalogue);
  if ('returnOf' in seed) return returnOf(seed.returnOf, catalogue);
  if ('purchase' in seed) return batchReturn(seed, catalogue);
  if ('card' in seed) return forCard(seed, catalogue);
  if ('settle' in seed) return settling(seed.settle, catalogue);
  return (seed.asOrder ? freshOrder : fresh)(seed, catalogue);
}

/** Only a return needs the server, to learn what is left to return. */
export const draftFromSeed =
  (seed: DraftSeed, catalogue: Catalogue): DraftThunk =>
  async (dispatch, getState) => {
    const built = await dispatch(buildDraft(seed, catalogue));
    const {staff} = selectSession(getState())!;
    const lists = catalogue.lists();
    const draft =
      'copyOf' in seed || 'returnOf' in seed
        ? fromOwnPlaces(built, staff, lists)
        : built;
    const config = {
      ...selectEntryConfigOf(getState())(draft.type),
      ...ownDefaults(staff, lists),
    };
    return withCurrentNames(
      withDefaults(withoutDeactivatedPlaces(draft, lists), config, lists),
      catalogue,
    );
  };

import type {
  DocumentSummary,
  PostedDocument,
} from '@stockslip/core/documents/document';
import type {DocumentType} from '@stockslip/core/documents/types';
import {setBookQuantities} from '@stockslip/core/drafts/count';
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
import {withDefaults} from '@stockslip/core/drafts/header';
import {seededLine, type LineSeed} from '@stockslip/core/drafts/lines';
import {withTally} from '@stockslip/core/drafts/returns';
import {v4 as newId} from 'uuid';
import {request} from '../../services/api';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {selectEntryConfigOf} from '../entryConfig/selectors';
import {selectSession} from '../session/selectors';
import {booksAtHand} from './countBooks';
import {withCurrentNames} from './names';
import {selectDraftOwner} from './selectors';

interface FreshSeed {
  type: DocumentType;
  partner?: Named | null;
  lines?: LineSeed[];
}

/** What a new draft starts from. */
export type DraftSeed =
  FreshSeed | {copyOf: PostedDocument} | {returnOf: DocumentSummary};

type Grow = AppThunk<Promise<Draft>>;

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

const fresh =
  ({type, partner, lines = []}: FreshSeed): Grow =>
  async (dispatch, getState) => {
    const pricing = {
      source: selectEntryConfigOf(getState())(type).priceSource,
    };
    return {
      ...emptyDraft(dispatch(newOrigin(type))),
      partner: partner ? namedOf(partner) : null,
      lines: lines.map((line, index) =>
        seededLine(type, {...line, id: String(index)}, pricing),
      ),
    };
  };

const returnable = (id: string) => request('listReturnable', {params: {id}});

const copyOf =
  (document: PostedDocument, catalogue: Catalogue): Grow =>
  async dispatch => {
    const productIds = document.lines.flatMap(line => line.productId ?? []);
    const copy = copyDraft(
      dispatch(newOrigin(document.type)),
      document,
      await catalogue.products(productIds),
      catalogue.lists().accounts,
    );
    if (copy.source) {
      const {tally} = await dispatch(returnable(copy.source.id));
      return withTally(copy, copy.source.id, tally);
    }
    return setBookQuantities(
      copy,
      await dispatch(booksAtHand(copy, productIds, catalogue)),
    );
  };

const returnOf =
  (document: DocumentSummary, catalogue: Catalogue): Grow =>
  async dispatch => {
    const type = returnTypeOf(document.type);
    if (!type) throw new Error(`A ${document.type} cannot be returned`);
    const left = await dispatch(returnable(document.id));
    const products = await catalogue.products(
      left.items.map(item => item.productId),
    );
    return returnDraft(dispatch(newOrigin(type)), document, left, products);
  };

function grow(seed: DraftSeed, catalogue: Catalogue) {
  if ('copyOf' in seed) return copyOf(seed.copyOf, catalogue);
  if ('returnOf' in seed) return returnOf(seed.returnOf, catalogue);
  return fresh(seed);
}

/** Only a return needs the server, to learn what is left to return. */
export const draftFromSeed =
  (seed: DraftSeed, catalogue: Catalogue): Grow =>
  async (dispatch, getState) => {
    const draft = await dispatch(grow(seed, catalogue));
    const config = selectEntryConfigOf(getState())(draft.type);
    const lists = catalogue.lists();
    // No refund can go through the source's account once that has been deactivated.
    const isClosed =
      draft.source &&
      lists.accounts.some(
        ({id, active}) => id === draft.account?.id && !active,
      );
    return withCurrentNames(
      withDefaults(isClosed ? {...draft, account: null} : draft, config, lists),
      catalogue,
    );
  };

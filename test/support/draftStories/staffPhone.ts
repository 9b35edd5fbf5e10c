import {
  productsToBound,
  withinBought,
} from '@stockslip/core/drafts/boughtPrices';
import {withCashRounding} from '@stockslip/core/drafts/checkout';
import {setPartner} from '@stockslip/core/drafts/header';
import {
  addProduct,
  changeLine,
  withFigures,
  withUnit,
} from '@stockslip/core/drafts/lines';
import {withChosenRate} from '@stockslip/core/drafts/usualRates';
import {can} from '@stockslip/core/roles/permissions';
import {
  fetchEarlierBooks,
  localBookQuantities,
  moveDraft,
} from '../../../app/src/features/drafts/countBooks';
import {editDraft} from '../../../app/src/features/drafts/draftActions';
import {draftEvents} from '../../../app/src/features/drafts/draftsReducer';
import {newLineId} from '../../../app/src/features/drafts/newLineId';
import {postDraft} from '../../../app/src/features/drafts/posting';
import {
  priceForPartner,
  priceProblemsOf,
  pricingFor,
} from '../../../app/src/features/drafts/repricing';
import {draftFromSeed} from '../../../app/src/features/drafts/seeds';
import {entryConfigsReceived} from '../../../app/src/features/entryConfig/entryConfigSlice';
import {selectEntryConfigOf} from '../../../app/src/features/entryConfig/selectors';
import {selectSession} from '../../../app/src/features/session/selectors';
import {request} from '../../../app/src/services/api';
import {createCatalogue} from '../../../app/src/sync/catalogue';
import {createPuller} from '../../../app/src/sync/puller';
import {memorySqlite} from '../../../dev/browser/sqlite/memorySqlite';
import {faultyPhone} from '../faultyPhone';

/** What the editor's controls do to one draft, by the calls that its screens make. */
function editorOf(phone, id) {
  const {dispatch, catalogue} = phone;
  const draft = () => phone.entry(id).draft;
  const edit = change =>
    dispatch(
      editDraft(id, current =>
        withCashRounding(
          change(current),
          phone.company,
          catalogue.lists().accounts,
        ),
      ),
    );
  const pricingOf = productIds =>
    dispatch(pricingFor(draft(), productIds, catalogue));

  /** What an open editor asks the server after a change. */
  async function catchUp() {
    if (!phone.hasSignal()) return;
    await dispatch(fetchEarlierBooks(id));
    for (const productId of productsToBound(draft())) {
      const query = {productId, partnerId: draft().partner?.id};
      const {bought} = await phone.ask('getBought', {query});
      edit(current => withinBought(current, new Map([[productId, bought]])));
    }
  }

  const change = how => (edit(how), catchUp());

  return {
    phone,
    draft,
    edit,
    catchUp,
    set: fields => edit(current => ({...current, ...fields})),
    move: how => dispatch(moveDraft(id, how, catalogue)).then(catchUp),

    async choosePartner(partner) {
      edit(current => setPartner(current, partner));
      await dispatch(priceForPartner(id, catalogue));
      await catchUp();
    },

    /** Gives the line that it went on, if any. */
    async scan(product, pack) {
      const before = draft().lines;
      const books = await dispatch(
        localBookQuantities(draft(), [product.id], catalogue),
      );
      const addition = {
        lineId: newLineId(),
        product,
        pack,
        onHand: books.get(product.id),
      };
      const pricing = await pricingOf([product.id]);
      edit(current => addProduct(current, addition, pricing));
      const line = draft().lines.find((each, at) => each !== before[at]);
      await catchUp();
      return line;
    },

    type: ({id: lineId}, figures) =>
      change(current =>
        changeLine(current, lineId, line => {
          const {qty, price, discount} = line;
          return withFigures(line, {qty, price, discount, ...figures});
        }),
      ),

    async chooseRate({id: lineId, productId}, rate) {
      const pricing = await pricingOf([productId]);
      const product = await catalogue.product(productId);
      await change(current =>
        changeLine(current, lineId, line =>
          withChosenRate(current, line, rate?.id ?? null, product, pricing),
        ),
      );
    },

    async chooseUnit({id: lineId}, product, pack) {
      const pricing = await pricingOf([product.id]);
      await change(current =>
        changeLine(current, lineId, line =>
          withUnit(current, line, {product, pack}, pricing),
        ),
      );
    },
  };
}

/** A signed-in phone with its copy of the catalogue, and no screens. */
export async function staffPhone(user, serverClock, clockErrorMs) {
  const now = () => new Date(+serverClock.now() + clockErrorMs);
  const device = Object.assign(faultyPhone(), {now});
  // Node dates a reply by the real clock, not by the one that the story sets.
  async function asOfStory(act) {
    const result = await act.perform();
    result?.headers?.set('date', serverClock.now().toUTCString());
    return result;
  }
  device.mend = () => void (device.fault = asOfStory);
  device.mend();
  const app = await device.start(user);
  const {dispatch, getState} = app;
  const {company, staff} = selectSession(getState());
  const ask = (route, parts?) => dispatch(request(route, parts));
  const configOf = type => selectEntryConfigOf(getState())(type);

  const catalogue = createCatalogue(memorySqlite(), staff.id);
  const {pull} = createPuller({
    catalogue,
    clock: {now},
    async fetchPage(cursor) {
      const page = await ask('pullChanges', {query: {cursor}});
      dispatch(
        entryConfigsReceived({
          companyId: company.id,
          configs: page.entryConfigs,
        }),
      );
      return page;
    },
    onFailure(error) {
      throw error;
    },
  });

  const phone = {
    ...app,
    device,
    staff,
    company,
    catalogue,
    ask,
    pull,
    configOf,
    hasSignal: () => device.online,
    grow: seed => dispatch(draftFromSeed(seed, catalogue)),
    reopen: ({id}) => editorOf(phone, id),

    async open(seed) {
      const draft = await phone.grow(seed);
      dispatch(draftEvents.opened(draft));
      const editor = phone.reopen(draft);
      editor.set({});
      await editor.catchUp();
      return editor;
    },

    post({id, type}) {
      const {requiredFields} = configOf(type);
      const waiveLimit = can(staff.roles, 'waiveAnyAmount')
        ? null
        : company.waiveLimit;
      return dispatch(
        postDraft(id, {
          rules: {requiredFields, waiveLimit},
          priceProblems: draft => dispatch(priceProblemsOf(draft, catalogue)),
        }),
      );
    },
  };
  return phone;
}

import type {FieldProblems} from '@stockslip/core/checks/problems';
import type {Draft} from '@stockslip/core/drafts/draft';
import {linesToPost} from '@stockslip/core/drafts/partialDelivery';
import {pricedForPartner} from '@stockslip/core/drafts/partnerPrices';
import {isSelling, type Pricing} from '@stockslip/core/drafts/prices';
import {
  withRatesInStep,
  type RatedRecords,
} from '@stockslip/core/drafts/usualRates';
import {offOrderProblems} from '@stockslip/core/orders/drafts';
import {
  limitProblems,
  linesBelowLimit,
  priceLimitOf,
} from '@stockslip/core/prices/priceLimit';
import {canPost} from '@stockslip/core/roles/permissions';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {selectEntryConfigOf} from '../entryConfig/selectors';
import {selectSession} from '../session/selectors';
import {editDraft} from './draftActions';
import {readPricing} from './pricing';
import {selectDraft} from './selectors';

/** What it takes to price those products on that draft. */
export const pricingFor =
  (
    {type, partner}: Pick<Draft, 'type' | 'partner'>,
    productIds: string[],
    catalogue: Catalogue,
    source?: Pricing['source'],
  ): AppThunk<Promise<Pricing>> =>
  (_dispatch, getState) => {
    const {company, staff} = selectSession(getState())!;
    return readPricing(catalogue, {
      source: source ?? selectEntryConfigOf(getState())(type).priceSource,
      company,
      priceLimit: priceLimitOf(company, staff.roles, type),
      type,
      partnerId: partner?.id,
      productIds,
    });
  };

export const ratedRecordsOf =
  (draft: Draft, catalogue: Catalogue): AppThunk<Promise<RatedRecords>> =>
  async dispatch => {
    const productIds = draft.lines.map(line => line.productId);
    const pricing = await dispatch(pricingFor(draft, productIds, catalogue));
    const products = await catalogue.products(
      pricing.tax || isSelling(draft.type) ? productIds : [],
    );
    return {pricing, products, categories: catalogue.lists().categories};
  };

/** The edit is dropped if the partner has changed while the records were being read. */
const editWithRecords =
  (
    id: string,
    catalogue: Catalogue,
    edit: (draft: Draft, records: RatedRecords) => Draft,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const draft = selectDraft(getState(), id);
    if (!draft) return;
    const records = await dispatch(ratedRecordsOf(draft, catalogue));
    dispatch(
      editDraft(id, current =>
        current.partner?.id === draft.partner?.id
          ? edit(current, records)
          : current,
      ),
    );
  };

/** Gives the lines the tax rates and prices that go with the draft's partner. */
export const priceForPartner = (id: string, catalogue: Catalogue) =>
  editWithRecords(id, catalogue, (draft, records) =>
    draft.sendState === 'unsent' ? pricedForPartner(draft, records) : draft,
  );

export const followRates = (id: string, catalogue: Catalogue) =>
  editWithRecords(id, catalogue, withRatesInStep);

/** The lines that go beyond the seller's limit, or for a keeper leave their order's prices. With no signal, only this stands between them and a printed slip. */
export const priceProblemsOf =
  (draft: Draft, catalogue: Catalogue): AppThunk<Promise<FieldProblems>> =>
  async (dispatch, getState) => {
    const {company, staff} = selectSession(getState())!;
    if (!canPost(staff.roles, draft.type) && draft.delivers)
      return offOrderProblems(draft);
    if (!priceLimitOf(company, staff.roles, draft.type)) return {};
    const {products, pricing} = await dispatch(
      ratedRecordsOf(draft, catalogue),
    );
    return limitProblems(
      linesBelowLimit(saleOf(draft), products, () => pricing),
    );
  };

export const saleOf = (draft: Draft) => ({
  taxIncluded: draft.taxIncluded,
  cardDiscount: draft.memberCard?.discount,
  lines: linesToPost(draft),
});

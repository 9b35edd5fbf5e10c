import type {Draft} from '@stockslip/core/drafts/draft';
import {reprice, type Pricing} from '@stockslip/core/drafts/prices';
import {
  withRatesInStep,
  withUsualRates,
  type RatedRecords,
} from '@stockslip/core/drafts/usualRates';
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
  (_dispatch, getState) =>
    readPricing(catalogue, {
      source: source ?? selectEntryConfigOf(getState())(type).priceSource,
      company: selectSession(getState())!.company,
      type,
      partnerId: partner?.id,
      productIds,
    });

export const ratedRecordsOf =
  (draft: Draft, catalogue: Catalogue): AppThunk<Promise<RatedRecords>> =>
  async dispatch => {
    const productIds = draft.lines.map(line => line.productId);
    const pricing = await dispatch(pricingFor(draft, productIds, catalogue));
    const products = await catalogue.products(pricing.tax ? productIds : []);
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

/** Gives the lines the tax rates and last prices that go with the draft's partner. */
export const priceForPartner = (id: string, catalogue: Catalogue) =>
  editWithRecords(id, catalogue, (draft, records) =>
    draft.sendState === 'unsent'
      ? reprice(withUsualRates(draft, records), records.pricing.lastPrices)
      : draft,
  );

export const followRates = (id: string, catalogue: Catalogue) =>
  editWithRecords(id, catalogue, withRatesInStep);

import type {Batch} from '@stockslip/core/batches/batch';
import type {ApiError} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import {sideOf} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {
  foreseenBatches,
  foreseenOverLimit,
  foreseenShortage,
} from '@stockslip/core/waiting/foreseen';
import type {AppThunk} from '../../store/types';
import type {Catalogue} from '../../sync/catalogue';
import {selectEntryConfigOf} from '../entryConfig/selectors';
import {selectSession} from '../session/selectors';

/** What the device can tell of a draft that the server has not seen. */
export interface Outlook {
  /** Its partner's, for the slip. */
  balanceBefore?: string;
  /** By line id, also for the slip. */
  batches?: Record<string, Batch[]>;
  shortage?: ApiError;
  overLimit?: ApiError;
}

export const outlookOf =
  (draft: Draft, catalogue: Catalogue): AppThunk<Promise<Outlook>> =>
  async (_dispatch, getState, {clock, crashReports}) => {
    const {allowNegative} = selectEntryConfigOf(getState())(draft.type);
    const {company, staff} = selectSession(getState())!;
    const today = dayIn(company.timeZone, clock.now());
    // Anywhere else, another till may have sold those batches meanwhile.
    const isOwn = draft.warehouse?.id === staff.ownWarehouseId;
    const productIds = draft.lines.map(line => line.productId);
    const side = sideOf(draft);
    try {
      const [held, partner] = await catalogue.withCounted(() =>
        Promise.all([
          catalogue.heldOf(productIds, draft.warehouse?.id),
          draft.partner && catalogue.partner(draft.partner.id),
        ]),
      );
      return {
        balanceBefore: side && partner?.[side],
        batches: isOwn ? foreseenBatches(draft, held, today) : undefined,
        shortage: foreseenShortage(draft, held, {today, allowNegative}),
        overLimit: partner ? foreseenOverLimit(draft, partner) : undefined,
      };
    } catch (error) {
      // A copy that cannot be read must not stop a sale from being kept.
      crashReports.record({kind: 'storage_failed', error});
      return {};
    }
  };

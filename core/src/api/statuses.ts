import type {RefusalCode} from '../checks/refusal';

/** The HTTP status that answers each refusal. */
export const REFUSAL_STATUS: Record<RefusalCode, number> = {
  invalid: 400,
  unreadable_file: 400,
  unauthorized: 401,
  wrong_code: 401,
  forbidden: 403,
  sign_up_closed: 403,
  not_found: 404,
  duplicate: 409,
  last_owner: 409,
  insufficient_stock: 409,
  book_changed: 409,
  over_return: 409,
  id_reused: 409,
  has_returns: 409,
  credit_limit: 409,
  period_locked: 409,
  too_far_back: 409,
  photos_full: 409,
  too_large: 413,
  rate_limited: 429,
  sms_used_up: 429,
  internal: 500,
  unavailable: 503,
  code_not_sent: 503,
};

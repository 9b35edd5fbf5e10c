import type {ApiError} from '@stockslip/core/api/errors';

/**
 * Why a call failed, as plain data that the store can hold. `offline` covers
 * every case in which Stockslip gave no verdict: no network, a timeout, a 5xx,
 * or a page from some other server. The request may still have been carried out.
 */
export type Failure = (
  ApiError | {code: 'offline' | 'unexpected'; fields?: undefined}
) & {
  /** Null when no reply came. */
  status: number | null;
};

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  'status' in error;

export const asFailure = (error: unknown): Failure =>
  isFailure(error) ? error : {code: 'unexpected', status: null};

export const isOffline = (error: unknown) =>
  asFailure(error).code === 'offline';

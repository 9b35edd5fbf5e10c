import {isPlainObject} from '@reduxjs/toolkit';
import {Refusal, type ApiError} from '@stockslip/core/checks/refusal';

/**
 * Why a call failed, as plain data that the store can hold. `offline` covers
 * every case in which Stockslip gave no verdict: no network, a timeout, a 5xx,
 * or a page from some other server. The request may still have been carried out.
 * `not_stored` is of what had to wait for the server, and could not be kept.
 */
export type Failure = (
  ApiError | {code: 'offline' | 'unexpected' | 'not_stored'; fields?: undefined}
) & {
  /** Null when no reply came. */
  status: number | null;
  /** Which must be updated before the two can work together. Until then, all waits as it does with no signal. */
  tooOld?: TooOld;
};

export type TooOld = 'app' | 'server';

/** Libraries' errors have a `code` too, but only ours are plain objects. */
const hasCode = (error: unknown): error is Failure | ApiError =>
  isPlainObject(error) && 'code' in error;

/** A refusal made on the phone, thrown or kept as data, reads like one of the server's. */
export function asFailure(error: unknown): Failure {
  const given = error instanceof Refusal ? error.body.error : error;
  return {status: null, ...(hasCode(given) ? given : {code: 'unexpected'})};
}

export const isOffline = (error: unknown) =>
  asFailure(error).code === 'offline';

/** There is no such record, or none that this user may see. */
export const isUnseen = (error: unknown) =>
  ['not_found', 'forbidden'].includes(asFailure(error).code);

/** Whether the server turned a request down. A reply that comes after sign-out is reported as `unauthorized`, whatever it said. */
export const isRefusal = (failure: Failure): failure is Failure & ApiError =>
  !['offline', 'unexpected', 'not_stored', 'unauthorized'].includes(
    failure.code,
  );

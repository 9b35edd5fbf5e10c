import {ApiFailure} from '../../dev/apiClient';

/** The status and error of a call that should be refused. */
export async function refusal(call: Promise<unknown>) {
  try {
    await call;
  } catch (failure) {
    if (failure instanceof ApiFailure)
      return {status: failure.status, ...failure.error};
    throw failure;
  }
  throw new Error('The call was not refused.');
}

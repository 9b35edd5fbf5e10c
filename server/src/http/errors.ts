import {REFUSAL_STATUS} from '@stockslip/core/api/statuses';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isDatabaseAway, isOverflow, isTransactionConflict} from '../db/errors';

const DISK_FULL = '53100';

export function toRefusal(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  const {statusCode = 500} = error;
  if (statusCode === 413)
    return new Refusal('too_large', 'The request is too large.');
  if (statusCode < 500)
    return new Refusal('invalid', error.message, {fields: {body: 'invalid'}});
  if (isOverflow(error))
    return new Refusal('invalid', 'A total or a balance would be too large.', {
      fields: {body: 'too_large'},
    });
  if (error.code === DISK_FULL)
    return new Refusal('unavailable', 'The database’s disk is full.');
  if (isDatabaseAway(error))
    return new Refusal(
      'unavailable',
      'The database cannot be reached. Try again shortly.',
    );
  if (isTransactionConflict(error))
    return new Refusal('unavailable', 'The books are busy. Try again shortly.');
  return new Refusal('internal', 'The server failed. Its log says why.');
}

export function sendError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {code, body} = toRefusal(error);
  const status = REFUSAL_STATUS[code];
  if (status >= 500) request.log.error({err: error}, body.error.message);
  if ('retryAfter' in body.error)
    reply.header('retry-after', body.error.retryAfter);
  // A download may have named its file before it failed.
  reply.removeHeader('content-disposition');
  reply.code(status).type('application/json').send(body);
}

export const sendNotFound = (request: FastifyRequest, reply: FastifyReply) =>
  sendError(new Refusal('not_found', 'No such route.'), request, reply);

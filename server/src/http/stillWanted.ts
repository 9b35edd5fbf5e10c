import type {FastifyReply} from 'fastify';
import {tooOften} from '../auth/limits';

/**
 * For a request that has waited for its turn. A device that gave up meanwhile has
 * been told that nothing was posted, and its draft may be changed or gone by now.
 */
export function requireStillWanted(reply: FastifyReply) {
  if (reply.raw.destroyed) throw tooOften(1);
}

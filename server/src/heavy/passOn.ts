import {Refusal} from '@stockslip/core/checks/refusal';
import type {FastifyInstance} from 'fastify';
import {tooOften} from '../auth/limits';
import {MINUTE, type Clock} from '../clock';
import {LongJson} from '../http/bodies';
import type {PassOn} from '../http/serve';
import {requireStillWanted} from '../http/stillWanted';
import {createWorker} from '../workers/createWorker';
import type {Answer, Job} from './job';

/** Each waits with its body in memory. A company that has none waiting is never refused. */
const MOST_OF_A_COMPANY = 20;
const MOST_IN_ALL = 60;
const RETRY_SECONDS = 10;

function jsonOf(body: unknown) {
  if (body instanceof LongJson) return body.bytes;
  return body === undefined ? body : Buffer.from(JSON.stringify(body));
}

/** Has heavy requests answered by the books' worker, one at a time, so that no sale waits for one and their memory does not add up. */
export function passingOn(
  app: FastifyInstance,
  databaseUrl: string,
  clock: Clock,
): PassOn {
  const worker = createWorker({
    script: new URL('booksWorker.js', import.meta.url),
    heapMb: 512,
    idleMs: 5 * MINUTE,
    tooLarge: () =>
      new Refusal('too_large', 'This is too much to work out at once.'),
  });
  app.addHook('onClose', async () => worker.stop());

  return async ({method}, {url, body}, reply, {sessionId, companyId}) => {
    const own = worker.size(companyId);
    if (own >= MOST_OF_A_COMPANY || (own > 0 && worker.size() >= MOST_IN_ALL))
      throw tooOften(RETRY_SECONDS);

    const json = jsonOf(body);
    const job: Job = {method, url, json, sessionId, now: clock(), databaseUrl};
    const onTurn = () => requireStillWanted(reply);
    let answer: Answer;
    do answer = await worker.ask<Answer>(companyId, job, {onTurn});
    while (answer === 'blocked');
    reply.code(answer.status).type('application/json; charset=utf-8');
    return answer.json;
  };
}

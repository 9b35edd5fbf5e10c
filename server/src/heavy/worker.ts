import {BOOK_AREAS} from '../bookAreas';
import {loadSession} from '../auth/caller';
import {openPool, queryBuilder} from '../db/database';
import {isLockTimeout} from '../db/errors';
import {createApp} from '../http/app';
import {requireAccess, type Guard} from '../http/guard';
import {createServe, servingFrom} from '../http/serve';
import {answerJobs} from '../workers/answerJobs';
import type {Answer, Job} from './job';

/** The server's own routes, with no port. It takes one job at a time. */
async function openBooks(first: Job) {
  let job = first;
  let failure: Error | undefined;

  const pool = openPool(job.databaseUrl, 2);
  // A job that waits for its own company must not keep other companies' jobs waiting too.
  pool.on('connect', client => {
    client.query(`set lock_timeout = '2s'`).catch(() => {});
  });

  const app = await createApp('loopback', {level: 'silent'});
  app.addHook('onError', async (_request, _reply, error) => {
    failure = error;
  });
  // Read again, since someone may be signed out or lose a role while their job waits.
  const guard: Guard = access => async request => {
    request.session = await loadSession(pool, job.sessionId);
    requireAccess(request.session, access);
  };
  const serve = createServe({app, ...servingFrom(pool), guard});
  const db = queryBuilder(pool);
  for (const serveArea of BOOK_AREAS)
    serveArea({serve, db, pool, clock: () => job.now});

  return async (next: Job): Promise<Answer> => {
    job = next;
    failure = undefined;
    const {statusCode, rawPayload} = await app.inject({
      method: job.method,
      url: job.url,
      headers: {'content-type': 'application/json'},
      payload: job.json,
    });
    if (isLockTimeout(failure)) return 'blocked';
    // The server words it and logs it, as it does its own.
    if (failure) throw failure;
    return {status: statusCode, json: rawPayload};
  };
}

let answer: Awaited<ReturnType<typeof openBooks>> | undefined;

answerJobs(async (job: Job) => (answer ??= await openBooks(job))(job));

import {
  refusesReader,
  type ParsedOf,
  type ReplyOf,
  type Route,
} from '@stockslip/core/api/route';
import {parseOrRefuse} from '@stockslip/core/checks/refusal';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteOptions,
} from 'fastify';
import type {Readable} from 'node:stream';
import type pg from 'pg';
import {z} from 'zod';
import {forbidden, type Caller, type Session} from '../auth/caller';
import {queryBuilder} from '../db/database';
import {isTransactionConflict} from '../db/errors';
import {sharesOf} from '../db/shares';
import {TooHeavy} from '../heavy/weigh';
import type {Live} from '../live/live';
import {acceptBytes, bodyLimitOf, LongJson} from './bodies';
import {ownsIn, requireOwnFilters, type OwnershipCheck} from './filters';
import type {Guard} from './guard';
import {requireStillWanted} from './stillWanted';
import {inputsOf} from './strict';

type Identity<R extends Route> = R['access'] extends 'public'
  ? unknown
  : {
      session: Session;
      caller: R['access'] extends 'user' ? Caller | null : Caller;
    };

/** `reply` is there to set a status or headers; the handler's result is the body. */
export type RouteCall<R extends Route> = ParsedOf<R> &
  Identity<R> & {request: FastifyRequest; reply: FastifyReply};

type Result<R extends Route> = R extends {download: true}
  ? Uint8Array | Readable
  : ReplyOf<R>;

/** Answers one route of the contract, once access has been checked and the input parsed. */
export type Serve = <R extends Route>(
  route: R,
  handler: (call: RouteCall<R>) => Promise<Result<R>>,
  options?: {
    /** The handler reads the session in its own round trip. Of `caller`, it may then trust only the ids. */
    rereadsSession: boolean;
  },
) => void;

/** Has a request answered elsewhere, and gives the body of its reply. */
export type PassOn = (
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
  by: {sessionId: string; companyId: string},
) => Promise<Buffer>;

const MOST_TRIES = 3;

/** In `?type=&from=`, neither is asked for. */
const withoutBlanks = (query: unknown) =>
  Object.fromEntries(
    Object.entries(query ?? {}).filter(([, value]) => value !== ''),
  );

function callReader(route: Route) {
  const inputs = inputsOf(route);
  const bodySchema = z.compile(inputs.body);
  return (request: FastifyRequest, reply: FastifyReply) => {
    const {params, query, body, session} = request;
    return {
      request,
      reply,
      session,
      caller: session?.caller,
      params: route.params && parseOrRefuse(route.params, params),
      query: parseOrRefuse(inputs.query, withoutBlanks(query)),
      body: route.uploadLimit
        ? (body ?? Buffer.alloc(0))
        : parseOrRefuse(bodySchema, body),
    };
  };
}

/** A handler changes a company in one transaction, so one that PostgreSQL has undone can simply run again. */
async function retryingConflicts<Done>(
  work: () => Promise<Done>,
  {log}: FastifyRequest,
) {
  for (let tries = 1; ; tries++) {
    try {
      return await work();
    } catch (err) {
      if (!isTransactionConflict(err) || tries === MOST_TRIES) throw err;
      log.error(
        {err},
        'The database undid a request, which is being tried again.',
      );
    }
  }
}

interface Serving {
  app: FastifyInstance;
  owns: OwnershipCheck;
  shares?: ReturnType<typeof sharesOf>;
  guard: Guard;
  /** The books' worker has none: the server tells of what that has changed. */
  live?: Live;
  /** Takes the requests that prove too heavy. */
  passOn?: PassOn;
}

/** The part of serving that needs the database. */
export const servingFrom = (pool: pg.Pool) => ({
  owns: ownsIn(queryBuilder(pool)),
  shares: sharesOf(pool),
});

export function createServe(serving: Serving): Serve {
  const {app, owns, shares, guard, live, passOn} = serving;

  return (route, handler, {rereadsSession} = {rereadsSession: false}) => {
    const changesCompany =
      route.method !== 'GET' &&
      route.access !== 'user' &&
      !route.changesNothing;
    // Files and mail spend their time waiting for other things than the database.
    const takesShare = changesCompany && !route.uploadLimit && !route.mails;
    const callOf = callReader(route);

    async function answer(request: FastifyRequest, reply: FastifyReply) {
      // A handler that reads the session again judges the roles that it finds.
      const caller = !rereadsSession && request.session?.caller;
      if (caller && refusesReader(route, caller.roles)) throw forbidden();
      if (request.body instanceof LongJson) throw new TooHeavy();
      const call = callOf(request, reply);
      if (call.query && call.caller)
        await requireOwnFilters(owns, call.caller.companyId, call.query);
      reply.code(route.status ?? 200);
      const work = () =>
        retryingConflicts(
          () => handler(call as unknown as RouteCall<typeof route>),
          request,
        );
      if (!takesShare || !shares || !call.caller) return work();
      return shares.toChange(call.caller.companyId, () => {
        requireStillWanted(reply);
        return work();
      });
    }

    const options: RouteOptions = {
      method: route.method,
      url: route.path,
      bodyLimit: bodyLimitOf(route),
      config: {passesOn: Boolean(passOn) && !route.download},
      onRequest:
        route.access === 'public' ? [] : guard(route.access, rereadsSession),
      async handler(request, reply) {
        const {session} = request;
        const companyId = session?.caller?.companyId;
        let result: unknown;
        try {
          result = await answer(request, reply);
        } catch (error) {
          if (!(error instanceof TooHeavy && passOn && companyId)) throw error;
          const by = {sessionId: session.id, companyId};
          result = await passOn(route, request, reply, by);
        }
        if (changesCompany && companyId) live?.announce(companyId);
        return reply.send(result);
      },
    };
    if (route.uploadLimit)
      app.register(async scope => void acceptBytes(scope).route(options));
    else app.route(options);
  };
}

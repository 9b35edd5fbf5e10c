import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export const LOG_LEVELS = ['info', 'error', 'silent'] as const;

export interface LogOptions {
  /** At `info` there is a line for each request; at `error`, only for failures. */
  level: (typeof LOG_LEVELS)[number];
  stream?: {write(line: string): void};
}

/** Errors quote the values that they choked on, so what is logged is their kind and where they arose. */
const describeError = (error: FastifyError) => ({
  type: error.name,
  code: error.code,
  message: error.message.replace(/: ".*/s, ''),
  stack: (error.stack?.match(/^ +at .*/gm) ?? []).join('\n'),
});

class OneLinePerRequest extends LogController {
  override incomingRequest() {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    request.log.info({
      method: request.method,
      // The route's pattern is logged, since the URL itself would reveal what was searched for.
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      staffId: request.session?.caller?.staffId,
      err: error ?? undefined,
    });
  }
}

export const logging = (log: LogOptions) =>
  ({
    logger: {...log, base: null, serializers: {err: describeError}},
    logController: new OneLinePerRequest(),
  }) satisfies FastifyServerOptions;

import type {
  FastifyError,
  FastifyInstance,
  FastifyServerOptions,
} from 'fastify';

export interface LogOptions {
  /** At `info` there is a line for each request; at `error`, only for failures. */
  level: 'info' | 'error' | 'silent';
  stream?: {write(line: string): void};
}

/** Errors quote the values that they choked on, so what is logged is their kind and where they arose. */
const describeError = (error: FastifyError & {constraint?: string}) => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  message: error.message.replace(/: ".*/s, ''),
  stack: (error.stack?.match(/^ +at .*/gm) ?? []).join('\n'),
});

export const loggerOptions = (
  log: LogOptions,
): FastifyServerOptions['logger'] => ({
  ...log,
  base: null,
  serializers: {err: describeError},
});

/** Logs the route's pattern, since the address itself holds what was searched for. */
export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      staffId: request.session?.caller?.staffId,
    });
    done();
  });
}

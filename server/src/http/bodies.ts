import type {Route} from '@stockslip/core/api/route';
import type {FastifyInstance} from 'fastify';

const KIB = 1024;
const PUBLIC_BODY_LIMIT = 16 * KIB;
/** Twice what a document of the most lines needs. */
const BODY_LIMIT = 2048 * KIB;

export const bodyLimitOf = (route: Route) =>
  route.uploadLimit ??
  route.bodyLimit ??
  (route.access === 'public' ? PUBLIC_BODY_LIMIT : BODY_LIMIT);

/** Some 300 lines of a document. */
const MOST_LIGHT_BYTES = 32 * KIB;

/** A body that is left for the books' worker to parse. */
export class LongJson {
  constructor(readonly bytes: Buffer) {}
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A heavy request to this route goes to the books' worker. */
    passesOn?: boolean;
  }
}

/** Many clients name JSON as the type of a call that has no body, which Fastify would refuse. */
export function acceptJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) => {
      if (!text) done(null);
      else if (
        text.length > MOST_LIGHT_BYTES &&
        request.routeOptions.config.passesOn
      )
        done(null, new LongJson(Buffer.from(text)));
      else parseJson(request, text, done);
    },
  );
}

/** A file is taken for what its bytes are, whatever type the client gives it. */
export function acceptBytes(scope: FastifyInstance) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', {parseAs: 'buffer'}, (_, bytes, done) =>
    done(null, bytes),
  );
  return scope;
}

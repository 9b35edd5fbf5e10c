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

/** Many clients name JSON as the type of a call that has no body, which Fastify would refuse. */
export function acceptJson(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null),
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

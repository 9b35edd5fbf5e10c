import serveFiles from '@fastify/static';
import {APP_PATH, PATHS_TO_APP} from '@stockslip/core/api/browser';
import type {FastifyInstance} from 'fastify';
import {join} from 'node:path';

const CONTENT_POLICY = [
  "default-src 'none'",
  // SQLite and the barcode decoder are WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web and its companions write their style sheets as they run.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self'",
  "connect-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'same-origin',
  // So that the server's bare address opens with no network too.
  'service-worker-allowed': '/',
};

/** Serves the browser's app from the folder that `npm run build` put it in. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  // Each file in it is named for its contents.
  const assets = join(folder, 'assets');
  await app.register(serveFiles, {
    root: folder,
    prefix: APP_PATH,
    wildcard: false,
    index: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    setHeaders: (reply, path) =>
      reply.headers({
        ...HEADERS,
        'cache-control': path.startsWith(assets)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      }),
  });

  for (const path of PATHS_TO_APP)
    app.get(path, (_, reply) => reply.redirect(APP_PATH));
  // A script of an earlier release must fail plainly. Any other address is a screen's.
  app.get(`${APP_PATH}assets/*`, (_, reply) => reply.callNotFound());
  app.get(`${APP_PATH}*`, (_, reply) => reply.sendFile('index.html'));
}

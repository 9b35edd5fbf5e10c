import {createServer, mergeConfig, type Connect, type Plugin} from 'vite';
import {createApiClient} from './apiClient';
import {DEMO_LOGINS, loginPathOf, TAXED_LOGINS} from './demo/logins';
import type {Mailbox} from './mailbox';
import {viteConfig} from './viteConfig';

interface Options {
  apiUrl: string;
  mailbox: Mailbox;
  /** Lets a test login be used more often than the server sends codes to one address. */
  forgetSignInLimits?: () => Promise<unknown>;
  hasTaxedDemo?: boolean;
}

const answerWith =
  (produce: () => Promise<unknown>): Connect.SimpleHandleFunction =>
  (_request, response) =>
    produce().then(
      reply =>
        response
          .writeHead(200, {'content-type': 'application/json'})
          .end(JSON.stringify(reply)),
      (error: Error) =>
        response
          .writeHead(500, {'content-type': 'text/plain'})
          .end(error.message),
    );

function panelRoutes({apiUrl, mailbox, forgetSignInLimits}: Options): Plugin {
  const api = createApiClient(apiUrl);

  async function signIn(address: string) {
    await forgetSignInLimits?.();
    await api.sendCode({body: {address}});
    return api.signIn({body: {address, code: mailbox.codeFor(address)}});
  }

  return {
    name: 'panel-routes',
    configureServer({middlewares, ws}) {
      mailbox.watch(message => ws.send('mailbox:message', message));

      middlewares.use(
        '/dev/mailbox',
        answerWith(async () => mailbox.messages),
      );
      for (const login of [...DEMO_LOGINS, ...TAXED_LOGINS])
        middlewares.use(
          loginPathOf(login),
          answerWith(() => signIn(login.address)),
        );
    },
  };
}

/** Serves the app in its phone frame, and gives the page's address. */
export async function startDevPage(options: Options) {
  const port = Number(process.env.PAGE_PORT ?? 5173);
  const server = await createServer(
    mergeConfig(viteConfig(), {
      appType: 'mpa',
      plugins: [panelRoutes(options)],
      define: {
        'import.meta.env.VITE_TAXED_DEMO': Boolean(options.hasTaxedDemo),
        'import.meta.env.VITE_API_URL': JSON.stringify(options.apiUrl),
      },
      server: {host: '127.0.0.1', port, warmup: {clientFiles: ['./phone.tsx']}},
    }),
  );
  await server.listen();
  return server.resolvedUrls!.local[0]!;
}

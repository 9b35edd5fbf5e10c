import {createClock} from './clock';
import {seedDemo} from './demo/seed';
import {startDevPage} from './devPage';
import {createMailbox} from './mailbox';
import {buildMemoryServer} from './memory/server';

async function start() {
  const mailbox = createMailbox();
  const clock = createClock();
  const {app} = await buildMemoryServer({
    clock: clock.now,
    mail: mailbox.deliver,
  });
  const port = Number(process.env.PORT ?? 8080);
  const apiUrl = await app
    .listen({host: '127.0.0.1', port})
    .catch((error: Error) => {
      throw new Error(
        `The server cannot listen (${error.message}). Set PORT to a free port.`,
      );
    });

  console.log('Making the demo company…');
  const [pageUrl] = await Promise.all([
    startDevPage({apiUrl, mailbox}),
    // Fewer days than usual, since they are posted again at every start.
    seedDemo({url: apiUrl, readCode: mailbox.codeFor}, clock, 21),
  ]);
  console.log(`\n  Stockslip  ${pageUrl}\n  Server     ${apiUrl}\n`);
  console.log('  Any code signs in, and nothing is kept once this stops.\n');
}

await start().catch((error: Error) => {
  console.error(`\n${error.message}\n`);
  process.exit(1);
});

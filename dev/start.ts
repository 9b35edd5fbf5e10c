import {buildServer} from '@stockslip/server/server';
import {createClock} from './clock';
import {seedDemo, seedTaxedDemo} from './demo/seed';
import {databaseUrl, prepareDatabase, runSql} from './devDatabase';
import {startDevPage} from './devPage';
import {createMailbox} from './mailbox';

const forgetSignInLimits = () => runSql('delete from sign_in_limits');

async function start() {
  await prepareDatabase();

  const mailbox = createMailbox();
  const clock = createClock();
  const server = await buildServer({
    databaseUrl,
    // The same at every start, since a new one would sign everyone out and end open invites.
    tokenSecret: 'only for development on this machine',
    signUp: 'open',
    clock: clock.now,
    mail: mailbox.deliver,
    sms: mailbox.deliver,
  });
  const port = Number(process.env.PORT ?? 8080);
  const apiUrl = await server
    .listen({host: '127.0.0.1', port})
    .catch((error: Error) => {
      throw new Error(
        `The server cannot listen (${error.message}). Set PORT to a free port.`,
      );
    });

  console.log('Bringing the demo companies up to today…');
  await forgetSignInLimits();
  const target = {url: apiUrl, readCode: mailbox.codeFor};
  const [pageUrl] = await Promise.all([
    startDevPage({apiUrl, mailbox, forgetSignInLimits, hasTaxedDemo: true}),
    // One after the other, since each turns the server's clock back.
    seedDemo(target, clock).then(() => seedTaxedDemo(target, clock)),
  ]);
  console.log(`\n  Stockslip  ${pageUrl}\n  Server     ${apiUrl}\n`);
}

await start().catch((error: Error) => {
  console.error(`\n${error.message}\n`);
  process.exit(1);
});

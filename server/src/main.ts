import {join} from 'node:path';
import {withAdvice} from './db/advice';
import {smsSender} from './messages/sms';
import {smtpSender} from './messages/smtp';
import {buildServer} from './server';
import {readSettings, serverSettings} from './settings';

/** Less than the 30 s after which most supervisors kill. */
const SHUTDOWN_GRACE_MS = 25_000;

const blame =
  (settings: string) =>
  (error: Error): never => {
    throw new Error(`${settings} cannot be used: ${withAdvice(error)}`);
  };

async function start() {
  const settings = readSettings(serverSettings, process.env);
  const {SMTP_URL, MAIL_FROM, SMS_URL} = settings;
  const app = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    poolSize: settings.POOL_SIZE,
    rateLimit: settings.RATE_LIMIT,
    trustProxy: settings.TRUST_PROXY,
    signUp: settings.SIGN_UP,
    smsPerDay: settings.SMS_PER_DAY,
    photoMb: settings.PHOTO_MB,
    log: {level: settings.LOG_LEVEL},
    webFolder: join(import.meta.dirname, 'web'),
    mail: SMTP_URL && MAIL_FROM ? smtpSender(SMTP_URL, MAIL_FROM) : undefined,
    sms: SMS_URL ? smsSender(SMS_URL) : undefined,
  }).catch(blame('DATABASE_URL'));

  // npm passes on a signal that the whole process group has had, so one may come twice.
  const signalled = new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  await app
    .listen({host: settings.HOST, port: settings.PORT})
    .catch(blame('HOST and PORT'));

  await signalled;
  app.log.info('Finishing the requests under way');
  setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS);
  await app.close();
}

try {
  await start();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

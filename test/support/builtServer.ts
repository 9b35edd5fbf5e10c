import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import manifest from '../../package.json';
import {startMailSink} from './mailSink';
import {TOKEN_SECRET} from './tokenSecret';

const NODE_FLAGS = manifest.scripts.start.match(/--\S+/g)!.join(' ');
const KEPT_OUTPUT = 1_000_000;

export const newFolder = () => mkdtemp(join(tmpdir(), 'stockslip-'));

/** What `npm run build` makes, in a folder of its own. The browser's app is slow to build, so it must be asked for. */
export async function buildBundle({web = false, into = ''} = {}) {
  const folder = into || (await newFolder());
  const build = (workspace: string) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'build.ts', folder],
      {
        cwd: new URL(`../../${workspace}`, import.meta.url),
      },
    );
  await Promise.all([
    build('server'),
    web ? build('web') : mkdir(join(folder, 'web')),
  ]);
  return {folder, remove: () => rm(folder, {recursive: true})};
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** The built server as a process, on a free port unless PORT is given. If it stops instead, the error holds its output. */
export async function startProcess(
  folder: string,
  databaseUrl: string,
  settings: Record<string, string> = {},
) {
  const sink = await startMailSink();
  const child = spawn(process.execPath, [join(folder, 'main.js')], {
    env: {
      DATABASE_URL: databaseUrl,
      PGPASSWORD: process.env.PGPASSWORD,
      TOKEN_SECRET,
      SMTP_URL: sink.url,
      MAIL_FROM: 'books@example.com',
      NODE_OPTIONS: NODE_FLAGS,
      PORT: '0',
      RATE_LIMIT: '100000000',
      SIGN_UP: 'open',
      SMS_PER_DAY: '1000000',
      ...settings,
    },
  });
  const exited = once(child, 'close').then(async ([code]) => {
    await sink.stop();
    return code as number | null;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', text => {
      if (output.length > 2 * KEPT_OUTPUT) output = output.slice(-KEPT_OUTPUT);
      output += text;
    });

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function look() {
      const address = /listening at (http:[^"]+)"/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      resolve(address);
    });
    exited.then(code =>
      reject(new Error(`The server exited with ${code}: ${output}`)),
    );
  });

  return {
    url,
    pid: child.pid!,
    mailbox: sink.mailbox,
    output: () => output,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

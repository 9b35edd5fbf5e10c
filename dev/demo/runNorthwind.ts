import {existsSync} from 'node:fs';
import {fixed, sum} from '@stockslip/core/numbers/decimal';
import {createMailbox, type Message} from '../mailbox';
import {allPages} from './client';
import {NORTHWIND_FOLDER, NORTHWIND_OWNER, replayNorthwind} from './northwind';

const {PORT = 8080, PAGE_PORT = 5173} = process.env;
const url = `http://127.0.0.1:${PORT}`;

async function readCode(address: string) {
  const response = await fetch(`http://127.0.0.1:${PAGE_PORT}/dev/mailbox`);
  const mailbox = createMailbox();
  mailbox.messages.push(...((await response.json()) as Message[]));
  return mailbox.codeFor(address);
}

async function run(folder = NORTHWIND_FOLDER) {
  if (!existsSync(folder))
    throw new Error(
      `There is no folder ${folder}. Name the one that holds Northwind’s CSV files: npm run northwind -- <folder>`,
    );
  await fetch(`${url}/health`).catch(() => {
    throw new Error(`Nothing answers at ${url}. Start npm run dev first.`);
  });

  const api = await replayNorthwind({url, readCode}, folder);
  const partners = await allPages(api.listPartners);
  const stock = await allPages(api.listStock);
  const {counts} = await api.listWarnings();
  console.log(`
  Receivables  ${fixed(
    sum(partners, ({receivable = '0'}) => receivable),
    'amount',
  )}
  Stock value  ${fixed(
    sum(stock, ({value = '0'}) => value),
    'amount',
  )}
  Low stock    ${counts.low_stock} products

  Sign in as ${NORTHWIND_OWNER}, with the code from the mailbox.
`);
}

await run(process.argv[2]).catch((error: Error) => {
  console.error(`\n${error.message}\n`);
  process.exitCode = 1;
});

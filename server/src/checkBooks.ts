import {auditBooks} from './books/audit';
import {openPool, queryBuilder} from './db/database';
import {databaseSettings, readSettings} from './settings';

async function checkBooks() {
  const pool = openPool(
    readSettings(databaseSettings, process.env).DATABASE_URL,
    1,
  );
  const differences = await auditBooks(queryBuilder(pool)).finally(() =>
    pool.end(),
  );
  for (const {companyId, what, subject, stored, rebuilt} of differences) {
    console.log(
      `Company ${companyId}: ${what} of ${subject} is ${stored}, but adds up to ${rebuilt}`,
    );
  }
  if (differences.length > 0) process.exitCode = 1;
  else console.log('Every balance equals its ledger.');
}

checkBooks().catch((error: NodeJS.ErrnoException) => {
  console.error(`The books were not checked: ${error.message || error.code}`);
  process.exitCode = 2;
});

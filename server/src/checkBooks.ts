import {auditBooks} from './books/audit';
import {withAdvice} from './db/advice';
import {openPool, queryBuilder} from './db/database';
import {requireMigrated} from './db/migrate';
import {databaseSettings, readSettings} from './settings';

async function checkBooks() {
  const pool = openPool(
    readSettings(databaseSettings, process.env).DATABASE_URL,
    1,
  );
  const db = queryBuilder(pool);
  const differences = await requireMigrated(db)
    .then(() => auditBooks(db))
    .finally(() => pool.end());
  for (const {companyId, what, subject, stored, rebuilt} of differences) {
    console.log(
      `Company ${companyId}: ${what} of ${subject} is ${stored}, but adds up to ${rebuilt}`,
    );
  }
  if (differences.length > 0) process.exitCode = 1;
  else console.log('Every balance equals its ledger.');
}

checkBooks().catch((error: Error) => {
  console.error(`The books were not checked: ${withAdvice(error)}`);
  process.exitCode = 2;
});

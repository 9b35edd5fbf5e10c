import pg from 'pg';

// Connection, password, missing database, resources, shutdown, and a standby that only reads.
const AWAY_STATE = /^(08|28|3D|53|57|25006|25P03|55000)/;
const NETWORK_CODE = /^E(CONN|HOST|NET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)/;
// pg gives these no code.
const LOST_CONNECTION =
  /^Connection terminated|not queryable$|^timeout exceeded when|^Query read timeout/;

/** Whether an error means that PostgreSQL cannot serve anyone just now. */
export function isDatabaseAway(error: unknown) {
  if (error instanceof pg.DatabaseError)
    return AWAY_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const {code = '', syscall, message}: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    NETWORK_CODE.test(code) ||
    LOST_CONNECTION.test(message)
  );
}

export const isOverflow = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === '22003';

export const isLockTimeout = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === '55P03';

/** Whether PostgreSQL undid this work to let another's go on: a deadlock or a serialisation failure. */
export const isTransactionConflict = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  (error.code === '40P01' || error.code === '40001');

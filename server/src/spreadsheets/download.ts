import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {
  MIME_TYPES,
  type SheetFormat,
  type Spreadsheet,
} from '@stockslip/core/reports/sheet';
import type {FastifyReply} from 'fastify';
import {finished, type Writable} from 'node:stream';
import type pg from 'pg';
import {tooOften} from '../auth/limits';
import {MINUTE} from '../clock';
import type {Db} from '../db/database';
import {longRead} from '../db/longReads';
import {asAttachment} from '../http/attachment';
import {writeCsv} from './csv';
import {openSpool} from './spool';
import {writeXlsx} from './xlsx';

/** Each ends `out` when the sheet is written, and reads no faster than `out` takes it. */
export const sheetWriters: Record<
  SheetFormat,
  (sheet: Spreadsheet, out: Writable, decimalSign?: string) => Promise<void>
> = {
  csv: writeCsv,
  xlsx: writeXlsx,
};

/** Each takes room on disk until it has been read. */
const MOST_OF_A_COMPANY = 10;
const RETRY_SECONDS = 30;

const underWay = new Set<{companyId: string}>();

function admit(companyId: string) {
  const own = [...underWay].filter(other => other.companyId === companyId);
  if (own.length >= MOST_OF_A_COMPANY) throw tooOften(RETRY_SECONDS);
  const download = {companyId};
  underWay.add(download);
  return () => underWay.delete(download);
}

/**
 * The body of a reply that is a spreadsheet, read from one snapshot. It is sent
 * as it is written, but through a spool, so a slow reader holds no connection.
 * A failure part-way cuts the connection, so no short file looks whole.
 */
export async function sheetDownload(
  pool: pg.Pool,
  reply: FastifyReply,
  {fileName, format, decimalSign}: SheetOptions & {fileName: string},
  sheetOf: (db: Db) => Spreadsheet | Promise<Spreadsheet>,
) {
  const companyId = reply.request.session?.caller?.companyId ?? '';
  const leave = admit(companyId);
  const body = await openSpool().catch((error: unknown) => {
    leave();
    throw error;
  });
  body.once('close', leave);
  finished(reply.raw, () => body.destroy());

  asAttachment(reply, fileName, MIME_TYPES[format]);
  longRead(pool, 'export', companyId, async db => {
    if (body.destroyed) return;
    // From here on, so that the wait for a turn is not taken for a reader that has stalled.
    reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
    const sheet = await sheetOf(db);
    if (!body.destroyed) await sheetWriters[format](sheet, body, decimalSign);
  }).catch(error => body.destroy(error));
  return body;
}

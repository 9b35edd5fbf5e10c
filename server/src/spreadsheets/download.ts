import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {
  MIME_TYPES,
  type SheetFormat,
  type Spreadsheet,
} from '@stockslip/core/reports/sheet';
import type {FastifyReply} from 'fastify';
import {PassThrough, type Writable} from 'node:stream';
import type pg from 'pg';
import {MINUTE} from '../clock';
import type {Db} from '../db/database';
import {longRead} from '../db/longReads';
import {asAttachment} from '../http/attachment';
import {writeCsv} from './csv';
import {writeXlsx} from './xlsx';

/** Each ends `out` when the sheet is written, and reads no faster than `out` takes it. */
export const sheetWriters: Record<
  SheetFormat,
  (sheet: Spreadsheet, out: Writable, decimalSign?: string) => Promise<void>
> = {
  csv: writeCsv,
  xlsx: writeXlsx,
};

/**
 * The body of a reply that is a spreadsheet, read from one snapshot as it is
 * sent. A failure part-way cuts the connection, so no short file looks whole.
 */
export function sheetDownload(
  pool: pg.Pool,
  reply: FastifyReply,
  {fileName, format, decimalSign}: SheetOptions & {fileName: string},
  sheetOf: (db: Db) => Spreadsheet | Promise<Spreadsheet>,
) {
  asAttachment(reply, fileName, MIME_TYPES[format]);
  // A reader that has stalled must not keep other downloads waiting.
  reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());

  const body = new PassThrough();
  const companyId = reply.request.session?.caller?.companyId ?? '';
  longRead(pool, 'export', companyId, async db => {
    const sheet = await sheetOf(db);
    if (!body.destroyed) await sheetWriters[format](sheet, body, decimalSign);
  }).catch(error => body.destroy(error));
  return body;
}

import type {PdfOptions, StatementOptions} from '@stockslip/core/api/printouts';
import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {documentPrintout} from '@stockslip/core/printouts/document';
import type {Printout, StatementName} from '@stockslip/core/printouts/printout';
import {
  statementPrintout,
  type StatementFigures,
} from '@stockslip/core/printouts/statement';
import {hasDeliveryNote} from '@stockslip/core/printouts/titles';
import {printoutWording} from '@stockslip/core/printouts/wording';
import {noSuchRecord} from '@stockslip/core/records/rules';
import {reports} from '@stockslip/core/reports/definitions';
import type pg from 'pg';
import type {Caller} from '../auth/caller';
import {readOpenBills} from '../bills/list';
import type {Db} from '../db/database';
import {longRead} from '../db/longReads';
import {showDocument} from '../documents/read';
import type {ReportScope} from '../reports/query';
import {readAtOnce, readPage} from '../reports/read';
import {scopeOf} from '../reports/scope';

/** As many rows as the longest document has. */
const MOST_STATEMENT_ROWS = 5000;
/** The oldest are listed, and any others summed. */
const MOST_STATEMENT_BILLS = 1000;

export interface PartnersPrintout {
  printout: Printout;
  /** Whom it would be mailed to. */
  partnerId?: string | null;
}

export async function readDocumentPrintout(
  pool: pg.Pool,
  caller: Caller,
  id: string,
  {language, locale, deliveryNote}: PdfOptions & {deliveryNote?: boolean},
): Promise<PartnersPrintout> {
  const {company} = caller;
  const document = await showDocument(pool, caller, id);
  if (deliveryNote && !hasDeliveryNote(document))
    throw invalid({deliveryNote: 'not_allowed'});
  const wording = printoutWording(company, language, locale);
  return {
    printout: documentPrintout(document, wording, deliveryNote),
    partnerId: document.partnerId,
  };
}

async function readHolder(
  db: Db,
  {companyId, filters: {partnerId, accountId = ''}}: ReportScope,
) {
  return partnerId
    ? db
        .selectFrom('partners')
        .select(['name', 'address', 'taxNumber'])
        .where('companyId', '=', companyId)
        .where('id', '=', partnerId)
        .executeTakeFirstOrThrow(noSuchRecord)
    : db
        .selectFrom('accounts')
        .select('name')
        .where('companyId', '=', companyId)
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow(noSuchRecord);
}

async function readStatement(
  db: Db,
  name: StatementName,
  scope: ReportScope,
): Promise<StatementFigures> {
  const holder = await readHolder(db, scope);
  const {rows, totals, next} = await readPage(db, scope, {
    limit: MOST_STATEMENT_ROWS,
  });
  if (next)
    throw new Refusal(
      'statement_too_long',
      `A statement’s PDF holds up to ${MOST_STATEMENT_ROWS} documents. Choose fewer days.`,
      {limit: MOST_STATEMENT_ROWS},
    );
  const ages =
    name === 'customer-statement'
      ? await readAtOnce(db, {
          ...scope,
          name: 'receivable-ages',
          sort: 'balance',
        })
      : undefined;
  const {companyId, filters, to} = scope;
  const {side} = reports[name];
  const bills =
    side && filters.partnerId
      ? await readOpenBills(
          db,
          companyId,
          filters.partnerId,
          {side, to, limit: MOST_STATEMENT_BILLS},
          to,
        )
      : undefined;
  return {
    bills,
    name,
    from: scope.from,
    to: scope.to,
    holder,
    rows,
    totals,
    ages: ages?.totals,
  };
}

export async function readStatementPrintout(
  pool: pg.Pool,
  caller: Caller,
  name: StatementName,
  {language, locale, paper, ...selection}: StatementOptions,
  now: Date,
): Promise<PartnersPrintout> {
  const scope = scopeOf(name, selection, caller, now);
  const statement = await longRead(pool, 'report', caller.companyId, db =>
    readStatement(db, name, scope),
  );
  return {
    printout: statementPrintout(
      statement,
      printoutWording(caller.company, language, locale),
    ),
    partnerId: selection.partnerId,
  };
}

import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import {journalWords} from '@stockslip/core/journal/words';
import {
  datedFileName,
  periodOfExport,
} from '@stockslip/core/reports/datedExport';
import {reportRequest} from '@stockslip/core/reports/request';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {sheetDownload} from '../spreadsheets/download';
import {nameJournalAccount, readJournalAccounts} from './accounts';
import {journalSheet} from './sheet';

export function serveJournal({serve, db, pool, clock}: Context) {
  serve(routes.exportJournal, async ({query, caller, reply}) => {
    const {company, companyId, staffId, roles} = caller;
    const {language} = query;
    const today = dayIn(company.timeZone, clock());
    const request = reportRequest(
      'profit-and-loss',
      periodOfExport(query),
      {id: staffId, roles},
      today,
    );
    const fileName = datedFileName(journalWords[language].title, query, today);
    return sheetDownload(pool, reply, {fileName, ...query}, snapshot =>
      journalSheet(snapshot, {...request, companyId}, company, language),
    );
  });

  serve(routes.listJournalAccounts, async ({query, caller}) => ({
    items: await readJournalAccounts(db, caller.company, query.language),
  }));

  serve(
    routes.nameJournalAccount,
    async ({params: {key}, body: {name = null}, caller}) => {
      await transaction(pool, tx =>
        nameJournalAccount({tx, caller, now: clock()}, key, name),
      );
      return {key, name};
    },
  );
}

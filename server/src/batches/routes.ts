import {routes} from '@stockslip/core/api/routes';
import {
  MOST_DOCUMENTS_EXPORTED,
  recallSheet,
} from '@stockslip/core/batches/recallSheet';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {Context} from '../context';
import {sheetDownload} from '../spreadsheets/download';
import {listBatches, listExpiring} from './list';
import {readRecall} from './recall';

export function serveBatches({serve, db, pool, clock}: Context) {
  serve(routes.listBatches, ({query, caller}) =>
    listBatches(db, caller.companyId, query),
  );

  serve(routes.listExpiring, ({query, caller}) =>
    listExpiring(db, caller, dayIn(caller.company.timeZone, clock()), query),
  );

  serve(routes.getRecall, async ({query, caller}) => ({
    items: await readRecall(db, caller, query),
  }));

  serve(routes.exportRecall, async ({query, caller, reply}) => {
    const found = await readRecall(db, caller, query, MOST_DOCUMENTS_EXPORTED);
    const sheet = recallSheet(found, query.language);
    const today = dayIn(caller.company.timeZone, clock());
    const fileName = `${sheet.name} ${today}.${query.format}`;
    return sheetDownload(pool, reply, {...query, fileName}, () => sheet);
  });
}

import {routes} from '@stockslip/core/api/routes';
import {PDF_TYPE} from '@stockslip/core/printouts/printout';
import type {BookContext, Context} from '../context';
import {transaction} from '../db/transaction';
import {asAttachment} from '../http/attachment';
import type {PdfWorkers} from '../pdf/workers';
import {giveBarcodes} from './giveBarcodes';
import {readLabels} from './readLabels';

export function serveLabels({serve, pool}: Context, workers: PdfWorkers) {
  serve(routes.makeLabelsPdf, ({caller, body, reply}) =>
    workers.inTurn(caller, async maker => {
      const job = await readLabels(pool, caller, body);
      const pdf = await maker.makeLabelSheets(job);
      asAttachment(reply, `${job.title}.pdf`, PDF_TYPE);
      return pdf;
    }),
  );
}

export function serveBarcodes({serve, pool, clock}: BookContext) {
  serve(routes.giveBarcodes, ({caller, body}) =>
    transaction(pool, tx =>
      giveBarcodes({tx, caller, now: clock()}, body.items),
    ),
  );
}

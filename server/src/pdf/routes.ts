import type {PdfOptions, PriceListOptions} from '@stockslip/core/api/printouts';
import {routes} from '@stockslip/core/api/routes';
import {paperOf} from '@stockslip/core/company/company';
import {pickingPrintout} from '@stockslip/core/picking/paper';
import {orderPrintout} from '@stockslip/core/printouts/order';
import {requireFewEnoughPrices} from '@stockslip/core/printouts/priceList';
import {
  fileNameOf,
  PDF_TYPE,
  type Printout,
} from '@stockslip/core/printouts/printout';
import {printoutWording} from '@stockslip/core/printouts/wording';
import type {FastifyReply} from 'fastify';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {asAttachment} from '../http/attachment';
import {serveLabels} from '../labels/routes';
import {readOrder} from '../orders/read';
import {readPickingList} from '../picking/readList';
import {findLogo, serveLogo} from './logo';
import {mailToPartner} from './mail';
import {readDocumentPrintout, readStatementPrintout} from './read';
import {readPriceList} from './readPriceList';
import {createPdfThreads} from './threads';

export function servePdfs(context: Context) {
  const {serve, db, pool, clock} = context;
  const threads = createPdfThreads();
  serveLogo(context, threads);
  serveLabels(context, threads);

  const pdfOf = async (
    {company}: Caller,
    printout: Printout,
    {paper}: PdfOptions,
  ) =>
    threads.makePdf({
      printout,
      paper: paper ?? paperOf(company),
      logo: await findLogo(db, company.id),
    });

  function download(
    {
      caller,
      query,
      reply,
    }: {caller: Caller; query: PdfOptions; reply: FastifyReply},
    {printout}: {printout: Printout},
  ) {
    asAttachment(reply, fileNameOf(printout), PDF_TYPE);
    return pdfOf(caller, printout, query);
  }

  serve(routes.getDocumentPdf, async call =>
    download(
      call,
      await readDocumentPrintout(pool, call.caller, call.params.id, call.query),
    ),
  );

  serve(routes.getStatementPdf, async call =>
    download(
      call,
      await readStatementPrintout(
        pool,
        call.caller,
        call.params.name,
        call.query,
        clock(),
      ),
    ),
  );

  async function pricesOf(
    caller: Caller,
    whose: {partnerId?: string; priceListId?: string},
    options: PriceListOptions,
  ) {
    const figures = await transaction(
      pool,
      tx => readPriceList(tx, caller, whose, options, clock()),
      'snapshot',
    );
    const job = {...options, figures, company: caller.company};
    const printout = await threads.wordPriceList(job);
    requireFewEnoughPrices(printout);
    return {...whose, printout};
  }

  serve(routes.getPriceListPdf, async call =>
    download(
      call,
      await pricesOf(call.caller, {priceListId: call.params.id}, call.query),
    ),
  );

  serve(routes.getCustomerPricesPdf, async call =>
    download(
      call,
      await pricesOf(call.caller, {partnerId: call.params.id}, call.query),
    ),
  );

  serve(routes.mailCustomerPrices, async call => {
    const {caller, params, body} = call;
    const read = await pricesOf(caller, {partnerId: params.id}, body);
    return mailToPartner(context, call, read, () =>
      pdfOf(caller, read.printout, body),
    );
  });

  async function orderOf(caller: Caller, id: string, options: PdfOptions) {
    const {language, locale} = options;
    const order = await transaction(
      pool,
      tx => readOrder(tx, caller, id),
      'snapshot',
    );
    const wording = printoutWording(caller.company, language, locale);
    return {
      partnerId: order.partnerId,
      printout: orderPrintout(order, wording),
    };
  }

  serve(routes.getOrderPdf, async call =>
    download(call, await orderOf(call.caller, call.params.id, call.query)),
  );

  serve(routes.makePickingListPdf, async ({caller, body, reply}) => {
    const list = await transaction(
      pool,
      tx => readPickingList(tx, caller, body.orderIds, clock()),
      'snapshot',
    );
    const wording = printoutWording(caller.company, body.language, body.locale);
    const printout = pickingPrintout(list, wording);
    return download({caller, query: body, reply}, {printout});
  });

  serve(routes.mailOrder, async call => {
    const {caller, params, body} = call;
    const read = await orderOf(caller, params.id, body);
    return mailToPartner(context, call, read, () =>
      pdfOf(caller, read.printout, body),
    );
  });

  serve(routes.mailDocument, async call => {
    const {caller, params, body} = call;
    const read = await readDocumentPrintout(pool, caller, params.id, body);
    return mailToPartner(context, call, read, () =>
      pdfOf(caller, read.printout, body),
    );
  });

  serve(routes.mailStatement, async call => {
    const {caller, params, body} = call;
    const read = await readStatementPrintout(
      pool,
      caller,
      params.name,
      body,
      clock(),
    );
    return mailToPartner(context, call, read, () =>
      pdfOf(caller, read.printout, body),
    );
  });
}

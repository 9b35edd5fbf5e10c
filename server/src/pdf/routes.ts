import type {
  PdfOptions,
  PriceListOptions,
  StatementOptions,
} from '@stockslip/core/api/printouts';
import {routes} from '@stockslip/core/api/routes';
import {paperOf} from '@stockslip/core/company/company';
import {pickingPrintout} from '@stockslip/core/picking/paper';
import {orderPrintout} from '@stockslip/core/printouts/order';
import {requireFewEnoughPrices} from '@stockslip/core/printouts/priceList';
import {
  fileNameOf,
  PDF_TYPE,
  type StatementName,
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
import {
  readDocumentPrintout,
  readStatementPrintout,
  type PartnersPrintout,
} from './read';
import {readPriceList} from './readPriceList';
import {createPdfWorkers, type PdfMaker} from './workers';

type Reading = (maker: PdfMaker) => Promise<PartnersPrintout>;

export function servePdfs(context: Context) {
  const {serve, db, pool, clock} = context;
  const workers = createPdfWorkers();
  serveLogo(context, workers);
  serveLabels(context, workers);

  const print = (caller: Caller, {paper}: PdfOptions, reading: Reading) =>
    workers.inTurn(caller, async maker => {
      const read = await reading(maker);
      const pdf = await maker.makePdf({
        printout: read.printout,
        paper: paper ?? paperOf(caller.company),
        logo: await findLogo(db, caller.companyId),
      });
      return {read, pdf};
    });

  async function download(
    {
      caller,
      query,
      reply,
    }: {caller: Caller; query: PdfOptions; reply: FastifyReply},
    reading: Reading,
  ) {
    const {read, pdf} = await print(caller, query, reading);
    asAttachment(reply, fileNameOf(read.printout), PDF_TYPE);
    return pdf;
  }

  async function mail(
    call: Parameters<typeof mailToPartner>[1] & {body: PdfOptions},
    reading: Reading,
  ) {
    const {read, pdf} = await print(call.caller, call.body, reading);
    return mailToPartner(context, call, read, pdf);
  }

  const pricesOf =
    (
      caller: Caller,
      whose: {partnerId?: string; priceListId?: string},
      options: PriceListOptions,
    ): Reading =>
    async maker => {
      const figures = await transaction(
        pool,
        tx => readPriceList(tx, caller, whose, options, clock()),
        'snapshot',
      );
      const job = {...options, figures, company: caller.company};
      const printout = await maker.wordPriceList(job);
      requireFewEnoughPrices(printout);
      return {...whose, printout};
    };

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

  serve(routes.getDocumentPdf, call =>
    download(call, () =>
      readDocumentPrintout(pool, call.caller, call.params.id, call.query),
    ),
  );
  serve(routes.mailDocument, call =>
    mail(call, () =>
      readDocumentPrintout(pool, call.caller, call.params.id, call.body),
    ),
  );

  const statementOf =
    (caller: Caller, name: StatementName, options: StatementOptions): Reading =>
    () =>
      readStatementPrintout(pool, caller, name, options, clock());

  serve(routes.getStatementPdf, call =>
    download(call, statementOf(call.caller, call.params.name, call.query)),
  );
  serve(routes.mailStatement, call =>
    mail(call, statementOf(call.caller, call.params.name, call.body)),
  );

  serve(routes.getPriceListPdf, call =>
    download(
      call,
      pricesOf(call.caller, {priceListId: call.params.id}, call.query),
    ),
  );
  serve(routes.getCustomerPricesPdf, call =>
    download(
      call,
      pricesOf(call.caller, {partnerId: call.params.id}, call.query),
    ),
  );
  serve(routes.mailCustomerPrices, call =>
    mail(call, pricesOf(call.caller, {partnerId: call.params.id}, call.body)),
  );

  serve(routes.getOrderPdf, call =>
    download(call, () => orderOf(call.caller, call.params.id, call.query)),
  );
  serve(routes.mailOrder, call =>
    mail(call, () => orderOf(call.caller, call.params.id, call.body)),
  );

  serve(routes.makePickingListPdf, ({caller, body, reply}) =>
    download({caller, query: body, reply}, async () => {
      const list = await transaction(
        pool,
        tx => readPickingList(tx, caller, body.orderIds, clock()),
        'snapshot',
      );
      const wording = printoutWording(
        caller.company,
        body.language,
        body.locale,
      );
      return {printout: pickingPrintout(list, wording)};
    }),
  );
}

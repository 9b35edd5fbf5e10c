import {routes} from '@stockslip/core/api/routes';
import {taxNameOf} from '@stockslip/core/company/tax';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {ExportName} from '@stockslip/core/imports/fields';
import {WORDS} from '@stockslip/core/imports/wording';
import {
  datedFileName,
  periodOfExport,
} from '@stockslip/core/reports/datedExport';
import type {Context} from '../context';
import {hasTaxRates} from '../records/hasTaxRates';
import {sheetDownload} from '../spreadsheets/download';
import {documentsSheet} from './documents';
import {cardsSheet, partnersSheet} from './people';
import {pricesSheet} from './prices';
import {productsSheet, stockSheet} from './products';
import type {SheetContents, ExportContext} from './sheet';

const SHEETS: Record<
  Exclude<ExportName, 'documents'>,
  (context: ExportContext) => SheetContents | Promise<SheetContents>
> = {
  products: productsSheet,
  stock: stockSheet,
  partners: partnersSheet,
  cards: cardsSheet,
  prices: pricesSheet,
};

export function serveExports({serve, pool, clock}: Context) {
  serve(routes.exportDocuments, async ({query, caller, reply}) => {
    const {companyId, company} = caller;
    const {language} = query;
    const words = WORDS[language];
    const name = words.exports.documents;
    const period = periodOfExport(query);
    const fileName = datedFileName(
      name,
      query,
      dayIn(company.timeZone, clock()),
    );
    return sheetDownload(pool, reply, {fileName, ...query}, async db => {
      const taxName = (await hasTaxRates(db, companyId))
        ? taxNameOf(company, language)
        : null;
      return {
        name,
        ...documentsSheet({db, companyId, language, words}, period, taxName),
      };
    });
  });

  serve(
    routes.exportAll,
    async ({params: {name}, query, caller: {companyId, company}, reply}) => {
      const {language} = query;
      const words = WORDS[language];
      const fileName = datedFileName(
        words.exports[name],
        query,
        dayIn(company.timeZone, clock()),
      );
      return sheetDownload(pool, reply, {fileName, ...query}, async db => ({
        name: words.exports[name],
        ...(await SHEETS[name]({db, companyId, language, words})),
      }));
    },
  );
}

import {routes} from '@stockslip/core/api/routes';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {ExportName} from '@stockslip/core/imports/fields';
import {exportFileName, WORDS} from '@stockslip/core/imports/wording';
import type {Context} from '../context';
import {sheetDownload} from '../spreadsheets/download';
import {documentsSheet} from './documents';
import {cardsSheet, partnersSheet} from './people';
import {productsSheet, stockSheet} from './products';
import type {SheetContents, ExportContext} from './sheet';

const SHEETS: Record<
  ExportName,
  (context: ExportContext) => SheetContents | Promise<SheetContents>
> = {
  products: productsSheet,
  stock: stockSheet,
  partners: partnersSheet,
  cards: cardsSheet,
  documents: documentsSheet,
};

export function serveExports({serve, pool, clock}: Context) {
  serve(
    routes.exportAll,
    async ({params: {name}, query, caller: {companyId, company}, reply}) => {
      const {format, language} = query;
      const words = WORDS[language];
      const fileName = exportFileName(
        name,
        dayIn(company.timeZone, clock()),
        language,
        format,
      );
      return sheetDownload(pool, reply, {fileName, ...query}, async db => ({
        name: words.exports[name],
        ...(await SHEETS[name]({db, companyId, language, words})),
      }));
    },
  );
}

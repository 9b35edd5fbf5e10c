import {z} from 'zod';
import * as field from '../checks/fields';
import {company} from '../company/company';
import {LOGO_LIMITS, PAPER_SIZES, STATEMENTS} from '../printouts/printout';
import {LANGUAGES} from '../text/languages';
import {byId} from './paging';
import {defineRoutes} from './route';

function isLocale(tag: string) {
  try {
    return Intl.getCanonicalLocales(tag).length > 0;
  } catch {
    return false;
  }
}

export const pdfOptions = z.object({
  language: z.enum(LANGUAGES).default('en'),
  locale: field
    .text(64)
    .refine(isLocale, field.problem('invalid'))
    .optional()
    .describe('How figures and dates are written, such as en-GB or es-MX'),
  paper: z
    .enum(PAPER_SIZES)
    .optional()
    .describe('Left out, it is the company’s'),
});
export type PdfOptions = z.output<typeof pdfOptions>;

const statementOptions = pdfOptions.extend(
  z
    .object({
      from: field.day,
      to: field.day,
      partnerId: field.id,
      accountId: field.id,
    })
    .partial().shape,
);
export type StatementOptions = z.output<typeof statementOptions>;

const priceListOptions = pdfOptions.extend({
  groupId: field.id.optional().describe('Only this group and its sub-groups'),
});
export type PriceListOptions = z.output<typeof priceListOptions>;

const ofPrices = {access: 'seeCustomerPrices', params: byId} as const;
const ofDocument = {
  access: 'staff',
  narrowedBy: 'document type',
  params: byId,
} as const;
const ofStatement = {
  access: 'staff',
  narrowedBy: 'report',
  params: z.object({name: z.enum(STATEMENTS)}),
} as const;
const mailed = {
  method: 'POST',
  slow: true,
  mails: true,
  reply: z.object({sentTo: z.string()}),
} as const;

export const printoutsRoutes = defineRoutes({
  getDocumentPdf: {
    ...ofDocument,
    method: 'GET',
    path: '/documents/:id/pdf',
    summary: 'A document as a PDF. A sale is an invoice, or a delivery note',
    query: pdfOptions.extend({deliveryNote: z.stringbool().default(false)}),
    download: true,
  },
  mailDocument: {
    ...ofDocument,
    ...mailed,
    path: '/documents/:id/mail',
    summary: 'Mail a document’s PDF to its partner',
    body: pdfOptions,
  },
  getStatementPdf: {
    ...ofStatement,
    method: 'GET',
    path: '/reports/:name/pdf',
    summary: 'A statement as a PDF',
    query: statementOptions,
    download: true,
  },
  mailStatement: {
    ...ofStatement,
    ...mailed,
    path: '/reports/:name/mail',
    summary: 'Mail a statement’s PDF to its partner',
    body: statementOptions.omit({accountId: true}),
  },
  getPriceListPdf: {
    ...ofPrices,
    method: 'GET',
    path: '/price-lists/:id/pdf',
    summary: 'Every product’s price on a list, as a PDF',
    query: priceListOptions,
    download: true,
  },
  getCustomerPricesPdf: {
    ...ofPrices,
    method: 'GET',
    path: '/partners/:id/prices/pdf',
    summary: 'Every product’s price for a customer, as a PDF',
    query: priceListOptions,
    download: true,
  },
  mailCustomerPrices: {
    ...ofPrices,
    ...mailed,
    path: '/partners/:id/prices/mail',
    summary: 'Mail a customer the PDF of their prices',
    body: priceListOptions,
  },
  setLogo: {
    method: 'PUT',
    path: '/company/logo',
    summary: 'Store a PNG or JPEG as the company’s logo',
    access: 'manageCompany',
    uploadLimit: LOGO_LIMITS.megabytes * 1024 * 1024,
    reply: company,
  },
  getLogo: {
    method: 'GET',
    path: '/company/logo',
    summary: 'The company’s logo, as a JPEG',
    access: 'staff',
    // `logoUrl` carries a version, which only tells caches that the logo is new.
    query: z.object({v: z.string().optional()}),
    download: true,
  },
  removeLogo: {
    method: 'DELETE',
    path: '/company/logo',
    summary: 'Remove the company’s logo',
    access: 'manageCompany',
    reply: company,
  },
});

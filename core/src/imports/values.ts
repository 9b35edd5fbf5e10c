import {fold} from '../text/search';
import {readDay} from './dates';
import {bareFigure, readFigure} from './figures';

export const YES =
  /^(1|y|yes|true|x|active|enabled|publish(ed)?|unlisted|s|si|verdadero|activ[oa]|是|启用|正常|上架|在售)$/;
export const NO =
  /^(0|'?-1|n|no|false|inactive|not.active|disabled|archived|discontinued|draft|falso|inactiv[oa]|descontinuad[oa]|否|禁用|停[用售产]|下架)$/;

export const CUSTOMER = /customer|client|debtor|receivable|cobrar|客户|应收/;
export const SUPPLIER =
  /supplier|vendor|creditor|proveedor|payable|pagar|供应商|供货商|应付/;

/** A web shop's types for a product that only gathers its variants, and for one that has none. */
export const PARENT = /^(variable|configurable|grouped)\b/;
export const SINGLE = /^simple\b/;

export const SERVICE = /^(services?|servicios?|服务)$/;

/** In a heading: `Ex VAT` is a price, where `VAT` is not. */
export const WITH_OR_WITHOUT =
  /(?<![a-z])(inc|ex(?!e)|with|before|after|con\b|sin\b)|含/i;

export const A_WORD = /[\p{L}\p{N}]/u;

/** Tills write `variable` for a price that is asked at each sale, and web shops `In stock` for what they do not count. */
export const NO_FIGURE =
  /^(-*|n\/?a|none|variable|not?tracked|unlimited|(in|out.?of|en|sin).?stock|agotado|disponible|[有无缺]货)$/i;
/** What programs write where a product has no group, supplier or shelf. */
export const NO_LABEL =
  /^([-–—]+|n\/?a|\(?none\)?|uncategori[sz]ed|sin (categor[ií]a|familia|proveedor)|ningun[oa]|未分类|无)$/i;
/** What stands for the date of goods that do not expire. */
export const NO_EXPIRY =
  /^([-–—]*|never|no (date|expiry)|sin (fecha|caducidad)|no caduca|无|长期)$/i;
/** As packs print it: 03/2027, 2027-03, Mar 27. "27 Mar" may be a day, so it is not among them. */
export const MONTH_AND_YEAR =
  /^((\d\d?|\p{L}{3,}\.?)(\s+de\s+|[\s./-]+)(\d\d){1,2}|\d{4}\s*[./年-]\s*\d\d?\s*月?)$/u;
/** The count's word in `5 pcs`. A weight or a volume may be a size instead, so it is not among them. */
export const PIECES =
  /(?<=[\d\s])(pcs?|pieces?|nos?|units?|ea|each|uds?|unidad(es)?|pzas?|[个件只])\.?$/i;
/** An accountant's mark on a balance. */
export const DEBIT_OR_CREDIT = /(?<=[\d\s])[cd]r\.?$/i;

/** What a column's cells look like, which bears out or belies its heading. */
export type CellTest = (text: string) => boolean;

const LONGEST_FIGURE = 40;

const says =
  (...patterns: RegExp[]): CellTest =>
  text =>
    patterns.some(pattern => pattern.test(fold(text)));

export const hasDigit: CellTest = text => /\p{Nd}/u.test(text);
export const hasLetter: CellTest = text => /\p{L}/u.test(text);
export const isFigure: CellTest = text =>
  text.length <= LONGEST_FIGURE &&
  readFigure(bareFigure(text.replace(PIECES, '').replace(DEBIT_OR_CREDIT, '')))
    .length > 0;
export const isCode: CellTest = text =>
  /^[!-~]+$/.test(text) && (hasDigit(text) || !/[a-z]/.test(text));
export const isName: CellTest = text => hasLetter(text) && !isCode(text);
export const isLongNumber: CellTest = text => /(\d\D{0,2}){6}/.test(text);
export const isDate: CellTest = text => readDay(text).length > 0;
export const isExpiry: CellTest = text =>
  isDate(text) || MONTH_AND_YEAR.test(text);
export const isEmail: CellTest = text => text.includes('@');
export const isYesOrNo = says(YES, NO);
export const isPartnerKind = says(CUSTOMER, SUPPLIER, /^(both|ambos|两者)/);
export const isProductKind = says(PARENT, SINGLE, SERVICE, /^variation/);

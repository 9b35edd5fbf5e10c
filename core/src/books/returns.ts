import type {FieldProblems} from '../checks/problems';
import type {Day} from '../dates/calendar';
import {byProduct} from '../documents/byProduct';
import type {PostedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {isPricedLine, type PricedLine} from '../documents/lines';
import {namedRateId} from '../documents/tax';
import {documentTypes} from '../documents/types';
import {dec, isZero} from '../numbers/decimal';
import type {StockEntry} from './entries';
import type {RecordLookup} from './references';

/** The document that a return is linked to. */
export interface ReturnSource {
  document: PostedDocument;
  entries: readonly StockEntry[];
  /** Its linked returns that are not voided. */
  returns: readonly Pick<
    PostedDocument,
    | 'number'
    | 'total'
    | 'paid'
    | 'accountId'
    | 'payments'
    | 'waived'
    | 'rounding'
    | 'points'
    | 'taxes'
    | 'lines'
  >[];
}

/** What a linked return leaves out, it takes from its source. */
export function withSourceDefaults(
  input: DocumentInput,
  source?: ReturnSource,
): DocumentInput {
  const document = source?.document;
  if (!document || document.type !== documentTypes[input.type].returns)
    return input;
  return {
    ...input,
    partnerId: input.partnerId ?? document.partnerId,
    memberCardId: input.memberCardId ?? document.memberCardId,
    warehouseId: input.warehouseId ?? document.warehouseId,
    salespersonId: input.salespersonId ?? document.salespersonId,
    // Where the source has no tax, the two kinds of price are the same.
    taxIncluded:
      document.taxIncluded || (input.taxIncluded && document.taxes.length > 0),
  };
}

/** On a linked return a case is the case that was sold, though the product's may have changed or gone since. */
export function withUnitsAsSold(
  records: RecordLookup,
  source?: ReturnSource,
): RecordLookup {
  if (!source) return records;
  const units = new Map<string, Map<string, PricedLine>>();
  for (const line of source.document.lines.filter(isPricedLine)) {
    const known = units.get(line.productId) ?? new Map<string, PricedLine>();
    units.set(line.productId, known.set(line.unit, line));
  }
  function get(id: string) {
    const product = records.products.get(id);
    const asSold = units.get(id)?.values() ?? [];
    return product && {...product, packs: [...asSold, ...product.packs]};
  }
  return {...records, products: {get}};
}

function sourceLineProblems({lines}: DocumentInput, document: PostedDocument) {
  const problems: FieldProblems = {};
  lines.forEach(({productId, sourceLine, price, discount}, index) => {
    if (sourceLine == null) return;
    const sold = document.lines[sourceLine];
    if (!sold || sold.productId !== productId)
      problems[`lines.${index}.sourceLine`] = 'differs_from_source';
    else if (
      !price &&
      discount &&
      !isZero(discount) &&
      !dec(discount).eq(sold.discount ?? '0')
    )
      problems[`lines.${index}.discount`] = 'differs_from_source';
  });
  return problems;
}

/** A linked return has its source's rates, and may name no other. */
function rateProblems({lines}: DocumentInput, document: PostedDocument) {
  const problems: FieldProblems = {};
  const soldOf = byProduct(document.lines);
  lines.forEach((line, index) => {
    const taxRateId = namedRateId(line);
    const named = document.lines[line.sourceLine ?? -1];
    const sold = named ? [named] : soldOf.get(line.productId ?? null);
    if (
      taxRateId !== undefined &&
      sold?.every(one => one.taxRateId !== taxRateId)
    )
      problems[`lines.${index}.taxRateId`] = 'differs_from_source';
  });
  return problems;
}

export function sourceProblems(
  input: DocumentInput,
  date: Day,
  source?: ReturnSource,
): FieldProblems {
  if (!input.sourceId) return {};
  if (!source) return {sourceId: 'not_found'};
  const {document} = source;
  if (document.type !== documentTypes[input.type].returns)
    return {sourceId: 'wrong_kind'};
  if (document.status !== 'posted') return {sourceId: 'voided'};
  if (input.partnerId !== document.partnerId)
    return {partnerId: 'differs_from_source'};
  if (input.memberCardId !== document.memberCardId)
    return {memberCardId: 'differs_from_source'};
  if (input.taxIncluded !== document.taxIncluded)
    return {taxIncluded: 'differs_from_source'};
  if (date < document.date) return {date: 'before_source'};
  return {
    ...rateProblems(input, document),
    ...sourceLineProblems(input, document),
  };
}

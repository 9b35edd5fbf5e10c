import {
  SELLING_TYPES,
  typesWithCategory,
} from '@stockslip/core/documents/groups';
import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {dec} from '@stockslip/core/numbers/decimal';
import type {ReportRequest} from '@stockslip/core/reports/request';
import {matches, type Fact, type Fold, type ReportSource} from './source';

const posted = (
  {books}: ReportSource,
  {from, to}: ReportRequest,
  types: DocumentType[],
) =>
  [...books.documents.values()].filter(
    ({type, status, date}) =>
      types.includes(type) && status === 'posted' && date >= from && date <= to,
  );

const sales = (source: ReportSource, request: ReportRequest): Fact[] =>
  posted(source, request, SELLING_TYPES)
    .filter(document => matches(document, request.filters))
    .map(document => {
      const amount =
        documentTypes[document.type].bills === 1
          ? document.total
          : dec(document.total).neg();
      return {
        about: {...document, documentId: document.id},
        figures: {amount, sales: amount},
      };
    });

const categoryLines = (
  source: ReportSource,
  request: ReportRequest,
  types: DocumentType[],
): Fact[] =>
  posted(source, request, types)
    .flatMap(document =>
      document.lines.map(({categoryId, amount}, lineNo) => ({
        about: {...document, documentId: document.id, categoryId, lineNo},
        figures: {amount, other: amount},
      })),
    )
    .filter(({about}) => about.categoryId && matches(about, request.filters));

export const ownSales: Fold = (source, request) => ({
  facts: sales(source, request).filter(
    ({about}) => about.salespersonId === request.staffId,
  ),
});

export const income: Fold = (source, request) => ({
  facts: [
    ...sales(source, request),
    ...categoryLines(source, request, typesWithCategory('income')),
  ],
});

export const expenses: Fold = (source, request) => ({
  facts: categoryLines(source, request, typesWithCategory('expense')),
});

import {DOCUMENT_TYPES, documentTypes, type DocumentTypeRow} from './types';

/** Reports and slips choose types by what they do, so that none overlooks a new one. */
const typesThat = (does: (row: DocumentTypeRow) => unknown) =>
  DOCUMENT_TYPES.filter(type => does(documentTypes[type]));

/** Goods billed to customers, and their returns. */
export const SELLING_TYPES = typesThat(
  ({stock, side}) => stock && side === 'receivable',
);

/** Goods billed by suppliers, and their returns. */
export const BUYING_TYPES = typesThat(
  ({stock, side}) => stock && side === 'payable',
);

/** Stock gained or lost with nobody billed. It is reported apart from profit. */
export const ADJUSTING_TYPES = typesThat(
  ({stock, side}) => stock && stock !== 'move' && !side,
);

/** The two kinds of those: what was found by counting, and what was taken out for a reason. */
export const COUNTING_TYPES = typesThat(({stock}) => stock === 'count');
export const WRITING_OFF_TYPES = typesThat(({stock}) => stock === 'discard');

/** Those whose total raises a debt (1), or lowers it (-1). */
export const typesBilling = (sign: 1 | -1) =>
  typesThat(({bills}) => bills === sign);

export const typesWithCategory = (kind: 'expense' | 'income') =>
  typesThat(({category}) => category === kind);

import type {DocumentType} from '@stockslip/core/documents/types';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {amountOn} from '@stockslip/core/drafts/figures';
import type {LineError} from '@stockslip/core/drafts/inlineErrors';
import {inspectedUnits, orderedUnits} from '@stockslip/core/drafts/inspection';
import {unitsByProduct} from '@stockslip/core/drafts/lines';
import type {useEditor} from '../editorContext';

/** What a line's card or row shows. Figures are text, so that one that has not changed is not redrawn. */
export interface LineFacts {
  type: DocumentType;
  line: GoodsLine;
  amount: string;
  warehouseId?: string;
  /** The product's quantity over all its lines, in its own unit. */
  units: string;
  /** How many of the line's units will be posted, if a partial inspection has cut it short. */
  cutTo?: string;
  inlineError?: LineError;
}

export function factsOfLines({
  draft,
  figures,
  inlineErrors,
}: Pick<ReturnType<typeof useEditor>, 'draft' | 'figures' | 'inlineErrors'>) {
  const {type, warehouse, inspection} = draft;
  const units = unitsByProduct(figures.lines);
  return (line: GoodsLine): LineFacts => {
    const inspected =
      inspection?.state === 'partial'
        ? inspectedUnits(inspection, line)
        : undefined;
    return {
      type,
      line,
      amount: amountOn(draft, line).toString(),
      warehouseId: warehouse?.id,
      units: units.get(line.productId)?.toString() ?? '0',
      cutTo: inspected?.lt(orderedUnits(line))
        ? inspected.toString()
        : undefined,
      inlineError: inlineErrors.lines.get(line.id),
    };
  };
}

import type {Draft} from '@stockslip/core/drafts/draft';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import type {Catalogue} from '../../../sync/catalogue';

/** Leaves out what is on a draft of a new purchase or order, so that nothing is ordered twice. */
export function notYetDrafted(reorders: Reorder[], drafts: readonly Draft[]) {
  const drafted = new Set(
    drafts
      .filter(
        ({type, delivers, ordering}) =>
          type === 'purchase' && !delivers && !ordering?.edits,
      )
      .flatMap(draft => draft.lines.map(line => line.productId)),
  );
  return reorders
    .map(({partnerId, lines}) => ({
      partnerId,
      lines: lines.filter(line => !drafted.has(line.productId)),
    }))
    .filter(({lines}) => lines.length > 0);
}

/** What the draft of a purchase or an order starts from. */
export async function seedOf(
  {partnerId, lines}: Reorder,
  catalogue: Catalogue,
) {
  const products = await catalogue.products(lines.map(line => line.productId));
  return {
    type: 'purchase' as const,
    priceSource: 'last' as const,
    partner: partnerId ? await catalogue.partner(partnerId) : null,
    lines: lines.flatMap(({productId, unit, qty}) => {
      const product = products.get(productId);
      return product ? {product, unit, qty} : [];
    }),
  };
}

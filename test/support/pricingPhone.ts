import {addProduct} from '@stockslip/core/drafts/lines';
import {findUnit} from '@stockslip/core/records/packs';
import {readPricing} from '../../app/src/features/drafts/pricing';
import {createCatalogue} from '../../app/src/sync/catalogue';
import {createPuller} from '../../app/src/sync/puller';
import {memorySqlite} from '../../dev/browser/sqlite/memorySqlite';

/** The app's own copy of the catalogue, with no screens, and its way of pricing a line. */
export function pricingPhone(client) {
  const catalogue = createCatalogue(memorySqlite(), 'copy');
  const puller = createPuller({
    catalogue,
    clock: {now: () => new Date()},
    fetchPage: cursor => client.pullChanges({query: {cursor}}),
    onFailure() {},
  });
  return {
    catalogue,
    async pull() {
      await puller.pull();
      if (puller.status().error) throw puller.status().error;
    },
    /** The draft with one more of that product, as a scan leaves it. */
    async add(draft, productId, unit?, source = 'last') {
      const product = await catalogue.product(productId);
      const pricing = await readPricing(catalogue, {
        source,
        type: draft.type,
        partnerId: draft.partner?.id,
        productIds: [productId],
      });
      const pack = findUnit(product, unit);
      return addProduct(
        draft,
        {lineId: crypto.randomUUID(), product, pack},
        pricing,
      );
    },
  };
}

import {setPartner} from '@stockslip/core/drafts/header';
import {addLine} from '@stockslip/core/drafts/lines';
import {pricedForPartner} from '@stockslip/core/drafts/partnerPrices';
import {startsTaxIncluded} from '@stockslip/core/drafts/priceKinds';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {findUnit} from '@stockslip/core/records/packs';
import {readPricing} from '../../app/src/features/drafts/pricing';
import {pricingPhone} from './pricingPhone';
import {draftOf} from './sampleDrafts';

/** A phone that makes sales from its own copy, as the editor does. */
export function sellingPhone(client) {
  const {catalogue, pull} = pricingPhone(client);
  let company, staff, source;

  const pricingOf = ({type, partner}, productIds) =>
    readPricing(catalogue, {
      type,
      source,
      company,
      productIds,
      partnerId: partner?.id,
      priceLimit: priceLimitOf(company, staff.roles, type),
    });

  async function choose(draft, partner) {
    const chosen = setPartner(draft, partner);
    const ids = chosen.lines.map(line => line.productId);
    return pricedForPartner(chosen, {
      pricing: await pricingOf(chosen, ids),
      products: await catalogue.products(ids),
      categories: [],
    });
  }

  return {
    catalogue,
    choose,
    async pull() {
      await pull();
      ({company, staff} = await client.me());
      const config = await client.getEntryConfig({params: {type: 'sale'}});
      source = config.priceSource;
    },
    start: (partner = null, type = 'sale') =>
      choose(
        draftOf(type, {
          id: crypto.randomUUID(),
          salesperson: staff,
          taxIncluded: startsTaxIncluded(type, source, company),
        }),
        partner,
      ),
    async add(draft, {id}, unit?) {
      const product = await catalogue.product(id);
      const lineId = String(draft.lines.length);
      return addLine(
        draft,
        {lineId, product, pack: findUnit(product, unit)},
        await pricingOf(draft, [id]),
      );
    },
  };
}

import type {Product} from '@stockslip/core/records/schemas';
import {fold} from '@stockslip/core/text/search';
import {looksLikeACode} from '../../../../devices/keyboardScans';
import {pricingFor} from '../../../../features/drafts/repricing';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {useAppDispatch} from '../../../../store/hooks';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useFirstPull} from '../../../../sync/useSync';
import {useEditorTools} from '../../editorContext';
import {productsOffered, useOfferText} from '../../goods/offers';
import type {Offer, Outcome} from '../typing/rules';

const SEARCHED = 60;
const OFFERED = 30;

/** Gives the function that finds the products which some text may mean. */
export function useProductOffers(
  add: (product: Product, sought: string) => Promise<Outcome>,
) {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const allHere = useFirstPull().done;
  const offerText = useOfferText();
  const {draftId, type} = useEditorTools();
  const readDraft = useDraftReader(draftId);

  return async (query: string): Promise<Offer[]> => {
    const draft = readDraft();
    if (!query || !draft) return [];
    const [coded, found] = await Promise.all([
      catalogue.findByCode(query),
      catalogue.searchProducts(productsOffered(type, query), {limit: SEARCHED}),
    ]);
    const named = found.filter(({name}) => fold(name) === fold(query));
    // A code that is only part of another product's is not that product's.
    const [only, rival] = named[0] || looksLikeACode(query) ? named : found;
    const sureId = coded?.product.id ?? (allHere && !rival && only?.id);
    const products = [
      ...found.filter(({id}) => id === sureId),
      ...found.filter(({id}) => id !== sureId),
    ].slice(0, OFFERED);
    const ids = products.map(({id}) => id);
    const pricing = await dispatch(pricingFor(draft, ids, catalogue));

    return products.map(product => {
      const {note, price, unit} = offerText(
        {...draft, warehouseId: draft.warehouse?.id, sought: query},
        product,
        pricing,
      );
      return {
        key: product.id,
        title: product.name,
        note,
        figure: price && unit !== product.unit ? `${price} / ${unit}` : price,
        sure: product.id === sureId,
        take: () => add(product, query),
      };
    });
  };
}

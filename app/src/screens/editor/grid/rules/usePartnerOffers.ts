import {partnerKindOf} from '@stockslip/core/documents/types';
import {setPartner} from '@stockslip/core/drafts/header';
import type {Partner} from '@stockslip/core/records/schemas';
import {fold} from '@stockslip/core/text/search';
import {priceForPartner} from '../../../../features/drafts/repricing';
import {usePartnerText} from '../../../../parts/partners/usePartnerText';
import {joinNotes} from '../../../../parts/records/joinNotes';
import {useAppDispatch} from '../../../../store/hooks';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useFirstPull} from '../../../../sync/useSync';
import {useEditor} from '../../editorContext';
import {partnersOffered} from '../../header/partnersOffered';
import type {Offer} from '../typing/rules';

const OFFERED = 30;

/** Gives the function that finds the partners which some text may mean. */
export function usePartnerOffers() {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const allHere = useFirstPull().done;
  const {debts} = usePartnerText();
  const {draft, edit} = useEditor();

  async function choose(partner: Partner) {
    edit(current => setPartner(current, partner));
    // Post may be the next key, and must find their prices in place.
    await dispatch(priceForPartner(draft.id, catalogue));
    return {cursor: null};
  }

  return async (q: string): Promise<Offer[]> => {
    const found = await catalogue.searchPartners(
      {q, ...partnersOffered(draft)},
      {limit: OFFERED},
    );
    const named = found.filter(({name}) => fold(name) === fold(q));
    const [only, rival] = named[0] ? named : found;
    return found.map(partner => ({
      key: partner.id,
      title: partner.name,
      note: joinNotes(debts(partner, partnerKindOf(draft)), partner.phone),
      sure: allHere && !rival && partner === only,
      take: () => choose(partner),
    }));
  };
}

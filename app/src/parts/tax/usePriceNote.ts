import {listIncludesTax} from '@stockslip/core/drafts/priceKinds';
import type {PriceField} from '@stockslip/core/records/packs';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';

/** Says whether a product's price includes tax, where the company has any. A cost never does. */
export function usePriceNote() {
  const {includedNote} = useTax();
  const {company} = useSession();
  return (price: PriceField) => includedNote(listIncludesTax(company, price));
}

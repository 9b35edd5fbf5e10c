import {listIncludesTax} from '@stockslip/core/drafts/priceKinds';
import type {PriceField} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';

/** Says whether a product's price includes tax, where the company has any. A cost never does. */
export function usePriceNote() {
  const {t} = useTranslation();
  const {on, name} = useTax();
  const {company} = useSession();
  return (price: PriceField) => {
    if (!on) return undefined;
    return t(
      listIncludesTax(company, price) ? 'tax.priceWith' : 'tax.priceWithout',
      {tax: name},
    );
  };
}

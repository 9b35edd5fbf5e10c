import {listIncludesTax} from '@stockslip/core/drafts/priceKinds';
import type {PriceField} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../hooks/useSession';
import {useTax} from '../../hooks/useTax';

/** Names a product's price and, where the company has tax, says whether it is in the price. A cost never holds it. */
export function usePriceLabel() {
  const {t} = useTranslation();
  const {on, name} = useTax();
  const {company} = useSession();
  return (price: PriceField) => {
    const label = t(`products.${price}`);
    if (!on) return label;
    return t(
      listIncludesTax(company, price) ? 'tax.priceWith' : 'tax.priceWithout',
      {
        price: label,
        tax: name,
      },
    );
  };
}

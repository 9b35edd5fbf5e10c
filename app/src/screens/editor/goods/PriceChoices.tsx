import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {hasOffer} from '@stockslip/core/drafts/prices';
import {fixed} from '@stockslip/core/numbers/decimal';
import type {priceChoices} from '@stockslip/core/prices/priceChoices';
import {BASE_LIST_NAMES} from '@stockslip/core/prices/priceLists';
import {afterDiscount, type Offer} from '@stockslip/core/prices/salePrice';
import {useTranslation} from 'react-i18next';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {joinNotes} from '../../../parts/records/joinNotes';

type Choices = ReturnType<typeof priceChoices>;

interface Props {
  line: GoodsLine;
  choices: Choices;
  listName?: string;
  onChoose: (offer: Offer) => void;
}

export function PriceChoices({line, choices, listName, onChoose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const baseNames = BASE_LIST_NAMES[useLanguage()];
  if (choices.length === 0) return null;

  function labelOf({source, date, ...offer}: Choices[number]) {
    const price = format.price(fixed(afterDiscount(offer), 'price'));
    if (source === 'last')
      return joinNotes(
        t('pricing.lastPaid', {price}),
        date && format.date(date),
      );
    const names = {
      ...baseNames,
      agreed: t('pricing.agreedChoice'),
      list: listName,
    };
    // The price comes first, since a long name is cut short.
    return joinNotes(price, names[source]);
  }

  return (
    <ChipChoice
      label={t('pricing.choices')}
      options={choices.map((choice, at) => ({
        value: at,
        label: labelOf(choice),
      }))}
      value={choices.findIndex(choice => hasOffer(line, choice))}
      onChange={at => {
        const {date, ...offer} = choices[at]!;
        onChoose(offer);
      }}
    />
  );
}

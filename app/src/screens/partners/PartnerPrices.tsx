import {tradesAs} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {useAppNavigation} from '../../navigation/types';
import {PriceListPdfButton} from '../../parts/priceLists/PriceListPdfButton';
import {SpecialPricesCard} from '../../parts/priceLists/SpecialPricesCard';
import {useNamedLists} from '../../parts/priceLists/useNamedLists';

/** A customer's list, and the prices agreed with them. */
export function PartnerPrices({partner}: {partner: Partner}) {
  const {navigate} = useAppNavigation();
  const {listOf, termsOf} = useNamedLists();
  const list = listOf(partner.priceListId);
  const of = {kind: 'customer', id: partner.id} as const;
  if (!tradesAs(partner, 'customer')) return null;
  return (
    <SpecialPricesCard
      key={partner.id}
      of={of}
      lead={
        list && (
          <SettingsRow
            icon="pricetags-outline"
            label={list.name}
            value={termsOf(list)}
            onPress={() => navigate('PriceList', {id: list.id})}
          />
        )
      }
    >
      <PriceListPdfButton {...of} name={partner.name} />
    </SpecialPricesCard>
  );
}

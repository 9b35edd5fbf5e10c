import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {balancesOf} from '../../parts/partners/balances';
import {partnerIcons} from '../../parts/partners/partnerIcons';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {joinNotes} from '../../parts/records/joinNotes';

interface Props {
  partner: Partner;
  onPress: () => void;
}

/** Tells what is owed, or, where nothing is, who the partner is. */
export function PartnerRow({partner, onPress}: Props) {
  const {t} = useTranslation();
  const {debtsAndTerms} = usePartnerText();
  const settled = balancesOf(partner).every(({state}) => state === 'settled');

  return (
    <ListRow
      bare
      icon={partnerIcons[partner.kind]}
      title={partner.name}
      subtitle={
        settled
          ? joinNotes(t(`partners.kinds.${partner.kind}`), partner.phone)
          : debtsAndTerms(partner)
      }
      subtitleTone={settled ? 'muted' : 'accent'}
      onPress={onPress}
    />
  );
}

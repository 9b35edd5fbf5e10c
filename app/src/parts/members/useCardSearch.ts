import {findByCode} from '@stockslip/core/records/rules';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useDebounced} from '../../hooks/useDebounced';
import {useErrorText} from '../../hooks/useErrorText';
import {usePages} from '../../hooks/usePages';
import type {Views} from '../../navigation/views';
import {request} from '../../services/api';
import {useListMemberCardsInfiniteQuery} from '../../services/membersApi';
import {useAppDispatch} from '../../store/hooks';
import {useListTop} from '../../sync/useListTop';
import {ACCEPTED, type ScanReply} from '../scanning/scanReply';

/** The props of a search field and of its list of cards. A card's whole number, scanned or entered, goes to `onFound`. */
export function useCardSearch(
  {q: typed = '', sort, order}: Views['Members'],
  setTyped: (text: string) => void,
  onFound: (card: MemberCard) => void,
) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const errorText = useErrorText();
  const q = useDebounced(typed.trim());
  const list = {
    ...usePages(useListMemberCardsInfiniteQuery({query: {q, sort, order}})),
    ref: useListTop<MemberCard>(q),
    searched: true,
  };

  async function onScan(code: string): Promise<ScanReply> {
    try {
      const {items} = await dispatch(
        request('listMemberCards', {query: {q: code}}),
      );
      if (items.length === 0)
        return {outcome: 'refused', message: t('members.unknownCard', {code})};
      const card = findByCode(items, ({cardNo}) => cardNo, code);
      if (card?.active) onFound(card);
      else setTyped(code);
      return ACCEPTED;
    } catch (error) {
      return {outcome: 'refused', message: errorText(error)};
    }
  }

  const placeholder = t('members.search');
  return {
    q,
    list,
    field: {value: typed, onChangeText: setTyped, placeholder, onScan},
  };
}

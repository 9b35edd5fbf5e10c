import type {MoneyLine} from '@stockslip/core/drafts/draft';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {newLineId} from '../../../features/drafts/newLineId';
import {usePermissions} from '../../../hooks/usePermissions';
import {MemberCardPicker} from '../../../parts/members/MemberCardPicker';
import {useListMemberCardsInfiniteQuery} from '../../../services/membersApi';
import {useEditor} from '../editorContext';
import {MoneyLineSheet} from './MoneyLineSheet';

/** Puts a top-up on a receipt that names no customer, in a company that has member cards. */
export function TopUpButton() {
  const {t} = useTranslation();
  const {draft} = useEditor();
  const {can} = usePermissions();
  const [picking, setPicking] = useState(false);
  const [line, setLine] = useState<MoneyLine>();
  const mayTopUp =
    draft.type === 'receipt' &&
    !draft.refund &&
    !draft.partner &&
    can('useMemberCards');
  const {data: cards} = useListMemberCardsInfiniteQuery(
    {query: {limit: 1}},
    {skip: !mayTopUp},
  );
  if (!mayTopUp || !cards?.pages[0]?.items.length) return null;

  return (
    <>
      <Button
        variant="ghost"
        icon="card-outline"
        className="self-start"
        label={t('checkout.cards.topUpOne')}
        onPress={() => setPicking(true)}
      />
      <MemberCardPicker
        visible={picking}
        onPick={({id, cardNo}) =>
          setLine({
            ...nextMoneyLine(draft, newLineId(), null),
            card: {id, name: cardNo},
          })
        }
        onClose={() => setPicking(false)}
      />
      {line && (
        <MoneyLineSheet line={line} onClose={() => setLine(undefined)} />
      )}
    </>
  );
}

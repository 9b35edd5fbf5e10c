import {isZero} from '@stockslip/core/numbers/decimal';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import type {ListTableProps} from '../../parts/lists/listTable';
import {useListMemberCardsInfiniteQuery} from '../../services/membersApi';
import {useMemberActions} from './useMemberActions';

type Props = ListTableProps<MemberCard, 'cards'> & {q: string};

export function MembersTable({q, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const actionsOf = useMemberActions();
  const totals = useListMemberCardsInfiniteQuery({
    query: {q, totals: 'true', limit: 1},
  }).currentData?.pages[0]?.totals;

  const columns: Columns<MemberCard> = [
    {
      key: 'holder',
      title: t('members.holder'),
      kind: 'name',
      text: ({holder}) => holder,
      note: ({active}) => !active && t('common.inactive'),
    },
    {
      key: 'cardNo',
      title: t('members.cardNo'),
      kind: 'fact',
      text: ({cardNo}) => cardNo,
      tone: () => 'muted',
      spare: 1,
    },
    {
      key: 'phone',
      title: t('members.phone'),
      kind: 'fact',
      text: ({phone}) => phone,
      tone: () => 'muted',
      spare: 4,
    },
    {
      key: 'level',
      title: t('members.level'),
      kind: 'words',
      text: ({level}) => level,
      spare: 3,
    },
    {
      key: 'discount',
      title: t('members.discount'),
      kind: 'figure',
      text: ({discount}) => !isZero(discount) && format.percent(discount),
      spare: 2,
    },
    {
      key: 'points',
      title: t('members.points'),
      kind: 'figure',
      text: ({points}) => format.qty(String(points)),
    },
    {
      key: 'balance',
      title: t('members.balance'),
      kind: 'figure',
      text: ({balance}) => format.amount(balance),
      strong: true,
    },
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Members')}
      columns={columns}
      filteredBy={{q}}
      actionsOf={actionsOf}
      totals={
        totals && {
          rows: totals.count,
          label: t('tables.members', counted(totals.count)),
          figures: {
            points: format.qty(totals.points),
            balance: format.amount(totals.balance),
          },
        }
      }
    />
  );
}

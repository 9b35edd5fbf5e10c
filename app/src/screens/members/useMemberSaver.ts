import type {MemberCard, newMemberCard} from '@stockslip/core/records/schemas';
import type {z} from 'zod';
import type {Saver} from '../../parts/records/useRecordForm';
import {
  useCreateMemberCardMutation,
  useUpdateMemberCardMutation,
} from '../../services/membersApi';

type NewCard = z.output<typeof newMemberCard>;

export function useMemberSaver(): Saver<NewCard, MemberCard> {
  const [create] = useCreateMemberCardMutation();
  const [update] = useUpdateMemberCardMutation();
  return {
    create: body => create({body}).unwrap(),
    update: (id, body) => update({params: {id}, body}).unwrap(),
  };
}

import type {MemberCard, newMemberCard} from '@stockslip/core/records/schemas';
import type {z} from 'zod';
import {
  useCreateMemberCardMutation,
  useUpdateMemberCardMutation,
} from '../../services/membersApi';
import type {Saver} from '../records/useRecordForm';

type NewCard = z.output<typeof newMemberCard>;

export function useMemberSaver(): Saver<NewCard, MemberCard> {
  const [create] = useCreateMemberCardMutation();
  const [update] = useUpdateMemberCardMutation();
  return {
    create: body => create({body}).unwrap(),
    update: (id, body) => update({params: {id}, body}).unwrap(),
  };
}

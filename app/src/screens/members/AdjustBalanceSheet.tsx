import {recordsRoutes} from '@stockslip/core/api/records';
import {positiveAmount} from '@stockslip/core/checks/fields';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {useToast} from '../../components/feedback/useToast';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {useFormat} from '../../hooks/useFormat';
import {FormSheet} from '../../parts/records/FormSheet';
import {useAdjustMemberCardMutation} from '../../services/membersApi';

const schema = recordsRoutes.adjustMemberCard.body
  .pick({note: true})
  .extend({amount: positiveAmount});

interface Props {
  card: MemberCard;
  onClose: () => void;
}

export function AdjustBalanceSheet({card, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [adjust] = useAdjustMemberCardMutation();
  const [sign, setSign] = useState('');
  // One id for the sheet, so that saving again after a lost reply adjusts only once.
  const [id] = useState(() => newId());
  const held = format.money(card.balance);

  const form = useAppForm({
    schema,
    defaultValues: {amount: '', note: ''},
    explain({fields}) {
      if (sign && fields?.amount === 'too_large')
        return {amount: t('members.adjust.holdsOnly', {amount: held})};
    },
    async onSubmit({amount, note}) {
      const {balance} = await adjust({
        params: {id: card.id},
        body: {id, amount: sign + amount, note},
      }).unwrap();
      onClose();
      toast({
        message: t('members.adjust.done', {amount: format.money(balance)}),
        tone: 'good',
      });
    },
  });

  return (
    <FormSheet title={t('members.adjust.title')} form={form} onClose={onClose}>
      <ChipChoice
        label={t('members.adjust.title')}
        options={[
          {value: '', label: t('members.adjust.add'), icon: 'add'},
          {value: '-', label: t('members.adjust.take'), icon: 'remove'},
        ]}
        value={sign}
        onChange={setSign}
      />
      <FormDecimalField
        control={form.control}
        name="amount"
        money
        label={t('members.adjust.amount')}
        hint={t('members.adjust.now', {amount: held})}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('members.adjust.note')}
      />
    </FormSheet>
  );
}

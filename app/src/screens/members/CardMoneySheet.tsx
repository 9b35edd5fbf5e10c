import {positiveAmount} from '@stockslip/core/checks/fields';
import {dec} from '@stockslip/core/numbers/decimal';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/buttons/Button';
import {FormDecimalField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useFormat} from '../../hooks/useFormat';
import {moneyAsTyped} from '../../parts/records/figures';

export type CardDocument = 'receipt' | 'payment';

interface Props {
  card: MemberCard;
  type: CardDocument;
  onClose: () => void;
}

/** Asks how much to put on a card or pay back from it, and opens the receipt or payment that does so. */
export function CardMoneySheet({card, type, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {start} = useStartDocument();
  const topsUp = type === 'receipt';
  const held = {amount: format.money(card.balance)};

  const form = useAppForm({
    schema: z.object({
      amount: positiveAmount.pipe(
        z
          .string()
          .refine(
            amount => topsUp || dec(amount).lte(card.balance),
            t('members.adjust.holdsOnly', held),
          ),
      ),
    }),
    defaultValues: {amount: topsUp ? '' : moneyAsTyped(card.balance)},
    async onSubmit({amount}) {
      onClose();
      await start({type, card: {id: card.id, name: card.cardNo}, amount});
    },
  });

  return (
    <Sheet
      visible
      title={t(topsUp ? 'checkout.cards.topUp' : 'checkout.cards.payOut')}
      onClose={onClose}
      footer={
        <Button
          label={t('checkout.cards.next')}
          submits
          onPress={form.submit}
        />
      }
    >
      <FormDecimalField
        control={form.control}
        name="amount"
        money
        autoFocus
        label={t('members.adjust.amount')}
        hint={t('members.adjust.now', held)}
      />
    </Sheet>
  );
}

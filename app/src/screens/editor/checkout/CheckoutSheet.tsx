import * as field from '@stockslip/core/checks/fields';
import {hasField} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {draftFigures, isPaidInFull} from '@stockslip/core/drafts/figures';
import {paymentProblems} from '@stockslip/core/drafts/request';
import {roundOffOffered, withRoundOff} from '@stockslip/core/drafts/roundOff';
import {setRoundOff} from '@stockslip/core/drafts/settling';
import {dec, fixed, isZero, max, ZERO} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {useEntryRules} from '../../../features/drafts/usePosting';
import {useFormat} from '../../../hooks/useFormat';
import {moneyAsTyped} from '../../../parts/records/figures';
import {useAccounts} from '../../../sync/useLists';
import {usePartner} from '../../../sync/useRecords';
import {useEditor} from '../editorContext';
import {Fact} from '../Fact';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {typed} from '../keypad/keys';
import {RecordChips} from '../keypad/RecordChips';
import {useKeypadForm} from '../keypad/useKeypadForm';
import {Overdrafts} from './Overdrafts';

interface Props {
  words: `editor.checkout.${'pay' | 'refund'}`;
  onClose: () => void;
}

/** Stands in the Paid field for whatever the total comes to, until a figure is typed over it. */
const FULL = 'full';

const paymentForm = z.object({
  paid: z
    .string()
    .transform(text => (text === FULL ? null : text))
    .pipe(typed(field.amount, '0').nullable())
    .transform(paid => paid ?? FULL),
  waived: typed(field.amount, '0'),
});

export function CheckoutSheet({words, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const accounts = useAccounts();
  const {draft, figures, edit} = useEditor();
  const {waiveLimit} = useEntryRules()(draft.type);
  const {data: partner} = usePartner(draft.partner?.id);
  const [account, setAccount] = useState(draft.account);
  const pays = hasField(draft.type, 'paid');
  const waives = hasField(draft.type, 'waived');
  const share = figures.waivedShare;
  const withPayment = ({paid, waived}: Pick<Draft, 'paid' | 'waived'>) =>
    setRoundOff({...draft, paid, account}, waived, partner);

  const form = useKeypadForm({
    schema: paymentForm.superRefine((payment, context) => {
      const problems = paymentProblems(withPayment(payment), waiveLimit);
      for (const [name, message] of Object.entries(problems))
        context.addIssue({code: 'custom', path: [name], message});
    }),
    defaultValues: {
      paid: isPaidInFull(draft) ? FULL : moneyAsTyped(figures.paid),
      waived: moneyAsTyped(figures.waived),
    },
    money: true,
    first: pays ? 'paid' : 'waived',
    onSubmit({paid, waived}) {
      edit(current =>
        withRoundOff(
          {...current, paid: pays ? paid : null, account},
          waived,
          partner,
        ),
      );
      onClose();
    },
  });

  const entered = withPayment(paymentForm.safeParse(form.texts).data ?? draft);
  const {total, paid, owed} = draftFigures(entered);
  const inFull = form.texts.paid === FULL;
  const paidField = form.field(
    'paid',
    t(`${words}.field`),
    inFull ? paid : undefined,
  );
  const waivedField = form.field('waived', t('editor.fields.waived'));

  const odd = roundOffOffered(draft, partner, waiveLimit);
  const roundedOff = odd?.eq(entered.waived);
  const roundOffChip = odd && (
    <Chip
      label={t('editor.checkout.roundOff', {
        amount: format.amount(odd),
      })}
      selected={roundedOff}
      onPress={() => form.set('waived', roundedOff ? '' : fixed(odd, 'amount'))}
    />
  );

  return (
    <KeypadSheet
      title={`${t('common.total')} ${format.money(max(dec(total), ZERO))}`}
      form={form}
      onClose={onClose}
    >
      <KeypadFields
        fields={[
          ...(pays ? [paidField] : []),
          ...(waives ? [waivedField] : []),
        ]}
      />
      {!isZero(share) && (
        <Fact
          icon="link-outline"
          text={t('editor.checkout.waivedShare', {amount: format.money(share)})}
        />
      )}
      {waives && waiveLimit !== null && waivedField.active && (
        <Fact
          icon="information-circle-outline"
          text={t('editor.checkout.waiveLimit', {
            amount: format.money(waiveLimit),
          })}
        />
      )}
      {pays ? (
        <>
          <ChipRow>
            <Chip
              label={t('editor.checkout.inFull')}
              selected={inFull}
              onPress={() => form.set('paid', FULL)}
            />
            <Chip
              label={t(`${words}.later`)}
              selected={!inFull && isZero(paid)}
              onPress={() => form.set('paid', '')}
            />
            {roundOffChip}
          </ChipRow>
          <RecordChips
            label={t('editor.fields.account')}
            icon="wallet-outline"
            records={accounts}
            value={account}
            onChange={setAccount}
          />
          <Overdrafts draft={entered} paid={paid} />
          {ZERO.lt(owed) && (
            <Fact
              icon="time-outline"
              text={t(`${words}.rest`, {amount: format.money(owed)})}
            />
          )}
        </>
      ) : (
        <>
          {roundOffChip && <ChipRow>{roundOffChip}</ChipRow>}
          <Fact
            icon="information-circle-outline"
            text={t('editor.checkout.waiveMeaning')}
          />
        </>
      )}
    </KeypadSheet>
  );
}

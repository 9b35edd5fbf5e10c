import * as field from '@stockslip/core/checks/fields';
import {hasField} from '@stockslip/core/documents/types';
import {
  inFull,
  offersChange,
  payLater,
  withoutPart,
  withPaid,
} from '@stockslip/core/drafts/checkout';
import type {Draft} from '@stockslip/core/drafts/draft';
import {draftFigures, isPaidInFull} from '@stockslip/core/drafts/figures';
import {paymentProblems} from '@stockslip/core/drafts/request';
import {roundOffOffered, withRoundOff} from '@stockslip/core/drafts/roundOff';
import {setRoundOff} from '@stockslip/core/drafts/settling';
import {dec, fixed, isZero, max, ZERO} from '@stockslip/core/numbers/decimal';
import {givesChange} from '@stockslip/core/payments/payments';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {Field} from '../../../components/inputs/Field';
import type {DraftEdit} from '../../../features/drafts/draftActions';
import {useEntryRules} from '../../../features/drafts/usePosting';
import {useFormat} from '../../../hooks/useFormat';
import {ChangeDue} from '../../../parts/documents/ChangeDue';
import {moneyAsTyped} from '../../../parts/records/figures';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useAccounts} from '../../../sync/useLists';
import {usePartner} from '../../../sync/useRecords';
import {useEditor} from '../editorContext';
import {Fact} from '../Fact';
import {KeypadFields} from '../keypad/KeypadFields';
import {KeypadSheet} from '../keypad/KeypadSheet';
import {typed} from '../keypad/keys';
import {RecordChips} from '../keypad/RecordChips';
import {useKeypadForm} from '../keypad/useKeypadForm';
import {Banknotes} from './Banknotes';
import {Overdrafts} from './Overdrafts';
import {Parts} from './Parts';
import {useRoundingNote} from './useRoundingNote';
import {useWaysToPay} from './useWaysToPay';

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

type Typed = z.output<typeof paymentForm>;

function paidAsTyped(draft: Draft) {
  const {tendered, onAccount} = draftFigures(draft);
  if (tendered) return moneyAsTyped(tendered);
  return isPaidInFull(draft) ? FULL : moneyAsTyped(onAccount);
}

const waysOf = ({account, otherPayments}: Draft) => ({account, otherPayments});

export function CheckoutSheet({words, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const accounts = useAccounts();
  const {draft, figures, edit} = useEditor();
  const {waiveLimit} = useEntryRules()(draft.type);
  const {data: partner} = usePartner(draft.partner?.id);
  const [ways, setWays] = useState(waysOf(draft));
  const pays = hasField(draft.type, 'paid');
  const waives = hasField(draft.type, 'waived');
  const share = figures.waivedShare;

  function paying(before: Draft, paid: string) {
    if (!pays) return before;
    const chosen = {...before, ...ways};
    return paid === FULL ? inFull(chosen) : withPaid(chosen, paid, accounts);
  }
  const withPayment = ({paid, waived}: Typed) =>
    paying(setRoundOff(draft, waived, partner), paid);

  const form = useKeypadForm({
    schema: paymentForm.superRefine((payment, context) => {
      const tried = withPayment(payment);
      const problems: Record<string, string> = paymentProblems(
        tried,
        waiveLimit,
      );
      if (
        problems.paid &&
        givesChange(tried.type) &&
        !offersChange(tried, accounts)
      )
        problems.paid = t('checkout.onlyCash');
      for (const [name, message] of Object.entries(problems))
        context.addIssue({code: 'custom', path: [name], message});
    }),
    defaultValues: {
      paid: paidAsTyped(draft),
      waived: moneyAsTyped(figures.roundedOff),
    },
    money: true,
    first: pays ? 'paid' : 'waived',
    onSubmit({paid, waived}) {
      edit(current => paying(withRoundOff(current, waived, partner), paid));
      onClose();
    },
  });

  const typedNow = paymentForm.safeParse(form.texts).data;
  const entered = typedNow ? withPayment(typedNow) : {...draft, ...ways};
  const now = draftFigures(entered);
  const {total, paid, owed} = now;
  const {notes, card, cardNote, rest, canSplit} = useWaysToPay(entered);
  const roundingNote = useRoundingNote(now.rounding);
  const isInFull = form.texts.paid === FULL;

  function choose(change: DraftEdit) {
    const after = change(entered);
    setWays(waysOf(after));
    form.set('paid', paidAsTyped(after));
  }

  function handOver(note: string) {
    form.set('paid', note);
    form.submit();
  }

  const paidField = form.field(
    'paid',
    now.payments.length > 0
      ? joinNotes(t(`${words}.field`), ways.account?.name)
      : t(`${words}.field`),
    isInFull ? now.onAccount : undefined,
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
      <Parts
        payments={now.payments}
        accountId={ways.account?.id}
        onRemove={id => choose(old => withoutPart(old, id))}
      />
      <KeypadFields
        fields={[
          ...(pays ? [paidField] : []),
          ...(waives ? [waivedField] : []),
        ]}
      />
      <ChangeDue tendered={now.tendered} change={now.change} />
      {rest.length > 0 ? (
        <Field label={t('checkout.rest', {amount: format.money(owed)})}>
          <ChipRow label={t('checkout.rest', {amount: format.money(owed)})}>
            {rest.map(({label, edit: change}) => (
              <Chip
                key={label}
                label={label}
                accessibleName={t('checkout.restBy', {name: label})}
                icon="add"
                onPress={() => choose(change)}
              />
            ))}
          </ChipRow>
        </Field>
      ) : (
        !now.change && <Banknotes notes={notes} onChoose={handOver} />
      )}
      {roundingNote && <Fact icon="cash-outline" text={roundingNote} />}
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
              selected={isInFull}
              onPress={() => form.set('paid', FULL)}
            />
            <Chip
              label={t(`${words}.later`)}
              selected={!isInFull && isZero(paid)}
              onPress={() => choose(payLater)}
            />
            {roundOffChip}
          </ChipRow>
          <RecordChips
            label={t('editor.fields.account')}
            icon="wallet-outline"
            records={accounts}
            value={ways.account}
            onChange={account => {
              setWays({...ways, account});
              if (now.change) form.set('paid', FULL);
            }}
          >
            {card && (
              <Chip
                label={card.label}
                icon="card-outline"
                selected={card.selected}
                onPress={() => choose(card.edit)}
              />
            )}
          </RecordChips>
          {cardNote && <Fact icon="card-outline" text={cardNote} />}
          {canSplit && isInFull && now.payments.length === 0 && (
            <Fact icon="git-branch-outline" text={t('checkout.splitHint')} />
          )}
          <Overdrafts draft={entered} />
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

import {closingInput, closingProblems} from '@stockslip/core/cash/closing';
import * as field from '@stockslip/core/checks/fields';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import type {Account} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useAppForm} from '../../components/form/useAppForm';
import {closeDay} from '../../features/closings/sending';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useAppDispatch} from '../../store/hooks';
import {useLists} from '../../sync/useLists';
import {nameIn} from './nameIn';
import type {Books} from './useBooks';

export const closingSchema = (moreThanCounted: string) =>
  closingInput
    .extend({banked: field.amount.nullable().transform(sum => sum ?? '0.00')})
    .superRefine((input, context) => {
      for (const [path, problem] of Object.entries(closingProblems(input)))
        context.addIssue({
          code: 'custom',
          path: [path],
          message:
            problem === 'exceeds_total'
              ? moreThanCounted
              : field.problem(problem),
        });
    });

export interface ClosingProps {
  account: Account;
  /** The voided count that this one corrects. */
  replacesId?: string;
  onSending: (id?: string) => void;
  onClosed: (count: PostedDocument) => void;
}

/** Takings go to the bank, so that is chosen only where there is just one. */
export function usualTarget(targets: Account[]) {
  const banks = targets.filter(({cash}) => !cash);
  const likely = banks.length > 0 ? banks : targets;
  return likely.length === 1 ? likely[0]!.id : null;
}

export function useClosingForm(
  {account, replacesId, onSending, onClosed}: ClosingProps,
  {expected, holderId}: Books,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const me = useSession().staff;
  const {accounts, staff} = useLists();
  const [id] = useState(() => newId());
  const [chosenPerson, setPerson] = useState<string>();
  const personId = chosenPerson ?? holderId ?? me.id;
  const targets = accounts.filter(
    each => each.active && each.id !== account.id,
  );

  const form = useAppForm({
    schema: closingSchema(t('cash.moreThanCounted')),
    defaultValues: {
      id,
      accountId: account.id,
      replacesId,
      counted: '',
      pieces: [],
      banked: null,
      toAccountId: usualTarget(targets),
      note: '',
    },
    // Only the owner can take a count back, so a slip of the finger is caught here.
    async approve({counted}) {
      const difference = dec(counted).minus(expected?.expected ?? counted);
      return (
        isZero(difference) ||
        confirm({
          title: t(difference.s < 0 ? 'cash.short' : 'cash.over', {
            amount: format.money(difference.abs()),
          }),
          message: t('cash.confirm'),
          confirmLabel: t('cash.closeAnyway'),
          cancelLabel: t('cash.countAgain'),
        })
      );
    },
    async onSubmit(entered) {
      onSending(id);
      try {
        const count = await dispatch(
          closeDay({
            input: {...entered, salespersonId: personId},
            accountName: account.name,
            toAccountName: nameIn(targets, entered.toAccountId),
            salespersonName: nameIn(staff, personId),
          }),
        );
        if (count) onClosed(count);
      } finally {
        onSending();
      }
    },
  });

  return {form, targets, personId, setPerson};
}

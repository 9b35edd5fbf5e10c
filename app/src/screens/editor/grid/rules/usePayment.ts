import * as field from '@stockslip/core/checks/fields';
import {hasField} from '@stockslip/core/documents/types';
import {inFull, payLater, withPaid} from '@stockslip/core/drafts/checkout';
import {namedOf} from '@stockslip/core/drafts/draft';
import {isPaidInFull} from '@stockslip/core/drafts/figures';
import {roundOffOffered, withRoundOff} from '@stockslip/core/drafts/roundOff';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {useDraftReader} from '../../../../features/drafts/useDraft';
import {useEntryRules} from '../../../../features/drafts/usePosting';
import {useCatalogue} from '../../../../sync/useCatalogue';
import {useAccounts} from '../../../../sync/useLists';
import {checkoutWords} from '../../checkout/checkoutWords';
import {useWaysToPay} from '../../checkout/useWaysToPay';
import {useEditor} from '../../editorContext';
import type {Choice} from '../typing/rules';
import type {Column} from '../typing/state';
import {labelled, useCellReader} from './useCellReader';

/** The rules of the cells for what is paid and what is rounded off. */
export function usePayment() {
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const {readFigure, readChoice} = useCellReader();
  const {draft, figures, edit} = useEditor();
  const readDraft = useDraftReader(draft.id);
  const {waiveLimit} = useEntryRules()(draft.type);
  const words = checkoutWords(draft.type);
  const accounts = useAccounts();
  const {notes, card, cardNote, rest} = useWaysToPay(draft);
  const paying = isPaidInFull(draft) || !isZero(figures.paid);

  async function readPartner() {
    const partner = readDraft()?.partner;
    return partner && catalogue.partner(partner.id);
  }

  const choices: Choice[] = [
    {
      label: t(`${words}.later`),
      selected: !paying,
      edit: payLater,
    },
    ...accounts
      .filter(({id, active}) => active || id === draft.account?.id)
      .map((account): Choice => ({
        label: account.name,
        selected: paying && account.id === draft.account?.id,
        // A part payment stays one.
        edit: ({paid, tendered, ...same}) => ({
          ...same,
          account: namedOf(account),
          paid: !paid || paid === 'full' || isZero(paid) ? 'full' : paid,
        }),
      })),
  ];
  if (paying && !isPaidInFull(draft))
    choices.push({
      label: t('editor.checkout.inFull'),
      selected: false,
      edit: inFull,
    });
  if (card) choices.push(card);
  // The start of an account's name means that account, and not the rest by it.
  const named = [...choices];
  for (const {label, edit: change} of rest)
    choices.push({
      label: t('checkout.restBy', {name: label}),
      selected: false,
      edit: change,
    });

  return {
    words,
    waiveLimit,
    choices,
    notes,
    cardNote,
    handOver:
      (note: string): DraftEdit =>
      current =>
        withPaid(current, note, accounts),
    columns: (['paid', 'waived'] as const).filter(
      column => !draft.ordering && hasField(draft.type, column),
    ),

    async read(column: Column, text: string): Promise<DraftEdit | string> {
      if (column === 'paid' && /^\p{L}/u.test(text))
        return readChoice(
          text,
          labelled(named, text).length > 0 ? named : choices,
        );
      const partner = await readPartner();
      return readFigure(
        text,
        {rule: field.amount, money: true},
        amount => current =>
          column === 'paid'
            ? withPaid(current, amount, accounts)
            : withRoundOff(current, amount, partner),
      );
    },

    /** Lets the odd cents go, or takes them back. */
    async switchRoundOff() {
      const partner = await readPartner();
      edit(current => {
        const odd = roundOffOffered(current, partner, waiveLimit);
        const waived = !odd || odd.eq(current.waived) ? '0' : odd.toFixed(2);
        return withRoundOff(current, waived, partner);
      });
    },
  };
}

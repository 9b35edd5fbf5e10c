import {MOST_NAMED, type OpenBill} from '@stockslip/core/bills/bill';
import {
  amountSettled,
  canNameBills,
  sharesOfBills,
  tickBills,
  withBillsLeft,
} from '@stockslip/core/drafts/bills';
import type {TickedBill} from '@stockslip/core/drafts/draft';
import {settlingLines} from '@stockslip/core/drafts/settling';
import {fixed, isZero, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/cards/Section';
import {Notice} from '../../../components/feedback/Notice';
import {useToast} from '../../../components/feedback/useToast';
import type {DraftEdit} from '../../../features/drafts/draftActions';
import {newLineId} from '../../../features/drafts/newLineId';
import {useFormat} from '../../../hooks/useFormat';
import {useBillText} from '../../../parts/bills/useBillText';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useEditor} from '../editorContext';
import {BillsSheet} from './BillsSheet';
import {BillTick} from './BillTick';
import {useBillsOffered, useUnlistedBills} from './useBillsOffered';

interface Props {
  /** How many bills are listed beside those that are ticked. */
  room: number;
  edit: (change: DraftEdit) => void;
}

const isSame = (a: TickedBill, b: TickedBill) => a.documentId === b.documentId;

function Bills({room, edit}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const {nameOf} = useBillText();
  const {draft, inlineErrors} = useEditor();
  const {bills, unlisted} = useBillsOffered(draft);
  const [showingAll, setShowingAll] = useState(false);

  const shares = sharesOfBills(draft);
  const amount = amountSettled(draft);
  const seeksMatch =
    !draft.bills &&
    amount.gt(ZERO) &&
    settlingLines(draft).some(line => !line.filledIn);
  const listedMatch = bills.find(({open}) => amount.eq(open));
  const unlistedMatch = useUnlistedBills(
    draft,
    seeksMatch &&
      !listedMatch &&
      unlisted > 0 && {amount: fixed(amount, 'amount')},
  )?.[0];
  const match = seeksMatch ? (listedMatch ?? unlistedMatch) : undefined;
  if (bills.length + shares.length === 0) return null;

  function toggle(bill: TickedBill) {
    const ticked = shares.some(one => isSame(one, bill));
    if (!ticked && shares.length === MOST_NAMED)
      return toast({
        message: t('bills.tooMany', {most: MOST_NAMED}),
        tone: 'caution',
      });
    edit(current => {
      const others = (current.bills ?? []).filter(one => !isSame(one, bill));
      return tickBills(
        current,
        ticked ? others : [...others, bill],
        newLineId(),
      );
    });
  }

  function renderBill(bill: OpenBill | TickedBill) {
    const share = shares.find(one => isSame(one, bill));
    return (
      <BillTick
        key={bill.documentId ?? 'opening'}
        bill={bill}
        amount={share?.amount}
        checked={Boolean(share)}
        onPress={() => toggle(bill)}
      />
    );
  }

  // A ticked bill stays in view, even one that someone else has settled since.
  const first = bills.slice(0, room);
  const shown = [
    ...first,
    ...shares
      .filter(share => !first.some(bill => isSame(bill, share)))
      .map(share => bills.find(bill => isSame(bill, share)) ?? share),
  ];
  const named = sum(shares, share => share.amount);
  const over = amount.minus(named);
  const summary = draft.bills
    ? joinNotes(
        t('bills.ticked', {count: shares.length, amount: format.money(named)}),
        !isZero(over) && t('bills.restToOldest', {amount: format.money(over)}),
      )
    : t('bills.noneTicked');
  const count = bills.length + unlisted;
  const {whole} = inlineErrors;

  return (
    <Section
      title={t('bills.unpaidBills')}
      action={
        count > room
          ? {label: t('bills.all', {count}), onPress: () => setShowingAll(true)}
          : undefined
      }
    >
      {whole?.code === 'over_settled' && (
        <Notice
          tone="caution"
          message={t('bills.takeAnyway')}
          action={{
            label: t('bills.update'),
            onPress: () => edit(current => withBillsLeft(current, whole.bills)),
          }}
        />
      )}
      {match && (
        <Notice
          message={t('bills.matches', {bill: nameOf(match)})}
          action={{label: t('bills.tickIt'), onPress: () => toggle(match)}}
        />
      )}
      <Card flush className="py-1.5">
        {shown.map(renderBill)}
        <Text variant="caption" className="px-3.5 py-1.5">
          {summary}
        </Text>
      </Card>
      {showingAll && (
        <BillsSheet
          bills={bills}
          unlisted={unlisted}
          summary={summary}
          renderBill={renderBill}
          onClose={() => setShowingAll(false)}
        />
      )}
    </Section>
  );
}

/** The bills that a receipt or payment can be for. It shows nothing where none is open. */
export function BillsToSettle(props: Props) {
  const {draft} = useEditor();
  return canNameBills(draft) ? <Bills {...props} /> : null;
}

import {shiftDay} from '@stockslip/core/dates/calendar';
import {documentTypes} from '@stockslip/core/documents/types';
import {withoutPart} from '@stockslip/core/drafts/checkout';
import {isPaidInFull} from '@stockslip/core/drafts/figures';
import {paymentProblems} from '@stockslip/core/drafts/request';
import {roundOffOffered} from '@stockslip/core/drafts/roundOff';
import {isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {Chip} from '../../../../components/choices/Chip';
import {KeyCap} from '../../../../components/keys/KeyCap';
import {useKeys} from '../../../../components/keys/useKeys';
import {useProblemText} from '../../../../hooks/useErrorText';
import {useFormat} from '../../../../hooks/useFormat';
import {useToday} from '../../../../hooks/useToday';
import {joinNotes} from '../../../../parts/records/joinNotes';
import {usePartner} from '../../../../sync/useRecords';
import {Banknotes} from '../../checkout/Banknotes';
import {Parts} from '../../checkout/Parts';
import {useRoundingNote} from '../../checkout/useRoundingNote';
import {useEditor} from '../../editorContext';
import {Fact} from '../../Fact';
import {Problem} from '../../Problem';
import {usePayment} from '../rules/usePayment';
import {EditCell} from '../table/EditCell';
import {Faults} from '../table/GridRow';
import {useColumnNames} from '../table/useColumnNames';
import {useGrid} from '../typing/gridContext';
import {PAYMENT} from '../typing/state';

const CHORDS = {paid: 'F4', waived: 'F8'};

export function PaymentCells() {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const problemText = useProblemText();
  const nameOf = useColumnNames();
  const grid = useGrid();
  const {draft, figures, inlineErrors} = useEditor();
  const {data: partner} = usePartner(draft.partner?.id);
  const {
    words,
    waiveLimit,
    choices,
    columns,
    switchRoundOff,
    notes,
    cardNote,
    handOver,
  } = usePayment();
  const roundingNote = useRoundingNote(figures.rounding);
  const values = {
    paid: figures.tendered ?? figures.onAccount,
    waived: figures.roundedOff,
  };

  const pays = columns.includes('paid');
  const paid = {row: PAYMENT, column: 'paid'} as const;
  const odd = roundOffOffered(draft, partner, waiveLimit);
  const problems = paymentProblems(draft, waiveLimit);
  const creditDays =
    documentTypes[draft.type].bills === 1 ? partner?.creditDays : null;
  const roundOff = () => grid.after(switchRoundOff);

  useKeys({
    F4: () => grid.moveTo({row: PAYMENT, column: columns[0]!}),
    F8: roundOff,
  });

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-1.5">
        {pays &&
          choices.map(({label, selected, edit}) => (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() => grid.choose(paid, edit)}
            />
          ))}
        {odd && (
          <Chip
            label={t('editor.checkout.roundOff', {amount: format.amount(odd)})}
            selected={odd.eq(figures.roundedOff)}
            onPress={roundOff}
          />
        )}
      </View>
      <Parts
        payments={figures.payments}
        accountId={draft.account?.id}
        onRemove={id => grid.choose(paid, old => withoutPart(old, id))}
      />
      {isPaidInFull(draft) && !figures.change && (
        <Banknotes
          notes={notes}
          onChoose={note => grid.choose(paid, handOver(note))}
        />
      )}
      {columns.map(column => (
        <View key={column} className="gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="cell" tone="muted" className="shrink">
              {nameOf(column)}
            </Text>
            <KeyCap chord={CHORDS[column]} />
            <View className="ml-auto w-[140px]">
              <EditCell
                row={PAYMENT}
                column={column}
                value={format.amount(values[column])}
              />
            </View>
          </View>
          {!isZero(figures[column]) && !inlineErrors.fields[column] && (
            <Problem message={problemText(problems[column])} />
          )}
        </View>
      ))}
      <Faults row={PAYMENT} />
      {roundingNote && <Fact icon="cash-outline" text={roundingNote} />}
      {cardNote && <Fact icon="card-outline" text={cardNote} />}
      {problems.waived === 'over_waive_limit' && waiveLimit !== null && (
        <Fact
          icon="information-circle-outline"
          text={t('editor.checkout.waiveLimit', {
            amount: format.money(waiveLimit),
          })}
        />
      )}
      {!isZero(figures.waivedShare) && (
        <Fact
          icon="link-outline"
          text={t('editor.checkout.waivedShare', {
            amount: format.money(figures.waivedShare),
          })}
        />
      )}
      {pays && ZERO.lt(figures.owed) && (
        <Fact
          icon="time-outline"
          text={joinNotes(
            t(`${words}.rest`, {amount: format.money(figures.owed)}),
            creditDays != null &&
              t('desk.grid.due', {
                date: format.date(shiftDay(draft.date ?? today, creditDays)),
              }),
          )}
        />
      )}
    </View>
  );
}

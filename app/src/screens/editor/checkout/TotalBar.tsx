import {documentTypes, hasField} from '@stockslip/core/documents/types';
import {isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {useCramped} from '../../../components/basics/useTextRoom';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import {useTax} from '../../../hooks/useTax';
import {ChangeDue} from '../../../parts/documents/ChangeDue';
import {joinNotes} from '../../../parts/records/joinNotes';
import {classes} from '../../../theme/classes';
import {useEditor} from '../editorContext';
import {Fact} from '../Fact';
import {Problem} from '../Problem';
import {useFieldError} from '../useInlineErrorText';
import {CheckoutSheet} from './CheckoutSheet';
import {checkoutWords} from './checkoutWords';
import {LineSummary} from './LineSummary';
import {Overdrafts} from './Overdrafts';
import {Total} from './Total';
import {useRoundingNote} from './useRoundingNote';

/** The grid has cells of its own for the payment. */
export function TotalBar({withPayment = true}) {
  const {type} = useEditor().draft;
  return documentTypes[type].money ? (
    <MoneyTotal withPayment={withPayment} />
  ) : (
    <LineSummary />
  );
}

function MoneyTotal({withPayment}: {withPayment: boolean}) {
  'use memo';
  const {t} = useTranslation();
  const tax = useTax().name;
  const inlineError = useFieldError();
  const {draft, figures} = useEditor();
  const {type} = draft;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Total />
        {withPayment &&
          !draft.ordering &&
          (hasField(type, 'paid') || hasField(type, 'waived')) && <Payment />}
      </View>
      {figures.statedLapsed && (
        <Fact
          icon="warning-outline"
          tone="caution"
          text={t('editor.tax.lapsed', {tax})}
        />
      )}
      <Problem label={t('editor.fields.paid')} message={inlineError('paid')} />
      <Problem
        label={t('editor.fields.waived')}
        message={inlineError('waived')}
      />
      {documentTypes[type].stock && (
        <Problem
          label={t('editor.fields.account')}
          message={inlineError('accountId')}
        />
      )}
      {draft.moneyLines.some(line => line.card) && <CardOffline />}
      <Overdrafts draft={draft} />
      <ChangeDue tendered={figures.tendered} change={figures.change} />
    </View>
  );
}

/** Says what becomes of a card's top-up or pay-out with no signal. */
function CardOffline() {
  const {t} = useTranslation();
  const adds = documentTypes[useEditor().type].money === 'in';
  if (useOnline()) return null;
  return (
    <Fact
      icon="cloud-offline-outline"
      tone="caution"
      text={t(adds ? 'checkout.cards.topUpOffline' : 'checkout.cardOffline')}
    />
  );
}

/** Says how the total is settled, and opens the checkout. */
function Payment() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {draft, figures} = useEditor();
  const cramped = useCramped();
  const [open, setOpen] = useState(false);
  const {type, account} = draft;
  const {total, paid, payments, roundedOff, owed} = figures;
  const roundingNote = useRoundingNote(figures.rounding);
  const words = checkoutWords(type);

  function headline() {
    if (!hasField(type, 'paid')) return t('editor.fields.waived');
    if (isZero(total)) return t(`${words}.title`);
    if (isZero(paid)) return t(`${words}.nothing`);
    return joinNotes(
      t(`${words}.summary`, {amount: format.money(paid)}),
      payments
        .map(({name, memberCardId}) =>
          memberCardId ? t('checkout.card', {cardNo: name}) : name,
        )
        .join(' + ') || account?.name,
    );
  }
  const notes = [
    ZERO.lt(owed) && t(`${words}.rest`, {amount: format.money(owed)}),
    !isZero(roundedOff) &&
      t('editor.checkout.roundedOff', {amount: format.money(roundedOff)}),
    roundingNote,
  ].filter(note => note !== false);

  return (
    <>
      <Tap
        aria-label={t('editor.labelled', {
          label: t('editor.checkout.name'),
          value: [headline(), ...notes].join(', '),
        })}
        onPress={() => setOpen(true)}
        className={classes(
          'shrink grow flex-row items-center justify-end gap-1',
          !cramped && 'basis-32',
        )}
      >
        <View className="shrink">
          <Text
            variant="strong"
            tone="accent"
            numberOfLines={2}
            className="text-right"
          >
            {headline()}
          </Text>
          {notes.map(note => (
            <Text key={note} variant="caption" className="text-right">
              {note}
            </Text>
          ))}
        </View>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </Tap>
      {open && <CheckoutSheet words={words} onClose={() => setOpen(false)} />}
    </>
  );
}

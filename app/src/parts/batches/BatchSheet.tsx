import {batchInCode} from '@stockslip/core/batches/gs1';
import {optionalText, TEXT_LIMITS} from '@stockslip/core/checks/fields';
import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {receives, withBatch} from '@stockslip/core/drafts/lineBatches';
import {isCount} from '@stockslip/core/drafts/lines';
import {figureRules} from '@stockslip/core/drafts/ownFigures';
import {dec} from '@stockslip/core/numbers/decimal';
import {barcodeKey, bareBarcode} from '@stockslip/core/text/barcode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {IconButton} from '../../components/buttons/IconButton';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {joinNotes} from '../records/joinNotes';
import {ACCEPTED, type ScanReply} from '../scanning/scanReply';
import {ScanSheet} from '../scanning/ScanSheet';
import {useStockText} from '../stock/useStockText';
import {useBatchText} from './useBatchText';
import {useExpiryEntry} from './useExpiryEntry';

interface Props {
  draft: Pick<Draft, 'type' | 'ordering' | 'date'>;
  line: GoodsLine;
  /** The quantity is given elsewhere. */
  dateOnly?: boolean;
  /** Another line is waiting for its date. */
  hasNext?: boolean;
  onSave: (line: GoodsLine, another: boolean) => void;
  onClose: () => void;
}

/** Whether a GS1 code names a product, and not this line's. */
function isForAnother(code: string, {barcodes}: GoodsLine) {
  const gtin = bareBarcode(code);
  return (
    /^\d{13,14}$/.test(gtin) &&
    barcodes.length > 0 &&
    !barcodes.some(({barcode}) => barcodeKey(barcode) === barcodeKey(gtin))
  );
}

/** Takes the date, quantity and lot of goods that come in. */
export function BatchSheet({draft, line, dateOnly, hasNext, ...on}: Props) {
  const {t} = useTranslation();
  const entry = useExpiryEntry();
  const {dateText, timeLeft} = useBatchText();
  const {packLabel} = useStockText();
  const [scanning, setScanning] = useState(false);
  const [another] = useState({wanted: false});

  const opened = entry.asTyped(line.expiresOn);
  // A date that the line has stands, however far off it is.
  const dayOf = (text: string) =>
    text === opened ? line.expiresOn : entry.read(text);
  const isPast = (day: string) => day < (draft.date ?? entry.today);
  const takesExpired = (day?: string): day is string =>
    day !== undefined && isPast(day) && receives(draft);

  const form = useAppForm({
    schema: z
      .object({
        date: z.string(),
        qty: figureRules(draft.type).qty,
        lot: optionalText(TEXT_LIMITS.code),
      })
      .refine(
        ({date, lot}) => dayOf(date) ?? !(receives(draft) || date || lot),
        {path: ['date'], error: entry.help},
      ),
    defaultValues: {
      date: opened,
      qty: dec(line.qty).toFixed(),
      lot: line.lot ?? '',
    },
    async approve({date}) {
      const day = dayOf(date);
      const isKnown = line.takenExpired && day === line.expiresOn;
      return !takesExpired(day) || isKnown || entry.confirmPast(line.name, day);
    },
    onSubmit({date, qty, lot}) {
      const expiresOn = dayOf(date);
      const dated = withBatch({...line, qty}, {expiresOn, lot});
      on.onSave(
        takesExpired(expiresOn) ? {...dated, takenExpired: true} : dated,
        another.wanted,
      );
    },
  });
  const {control} = form;
  const day = dayOf(form.watch('date'));

  function save(wantsAnother: boolean) {
    another.wanted = wantsAnother;
    void form.submit();
  }

  function take(code: string): ScanReply {
    const batch = batchInCode(code, entry.today);
    if (!batch || isForAnother(code, line))
      return {
        outcome: 'refused',
        message: t(`batches.entry.${batch ? 'otherProduct' : 'notInCode'}`),
      };
    const {expiresOn, lot} = batch;
    const filled = {shouldDirty: true, shouldValidate: true};
    if (lot) form.setValue('lot', lot, filled);
    if (expiresOn) form.setValue('date', entry.asTyped(expiresOn), filled);
    return ACCEPTED;
  }

  /** A scanner types into whichever field has the focus, and ends with Enter. */
  const endingWithEnter = (name: 'date' | 'qty' | 'lot') =>
    ({
      selectTextOnFocus: true,
      enterKeyHint: 'done',
      submitBehavior: 'submit',
      blurOnSubmit: false,
      onSubmitEditing({nativeEvent: {text}}: {nativeEvent: {text: string}}) {
        if (!batchInCode(text, entry.today)) return save(false);
        form.resetField(name);
        const {outcome, message} = take(text);
        if (outcome === 'refused') form.setError('date', {message});
      },
    }) as const;

  return (
    <Sheet
      visible
      title={line.name}
      unsaved={form.unsaved}
      onClose={on.onClose}
      footer={
        <ButtonRow>
          {!dateOnly && (
            <Button
              label={t('batches.entry.another')}
              variant="secondary"
              onPress={() => save(true)}
            />
          )}
          <Button
            label={t(hasNext ? 'batches.entry.next' : 'common.done')}
            onPress={() => save(false)}
          />
        </ButtonRow>
      }
    >
      <FormTextField
        {...endingWithEnter('date')}
        control={control}
        name="date"
        label={t('batches.expiresOn')}
        placeholder={entry.placeholder}
        hint={day ? undefined : entry.help}
        autoFocus
        inputMode="numeric"
        autoCorrect={false}
        trailing={
          <View className="-mr-3">
            <IconButton
              label={t('batches.entry.scan')}
              icon="barcode-outline"
              tone="accent"
              onPress={() => setScanning(true)}
            />
          </View>
        }
      />
      {day && (
        <Text
          role="status"
          variant="strong"
          tone={isPast(day) ? 'bad' : 'accent'}
          className="-mt-1"
        >
          {joinNotes(dateText({expiresOn: day}), timeLeft(day))}
        </Text>
      )}
      {!dateOnly && (
        <FormDecimalField
          {...endingWithEnter('qty')}
          control={control}
          name="qty"
          label={t(`editor.fields.${isCount(draft.type) ? 'counted' : 'qty'}`)}
          suffix={packLabel(line)}
        />
      )}
      <FormTextField
        {...endingWithEnter('lot')}
        control={control}
        name="lot"
        label={t('batches.entry.lot')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ScanSheet
        visible={scanning}
        onScan={take}
        onClose={() => setScanning(false)}
      />
    </Sheet>
  );
}

import {
  CHARSETS,
  LONGEST_HEADER,
  PAPER_WIDTHS,
} from '@stockslip/core/slips/paper';
import {
  CHARSET_SAMPLES,
  charsetLabel,
  testSlip,
} from '@stockslip/core/slips/testSlip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../components/basics/Divider';
import {Button} from '../../components/buttons/Button';
import {Card} from '../../components/cards/Card';
import {Section} from '../../components/cards/Section';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {Switch} from '../../components/choices/Switch';
import {useToast} from '../../components/feedback/useToast';
import {PickerField} from '../../components/inputs/PickerField';
import {TextField} from '../../components/inputs/TextField';
import {Screen} from '../../components/screen/Screen';
import {useDevices} from '../../devices/useDevices';
import {
  useLetterhead,
  usePrintSettings,
} from '../../features/printSettings/usePrintSettings';
import type {ScreenProps} from '../../navigation/types';
import {usePageSetup} from '../../printing/usePageSetup';
import {usePrint} from '../../printing/usePrint';
import {usePrintsByDialog} from '../../printing/usePrintsByDialog';
import {CopiesRow} from './CopiesRow';
import {PrinterRow} from './PrinterRow';

const CHARSET_OPTIONS = CHARSETS.map(value => ({
  value,
  label: charsetLabel(value),
  note: CHARSET_SAMPLES[value],
}));

/** Each change is kept at once, as in the phone's own settings. */
export function PrinterSettingsScreen({
  route,
  navigation,
}: ScreenProps<'PrinterSettings'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const {printer: transport} = useDevices();
  const [settings, change] = usePrintSettings();
  const [letterhead, changeLetterhead] = useLetterhead();
  const pageSetup = usePageSetup();
  const byDialog = usePrintsByDialog();
  const {print, busy} = usePrint();
  const [choosingCharset, setChoosingCharset] = useState(false);
  const toPrint = route.params?.toPrint;
  const {printer} = settings;

  async function printTest() {
    const sent = await print(testSlip(pageSetup), 1);
    if (sent > 0) setChoosingCharset(true);
  }

  function forget() {
    change({printer: null});
    transport.release();
    toast({
      message: t('print.forgotten'),
      action: {label: t('common.undo'), onPress: () => change({printer})},
    });
  }

  return (
    <Screen
      title={t('print.settingsTitle')}
      menu={
        printer
          ? [
              {
                label: t('print.forget'),
                icon: 'close-circle-outline',
                onPress: forget,
              },
            ]
          : undefined
      }
      footer={
        !byDialog && (
          <Button
            label={t('print.test')}
            icon="print-outline"
            busy={busy}
            disabled={!printer}
            onPress={printTest}
          />
        )
      }
    >
      <Card className="gap-2.5">
        <PrinterRow
          startOpen={toPrint}
          onChosen={toPrint ? navigation.goBack : undefined}
        />
        <Divider />
        <CopiesRow
          value={settings.copies}
          onChange={copies => change({copies})}
        />
      </Card>

      <Section title={t('print.width')}>
        <ChipChoice
          label={t('print.width')}
          options={PAPER_WIDTHS.map(width => ({
            value: width,
            label: t('print.millimetres', {width}),
          }))}
          value={settings.width}
          onChange={width => change({width})}
        />
      </Section>

      <Section title={t('print.onEverySlip', {company: pageSetup.company})}>
        {(['header', 'footer'] as const).map(part => (
          <TextField
            key={part}
            label={t(`print.${part}`)}
            placeholder={t(`print.${part}Example`)}
            hint={`${letterhead[part].length} / ${LONGEST_HEADER}`}
            value={letterhead[part]}
            onChangeText={text => changeLetterhead({[part]: text})}
            maxLength={LONGEST_HEADER}
            multiline
          />
        ))}
      </Section>

      {!byDialog && (
        <Section title={t('print.hardware')}>
          <PickerField
            label={t('print.charset')}
            hint={t('print.charsetHint')}
            value={charsetLabel(pageSetup.charset)}
            onPress={() => setChoosingCharset(true)}
          />
          <Card>
            <Switch
              label={t('print.cut')}
              note={t('print.cutHint')}
              value={settings.cut}
              onChange={cut => change({cut})}
            />
          </Card>
        </Section>
      )}

      <ChoiceSheet
        visible={choosingCharset}
        title={t('print.whichSample')}
        options={CHARSET_OPTIONS}
        value={pageSetup.charset}
        onChange={charset => change({charset})}
        onClose={() => setChoosingCharset(false)}
      />
    </Screen>
  );
}

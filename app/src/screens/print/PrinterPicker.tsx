import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import type {PhonePrinters, Printer} from '../../devices/printer';
import {reasonOf} from '../../printing/sendCopies';
import {useBluetooth} from '../../printing/useBluetooth';
import {usePrinterSearch} from '../../printing/usePrinterSearch';
import {useColors} from '../../theme/useColors';

interface Props {
  printers: PhonePrinters;
  current: Printer | null;
  onPaired: (printer: Printer) => void;
  onClose: () => void;
}

export function PrinterPicker({printers, current, onPaired, onClose}: Props) {
  const {t} = useTranslation();
  const colors = useColors();
  const bluetoothReady = useBluetooth();
  const {paired, nearby, searching, failure, stop, searchAgain} =
    usePrinterSearch(printers);
  const [pairing, setPairing] = useState<Printer>();
  const [refusal, setRefusal] = useState<string>();

  // An effect, so that a pairing which ends after the sheet was closed changes nothing.
  const succeed = useEffectEvent(onPaired);
  useEffect(() => {
    if (!pairing) return;
    let wanted = true;
    printers.pair(pairing).then(
      () => wanted && succeed(pairing),
      error => {
        setRefusal(
          t(`print.failures.${reasonOf(error)}`, {name: pairing.name}),
        );
        setPairing(undefined);
      },
    );
    return () => {
      wanted = false;
    };
  }, [printers, pairing, t]);

  function choose(printer: Printer) {
    if (pairing) return;
    stop();
    setRefusal(undefined);
    setPairing(printer);
  }

  const group = (title: string, printers: Printer[]) =>
    printers.length > 0 && (
      <Section title={title}>
        {printers.map(printer => (
          <ListRow
            key={printer.id}
            icon="print-outline"
            title={printer.name}
            subtitle={
              printer.id === pairing?.id
                ? t('print.pairing')
                : t(`print.links.${printer.link}`)
            }
            badge={
              printer.id === current?.id && (
                <Badge label={t('print.inUse')} tone="good" />
              )
            }
            trailing={
              printer.id === pairing?.id && (
                <ActivityIndicator aria-hidden color={colors.accent} />
              )
            }
            chevron={!pairing}
            onPress={() => choose(printer)}
          />
        ))}
      </Section>
    );

  const problem = refusal ?? (failure && t(`print.failures.${failure}`));
  const noneFound = !searching && paired.length + nearby.length === 0;

  return (
    <Sheet
      visible
      title={t('print.choose')}
      onClose={onClose}
      footer={
        <Button
          label={t(searching ? 'print.searching' : 'print.searchAgain')}
          icon="refresh"
          variant="secondary"
          busy={searching}
          disabled={Boolean(pairing)}
          onPress={async () =>
            (await bluetoothReady(printers)) && searchAgain()
          }
        />
      }
    >
      {problem ? <Notice tone="bad" message={problem} /> : null}
      {group(t('print.pairedDevices'), paired)}
      {group(t('print.nearby'), nearby)}
      {searching && <ListSkeleton rows={1} />}
      {noneFound && (
        <EmptyState
          icon="bluetooth"
          title={t('print.noneFound')}
          message={t('print.noneFoundHint')}
        />
      )}
    </Sheet>
  );
}

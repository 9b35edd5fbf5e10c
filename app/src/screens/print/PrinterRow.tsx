import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {useDevices} from '../../devices/useDevices';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useBluetooth} from '../../printing/useBluetooth';
import {usePrintsByDialog} from '../../printing/usePrintsByDialog';
import {BrowserPrinterPicker} from './BrowserPrinterPicker';
import {LINK_ICONS} from './linkIcons';
import {PrinterPicker} from './PrinterPicker';

interface Props {
  /** Opens the printer search at once. Set it only where Bluetooth is known to be ready. */
  startOpen?: boolean;
  onChosen?: () => void;
}

/** The remembered printer. A tap looks for others. */
export function PrinterRow({startOpen = false, onChosen}: Props) {
  const {t} = useTranslation();
  const [{printer, width}, change] = usePrintSettings();
  const {printer: printers} = useDevices();
  const byDialog = usePrintsByDialog();
  const bluetoothReady = useBluetooth();
  const [picking, setPicking] = useState(startOpen);
  const unpaired = byDialog
    ? ({title: 'dialog', status: 'anyPrinter', tone: 'muted'} as const)
    : ({title: 'choose', status: 'nonePaired', tone: 'caution'} as const);

  return (
    <>
      <Tap
        onPress={async () =>
          setPicking(
            printers.kind === 'browser' || (await bluetoothReady(printers)),
          )
        }
        className="flex-row items-center gap-2.5"
      >
        <IconTile
          icon={byDialog ? 'print-outline' : LINK_ICONS[printer?.link ?? 'ble']}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {printer?.name ?? t(`print.${unpaired.title}`)}
          </Text>
          <Text variant="caption">
            {t('print.millimetres', {width})} ·{' '}
            <Text variant="caption" tone={printer ? 'good' : unpaired.tone}>
              {t(printer ? 'print.paired' : `print.${unpaired.status}`)}
            </Text>
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tap>
      {picking && printers.kind === 'browser' && (
        <BrowserPrinterPicker
          printers={printers}
          onClose={() => setPicking(false)}
        />
      )}
      {picking && printers.kind === 'phone' && (
        <PrinterPicker
          printers={printers}
          current={printer}
          onClose={() => setPicking(false)}
          onPaired={paired => {
            change({printer: paired});
            setPicking(false);
            onChosen?.();
          }}
        />
      )}
    </>
  );
}

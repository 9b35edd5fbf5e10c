import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/basics/Icon';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useBluetooth} from '../../printing/useBluetooth';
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
  const bluetoothReady = useBluetooth();
  const [picking, setPicking] = useState(startOpen);

  return (
    <>
      <Tap
        onPress={async () => setPicking(await bluetoothReady())}
        className="flex-row items-center gap-2.5"
      >
        <IconTile icon="bluetooth" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {printer?.name ?? t('print.choose')}
          </Text>
          <Text variant="caption">
            {t('print.millimetres', {width})} ·{' '}
            <Text variant="caption" tone={printer ? 'good' : 'caution'}>
              {t(printer ? 'print.paired' : 'print.nonePaired')}
            </Text>
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tap>
      {picking && (
        <PrinterPicker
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

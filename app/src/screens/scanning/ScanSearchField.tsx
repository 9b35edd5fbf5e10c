import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import {SearchField} from '../../components/SearchField';
import {useToast} from '../../components/useToast';
import {useDevices} from '../../devices/useDevices';
import {CameraPanel} from './CameraPanel';
import {readKeyboardScans} from './keyboardScans';
import type {ScanHandler} from './scanReply';
import {ScanSheet} from './ScanSheet';
import {useCameraLeftOpen} from './useCameraLeftOpen';
import {useScanQueue} from './useScanQueue';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Gets codes from the camera, from a scanner that types, and from the return key. */
  onScan: ScanHandler;
  /** `once` scans in a sheet; `continuous` keeps the camera open under the field. */
  mode?: 'once' | 'continuous';
  paused?: boolean;
  autoFocus?: boolean;
}

export function ScanSearchField({
  onChangeText,
  onScan,
  mode = 'once',
  paused,
  ...field
}: Props) {
  const {clock} = useDevices();
  const toast = useToast();
  const scan = useScanQueue(onScan);
  const [keys] = useState(() => readKeyboardScans(() => clock.now().getTime()));
  const [panelOpen, setPanelOpen] = useCameraLeftOpen();
  const [sheetOpen, setSheetOpen] = useState(false);

  const continuous = mode === 'continuous';
  // Search results need the room more than the camera does.
  const panelShown = continuous && panelOpen && field.value === '';

  async function submit(text: string) {
    const entry = keys.submit(text);
    if (!entry) return;

    onChangeText('');
    const {outcome, message} = await scan(entry.code);
    if (outcome === 'refused' && entry.byHand) {
      keys.reset();
      onChangeText(entry.code);
    } else if (outcome === 'accepted' && continuous && message) {
      toast({message, tone: 'good'});
    }
  }

  function pressScanButton() {
    Keyboard.dismiss();
    if (!continuous) return setSheetOpen(true);
    onChangeText('');
    setPanelOpen(!panelShown);
  }

  return (
    <View className="gap-3">
      <SearchField
        {...field}
        // The field keeps the focus for the next scan. Browsers know only the older prop.
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={text => onChangeText(keys.change(text))}
        onSubmit={submit}
        onScan={pressScanButton}
      />
      {panelShown && <CameraPanel onScan={onScan} paused={paused} />}
      <ScanSheet
        visible={sheetOpen}
        onScan={onScan}
        onClose={() => setSheetOpen(false)}
      />
    </View>
  );
}

import {memo, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {SearchField} from '../../components/inputs/SearchField';
import {CameraPanel} from './CameraPanel';
import {HandheldScanner} from './HandheldScanner';
import type {ScanHandler} from './scanReply';
import {ScanSheet} from './ScanSheet';
import {useKeyboardScanner} from './useKeyboardScanner';
import {useRememberedSwitch} from './useRememberedSwitch';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Its accessible name, where the placeholder has had to be shortened. */
  'aria-label'?: string;
  /** Gets codes from the camera, from a scanner that types, and from the return key. */
  onScan: ScanHandler;
  /** `once` scans in a sheet; `continuous` keeps the camera open under the field. */
  mode?: 'once' | 'continuous';
  /** Keeps a camera that was last left open closed, until its button is tapped. */
  startClosed?: boolean;
  beside?: ReactNode;
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

export const ScanSearchField = memo(function ScanSearchField({
  value,
  onChangeText,
  onScan,
  mode = 'once',
  startClosed = false,
  ...field
}: Props) {
  'use memo';
  const keyboardScanner = useKeyboardScanner(onScan, onChangeText);
  const [panelOpen, setPanelOpen] = useRememberedSwitch('cameraOpen');
  const [heldClosed, setHeldClosed] = useState(startClosed);
  const [sheetOpen, setSheetOpen] = useState(false);

  const continuous = mode === 'continuous';
  // Search results need the room more than the camera does.
  const panelShown = continuous && panelOpen && !heldClosed && value === '';

  function pressScanButton() {
    Keyboard.dismiss();
    if (!continuous) return setSheetOpen(true);
    onChangeText('');
    setHeldClosed(false);
    setPanelOpen(!panelShown);
  }

  return (
    <View className="gap-3">
      <SearchField
        {...field}
        {...keyboardScanner}
        value={value}
        onScan={pressScanButton}
      />
      {panelShown && <CameraPanel onScan={onScan} />}
      <HandheldScanner onScan={onScan} />
      <ScanSheet
        visible={sheetOpen}
        onScan={onScan}
        onClose={() => setSheetOpen(false)}
      />
    </View>
  );
});

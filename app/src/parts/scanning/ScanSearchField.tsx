import {memo, useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {SearchField} from '../../components/inputs/SearchField';
import {HandheldScanner} from './HandheldScanner';
import type {ScanHandler} from './scanReply';
import {ScanSheet} from './ScanSheet';
import {useKeyboardScanner} from './useKeyboardScanner';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Its accessible name, where the placeholder has had to be shortened. */
  'aria-label'?: string;
  /** Gets codes from the camera, from a scanner that types, and from the return key. */
  onScan: ScanHandler;
  /** For a screen that has a camera of its own. Otherwise the button scans once, in a sheet. */
  onCamera?: () => void;
  beside?: ReactNode;
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

export const ScanSearchField = memo(function ScanSearchField({
  onCamera,
  ...field
}: Props) {
  'use memo';
  const [sheetOpen, setSheetOpen] = useState(false);

  function pressScanButton() {
    Keyboard.dismiss();
    if (onCamera) onCamera();
    else setSheetOpen(true);
  }

  return (
    <View>
      <Field {...field} onCamera={pressScanButton} />
      <HandheldScanner onScan={field.onScan} />
      {sheetOpen && (
        <ScanSheet
          visible
          onScan={field.onScan}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
});

/** All that is drawn again for each of a scanner's keys. */
function Field({value, onChangeText, onScan, onCamera, ...field}: Props) {
  const keyboardScanner = useKeyboardScanner(onScan, value, onChangeText);
  return <SearchField {...field} {...keyboardScanner} onScan={onCamera} />;
}

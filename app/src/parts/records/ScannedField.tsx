import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {useField, type Binding} from '../../components/form/fields';
import {TextField} from '../../components/inputs/TextField';
import {ScanSheet} from '../scanning/ScanSheet';

/** A form's field for a code, which can be typed or read with the camera. */
export function ScannedField<Values extends FieldValues, Output>({
  label,
  keep = code => code,
  ...binding
}: Binding<Values, Output> & {
  label: string;
  /** The part of a scanned code to keep. */
  keep?: (scanned: string) => string;
}) {
  const {t} = useTranslation();
  const {ref, value, error, onChange, onBlur} = useField(binding);
  const [scanning, setScanning] = useState(false);

  return (
    <>
      <TextField
        ref={ref}
        label={label}
        value={String(value ?? '')}
        error={error}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="none"
        autoCorrect={false}
        // A scanner that types then replaces the old code, and does not add to it.
        selectTextOnFocus
        // A scanner ends with Enter, which must not save a half-filled form.
        enterKeyHint="done"
        trailing={
          <View className="-mr-3">
            <IconButton
              label={t('common.scan')}
              icon="barcode-outline"
              tone="accent"
              onPress={() => setScanning(true)}
            />
          </View>
        }
      />
      <ScanSheet
        visible={scanning}
        onScan={code => void onChange(keep(code))}
        onClose={() => setScanning(false)}
      />
    </>
  );
}

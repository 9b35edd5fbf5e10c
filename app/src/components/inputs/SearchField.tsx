import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStableHandler} from '../../hooks/useStableHandler';
import {Icon} from '../basics/Icon';
import {IconButton} from '../buttons/IconButton';
import {InputBox, type InputBoxProps} from './InputBox';

interface Props extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also its accessible name. */
  placeholder: string;
  /** Whether it has the button that empties it. Left out, it has that whenever it holds text. */
  clearable?: boolean;
  onScan?: () => void;
  /** Another button, before the scanner's. */
  beside?: ReactNode;
  /** The return key, which a handheld scanner also sends. */
  onSubmit?: (text: string) => void;
}

export function SearchField({
  value,
  onChangeText,
  clearable,
  onScan,
  beside,
  onSubmit,
  ...input
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const filled = clearable ?? value !== '';
  const clear = useStableHandler(() => onChangeText(''));
  const scan = useStableHandler(() => onScan?.());
  const scans = onScan !== undefined;
  return (
    <View className="flex-row items-center gap-2.5">
      <InputBox
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={TEXT_LIMITS.name}
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        className="flex-1"
        leading={<Icon name="search-outline" tone="muted" />}
        trailing={
          filled && (
            <View className="-mr-3">
              <IconButton
                label={t('common.clear')}
                icon="close-circle"
                size={18}
                tone="muted"
                onPress={clear}
              />
            </View>
          )
        }
        value={value}
        onChangeText={onChangeText}
        {...input}
      />
      {beside}
      {scans && (
        <IconButton
          label={t('common.scan')}
          icon="barcode-outline"
          variant="primary"
          onPress={scan}
        />
      )}
    </View>
  );
}

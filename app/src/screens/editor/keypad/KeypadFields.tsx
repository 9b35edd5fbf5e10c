import {TextInput, View} from 'react-native';
import {Field, fieldBox} from '../../../components/Field';
import {classes} from '../../../theme/classes';
import {useColors} from '../../../theme/useColors';
import {Problem} from '../Problem';
import {LONGEST_FIGURE} from './keys';
import type {KeypadField} from './useKeypadForm';

const NARROWEST = 7;

/** Real inputs, so that screen readers and hardware keyboards work, but the phone's keyboard stays down. */
export function KeypadFields({fields}: {fields: KeypadField[]}) {
  const colors = useColors();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        {fields.map(({label, active, error, ...input}) => (
          <View
            key={label}
            style={{flex: Math.max(NARROWEST, input.value.length + 1)}}
          >
            <Field label={label}>
              <TextInput
                {...input}
                aria-label={label}
                aria-invalid={Boolean(error)}
                autoFocus={active}
                selectTextOnFocus
                showSoftInputOnFocus={false}
                maxLength={LONGEST_FIGURE}
                placeholder="0"
                placeholderTextColor={colors.muted}
                cursorColor={colors.accent}
                className={classes(
                  fieldBox(error, active),
                  'py-2 text-right font-bold text-[18px] text-ink web:outline-none',
                )}
              />
            </Field>
          </View>
        ))}
      </View>
      {fields.map(({label, error}) => (
        <Problem
          key={label}
          label={fields.length > 1 ? label : undefined}
          message={error}
        />
      ))}
    </View>
  );
}

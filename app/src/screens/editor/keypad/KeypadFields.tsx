import {TextInput, View} from 'react-native';
import {useCramped} from '../../../components/basics/useTextRoom';
import {Field, fieldBox} from '../../../components/inputs/Field';
import {classes} from '../../../theme/classes';
import {useColors} from '../../../theme/useColors';
import {Problem} from '../Problem';
import {LONGEST_FIGURE} from './keys';
import type {KeypadField} from './useKeypadForm';

/** A field's width in characters. A long figure takes room from its neighbours. */
const widthOf = (value: string) => Math.max(7, value.length + 2);
const ROW_WIDTH = 24;

/** Real inputs, so that screen readers and hardware keyboards work, but the phone's keyboard stays down. */
export function KeypadFields({fields}: {fields: KeypadField[]}) {
  const colors = useColors();
  const crowded =
    fields.reduce((width, {value}) => width + widthOf(value), 0) > ROW_WIDTH;
  const twoAbreast = useCramped() && crowded;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-2">
        {fields.map(({label, active, error, ...input}) => (
          <View
            key={label}
            style={{
              flexGrow: widthOf(input.value),
              flexBasis: twoAbreast ? '33%' : 0,
            }}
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
                  'py-2 text-right font-bold text-ink web:outline-none',
                  crowded ? 'text-[15px]' : 'text-[18px]',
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

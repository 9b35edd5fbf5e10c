import {useRef, type ReactNode} from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollView,
} from 'react-native';
import type {ChoiceProps} from '../buttons/action';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
  /** Further chips, before the options. */
  children?: ReactNode;
}

/** Enough of the next chip to show that there is one. */
const PEEK = 40;

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: Props<Value>) {
  const row = useRef<ScrollView>(null);
  const window = useWindowDimensions();

  const reveal = ({x, width}: LayoutRectangle) => {
    const overhang = x + width - window.width;
    if (overhang > 0)
      row.current?.scrollTo({x: overhang + PEEK, animated: false});
  };

  return (
    <ChipRow ref={row} label={label}>
      {children}
      {options.map((option, index) => (
        <View
          key={String(option.value)}
          // Scrolls to the chosen chip. The first option is the usual one, and is not worth hiding `children` for.
          onLayout={event =>
            index > 0 &&
            option.value === value &&
            reveal(event.nativeEvent.layout)
          }
        >
          <Chip
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

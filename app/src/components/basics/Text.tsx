import {createContext, memo, useContext} from 'react';
import {Text as NativeText, type TextProps, type TextStyle} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import type {Tone} from '../../theme/colors';

const weights = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  mono: 'font-mono',
  monoBold: 'font-monoBold',
};

type Weight = keyof typeof weights;

const variants = {
  figure: {size: 'text-[24px] leading-[30px]', weight: 'bold', tone: 'ink'},
  title: {size: 'text-[20px] leading-[26px]', weight: 'bold', tone: 'ink'},
  heading: {
    size: 'text-[17px] leading-[22px]',
    weight: 'semibold',
    tone: 'ink',
  },
  strong: {size: 'text-[15px] leading-[20px]', weight: 'semibold', tone: 'ink'},
  body: {size: 'text-[15px] leading-[20px]', weight: 'regular', tone: 'ink'},
  cell: {size: 'text-[14px] leading-[18px]', weight: 'regular', tone: 'ink'},
  caption: {
    size: 'text-[13px] leading-[18px]',
    weight: 'regular',
    tone: 'muted',
  },
  small: {size: 'text-[12px] leading-[16px]', weight: 'semibold', tone: 'ink'},
  label: {
    size: 'text-[11px] uppercase leading-[16px] tracking-[1px]',
    weight: 'bold',
    tone: 'muted',
  },
  mono: {size: 'text-[13px] leading-[18px]', weight: 'mono', tone: 'ink'},
} satisfies Record<string, {size: string; weight: Weight; tone: Tone}>;

const tabular: TextStyle = {fontVariant: ['tabular-nums']};

/** Inter's tabular hyphen is as wide as a minus sign, which pulls a word, a code or a phone number apart. */
const isHyphenated = (text: unknown) =>
  typeof text === 'string' && /\w-/.test(text);

/** True inside a chosen row, on whose tint muted text would be too faint. */
export const OnTint = createContext(false);

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: Weight;
}

export const Text = memo(function Text({
  variant = 'body',
  tone,
  weight,
  className,
  style,
  ...props
}: Props) {
  const look = variants[variant];
  const asked = tone ?? look.tone;
  const shown = useContext(OnTint) && asked === 'muted' ? 'ink' : asked;
  return (
    <NativeText
      {...props}
      className={classes(
        look.size,
        weights[weight ?? look.weight],
        toneClasses[shown].text,
        className,
      )}
      style={[!isHyphenated(props.children) && tabular, style]}
    />
  );
});

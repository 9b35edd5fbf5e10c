import {vars} from 'nativewind';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {palettes, type Palette} from './colors';
import {useScheme} from './useColors';

const channels = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variablesOf = (palette: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, hex]) => [
        `--${name}`,
        channels(hex),
      ]),
    ),
  );

const variables = {
  dark: variablesOf(palettes.dark),
  light: variablesOf(palettes.light),
};

/** Gives the colour classes their values. Each window needs one: the app's, and every modal. */
export function ThemedRoot({children}: {children: ReactNode}) {
  return (
    <View className="flex-1" style={variables[useScheme()]}>
      {children}
    </View>
  );
}

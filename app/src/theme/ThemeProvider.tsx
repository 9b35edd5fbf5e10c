import {colorScheme} from 'nativewind';
import {useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {Scheme} from './colors';
import {ThemedRoot} from './ThemedRoot';
import {SchemeContext} from './useColors';

interface Props {
  theme: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({theme, children}: Props) {
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  // The platform's own pickers and keyboard follow this.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <SchemeContext value={theme === 'system' ? phoneScheme : theme}>
      <StatusBar barStyle="light-content" />
      <ThemedRoot>{children}</ThemedRoot>
    </SchemeContext>
  );
}

import { Appearance } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from './tokens';

// Not `useColorScheme`: it asks on every render, and Chromium reports no change that was just asked for.
const useScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ colorScheme }));

/** For what takes no class name: icons, SVG and libraries' own styles. */
export const useColors = (): Palette =>
  useScheme(({ colorScheme }) => palettes[colorScheme === 'dark' ? 'dark' : 'light']);

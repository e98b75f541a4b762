import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

/** For what takes no class name: icons, SVG and libraries' own styles. */
export const useColors = (): Palette => palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];

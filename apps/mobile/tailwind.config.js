const path = require('node:path');
const { cssVariables, fontFamily, fontSize, palettes, tokenColors } = require('./src/theme/tokens');

const onWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // Colours follow the system through the variables below. NativeWind's default throws on the web.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { colors: tokenColors, fontSize, extend: { fontFamily } },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': cssVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
        ...(onWeb && {
          html: { colorScheme: 'light dark', background: 'var(--page)', fontSynthesis: 'none' },
          // Fields show their focus by their own border.
          'input, textarea': { outline: 'none' },
        }),
      }),
  ],
};

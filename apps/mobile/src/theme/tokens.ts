const hero = {
  'hero-from': '#1B2666',
  'hero-to': '#3349B3',
  'hero-button': '#F0CB7E',
  'on-hero': '#FFFFFF',
  'on-hero-soft': '#D5DBF7',
};

const light = {
  ...hero,
  primary: '#2B3F9E',
  'primary-tint': '#ECEFFB',
  'on-primary': '#FFFFFF',
  gold: '#8A5D0B',
  'gold-tint': '#FBF3E0',
  rise: '#D1242F',
  'rise-tint': '#FDF1F1',
  fall: '#0A7D4B',
  'fall-tint': '#ECF7F1',
  ink: '#171A26',
  secondary: '#565C70',
  muted: '#666C7F',
  danger: '#B93815',
  'danger-tint': '#FDEFEA',
  page: '#F4F5F9',
  card: '#FFFFFF',
  rule: '#E6E8F0',
  scrim: '#0F111A80',
  'chart-gold': '#C8962F',
  'chart-blue': '#7C8FE8',
  'chart-teal': '#1F9BA8',
  'chart-plum': '#A2539B',
  'chart-grey': '#AEB3C6',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...hero,
  primary: '#9AABFF',
  'primary-tint': '#242A4A',
  'on-primary': '#0F111A',
  gold: '#E6BC6A',
  'gold-tint': '#332A14',
  rise: '#FF7078',
  'rise-tint': '#38242F',
  fall: '#43CE8F',
  'fall-tint': '#1C3033',
  ink: '#EEF0F6',
  secondary: '#B0B5C6',
  muted: '#9298AB',
  danger: '#FF9466',
  'danger-tint': '#38221B',
  page: '#0F111A',
  card: '#191C29',
  rule: '#2A2E40',
  scrim: '#000000A6',
  'chart-gold': '#E6BC6A',
  'chart-blue': '#5A6ED0',
  'chart-teal': '#4CC7D4',
  'chart-plum': '#D58BCE',
  'chart-grey': '#696F82',
};

export const palettes = { light, dark };

export const cssVariables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));

export const tokenColors = {
  transparent: 'transparent',
  ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
};

export const fontSize = {
  display: ['32px', '40px'],
  title: ['22px', '30px'],
  heading: ['17px', '24px'],
  body: ['15px', '22px'],
  label: ['14px', '20px'],
  caption: ['12px', '18px'],
};

const SYSTEM_FONTS = ['PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', 'sans-serif'];

export const fontFamily = {
  regular: ['Inter', ...SYSTEM_FONTS],
  strong: ['InterSemiBold', ...SYSTEM_FONTS],
};

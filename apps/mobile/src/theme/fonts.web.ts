import Inter from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import InterSemiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';

/** Browsers download their fonts, and can read a subset a fourteenth of the size. */
export const fonts = { Inter, InterSemiBold };

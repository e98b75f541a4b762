export const NEWS_CATEGORIES = [
  'headline',
  'fund',
  'market',
  'company',
  'global',
  'learn',
  'announcement',
] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

/** New items are counted up to here. */
export const MAX_NEW_ITEMS = 99;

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

export const CATEGORY_NAMES: Record<NewsCategory, string> = {
  headline: '要闻',
  fund: '基金',
  market: '市场',
  company: '公司',
  global: '海外',
  learn: '学堂',
  announcement: '公告',
};

/** New items are counted up to here. */
export const MAX_NEW_ITEMS = 99;

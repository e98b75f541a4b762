export const MAX_POST_LENGTH = 2_000;
export const REPORTS_TO_HIDE = 5;

export const REPORT_REASONS = ['spam', 'scam', 'rumour', 'abuse', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_NAMES: Record<ReportReason, string> = {
  spam: '广告或刷屏',
  scam: '荐股或诈骗',
  rumour: '不实信息',
  abuse: '人身攻击',
  privacy: '泄露隐私',
  other: '其他违规',
};

const EXCERPT_LENGTH = 24;

/** In code points, so that an emoji or a rare character counts once. */
export const lengthOfPost = (text: string): number => [...text.trim()].length;

export function excerptOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${start}…` : start;
}

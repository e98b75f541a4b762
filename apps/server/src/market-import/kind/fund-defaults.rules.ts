import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { FundTerms, FundType } from '@hecang/domain/fund/fund-terms.schema';

/** The first that matches wins, so 指数型-海外股票 is QDII and 债券型-混合二级 is a bond fund. */
const TYPE_WORDS: [RegExp, FundType | 'fof' | undefined][] = [
  [/reit|商品|其他|其它|commodity|other/i, undefined],
  [/私募|private/i, 'private'],
  [/qdii|海外/i, 'qdii'],
  [/fof/i, 'fof'],
  [/指数|联接|index|related|etf/i, 'index'],
  [/货币|money/i, 'money'],
  [/债券|纯债|bond/i, 'bond'],
  [/混合|hybrid|mixed|balanced/i, 'hybrid'],
  [/股票|stock|equity/i, 'equity'],
];

/** Undefined for a kind of fund that we do not sell. */
export function typeOf(written: string, name: string): FundType | undefined {
  const type = TYPE_WORDS.find(([words]) => words.test(written))?.[1];
  if (type !== 'fof') return type;
  return name.includes('债') && !name.includes('混合') ? 'bond' : 'hybrid';
}

/** 美元债 names what a fund holds, not what it is priced in. */
export function currencyNamedIn(name: string): FundTerms['currency'] | 'other' {
  if (name.includes('人民币')) return 'CNY';
  if (/港币|港元/.test(name)) return 'other';
  return /美元(?!债|收益|票息)|现汇|现钞|美汇|美钞/.test(name) ? 'USD' : 'CNY';
}

export function cautiousRiskLevel(type: FundType, description: string): RiskLevel {
  if (type === 'money') return 'R1';
  if (type === 'bond') return /转债|可转换/.test(description) ? 'R3' : 'R2';
  return type === 'private' ? 'R5' : 'R4';
}

export function usualConfirmLag(type: FundType, description: string): number {
  if (/fof/i.test(description)) return 3;
  return type === 'qdii' ? 2 : 1;
}

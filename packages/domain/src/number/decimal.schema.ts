import Big from 'big.js';
import { z } from 'zod';
import type { Decimal } from './decimal';

/** A decimal string in a reply. */
export const decimalSchema = z.string();

/** One that may be unknown. */
export const figureSchema = decimalSchema.nullable();

const UPPER_LIMIT = '1000000000';
const PLAIN_OR_GROUPED = /^(?=.*\d)(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/;

function faultIn(text: string, noun: string, places: number): string | null {
  if (text === '') return `请输入${noun}`;
  if (text.startsWith('-')) return `${noun}不能为负数`;
  if (!PLAIN_OR_GROUPED.test(text)) return `${noun}只能包含数字和一个小数点`;
  const value = Big(text.replaceAll(',', ''));
  if (!value.round(places).eq(value)) return `${noun}最多保留 ${places} 位小数`;
  if (value.eq(0)) return `${noun}须大于 0`;
  return value.gte(UPPER_LIMIT) ? `${noun}须小于 10 亿` : null;
}

/** A positive decimal as people type or paste it: `１００。５`, `12,345.67`, ` ¥100 `. */
export function typedDecimal(noun: string, places: number): z.ZodType<Decimal, string> {
  return z
    .string(`请以文本形式提供${noun}，如 "100.00"`)
    .max(32, { error: `${noun}过长`, abort: true })
    .transform((typed, context) => {
      const text = typed.normalize('NFKC').replaceAll('。', '.').trim().replace(/^¥\s*/, '');
      const fault = faultIn(text, noun, places);
      if (fault === null) return Big(text.replaceAll(',', '')).toFixed(places);
      context.addIssue(fault);
      return z.NEVER;
    });
}

export const amountSchema = typedDecimal('金额', 2);
export const unitsSchema = typedDecimal('份额', 2);

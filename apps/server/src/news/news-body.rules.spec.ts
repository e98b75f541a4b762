import { describe, expect, it } from 'vitest';
import { sanitiseBody, summaryOf } from './news-body.rules';

describe('a news body', () => {
  it.each([
    ['<p onclick="x()">涨<script>alert(1)</script></p>', '<p>涨</p>'],
    ['<p><a href="javascript:x()">点</a><img src=x onerror=x()></p>', '<p>点</p>'],
    ['<style>p{}</style><iframe src="x"></iframe><div style="top:0">跌</div>', '<p>跌</p>'],
    ['<h1>题</h1><b>粗</b>', '<h2>题</h2><strong>粗</strong>'],
    ['PE<PB & 甲\r\n\r\n<svg onload=x()>', '<p>PE&lt;PB &amp; 甲</p><p>&lt;svg onload=x()&gt;</p>'],
  ])('keeps only text and structure of %s', (sent, kept) => {
    expect(sanitiseBody(sent)).toBe(kept);
    expect(sanitiseBody(kept)).toBe(kept);
  });

  it('is summarised as plain text, cut between characters', () => {
    expect(summaryOf('<h2>题</h2><p>A&lt;B &amp;lt; <em>丙</em></p>')).toBe('题 A<B &lt; 丙');
    expect(summaryOf(`<p>${'📈'.repeat(81)}</p>`)).toBe(`${'📈'.repeat(80)}…`);
  });
});

import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';

const FONT_BYTES = 50_000;
const exported = (file) => readFileSync(`dev/mobile/dist/${file}`);

test("the first screen's files stay within 700 kB gzipped", () => {
  const files = String(exported('index.html')).match(/_expo\/[^"]+\.(js|css)/g);
  const bytes = [...new Set(files)].map((file) => gzipSync(exported(file)).length);

  expect(files).toContainEqual(expect.stringContaining('/index-'));
  expect(bytes.reduce((a, b) => a + b, FONT_BYTES)).toBeLessThanOrEqual(700_000);
});

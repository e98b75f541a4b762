import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { SANDBOX_ENV } from '../../dev/sandbox/sandbox-env';
import { TEST_LOGINS, TEST_TRADE_PASSWORD } from '../../dev/test-logins';
import { TEST_STAFF, TEST_STAFF_PASSWORD } from '../../dev/test-staff';
import { ROOT } from './deployment';

const TELLTALES = [
  ...Object.values(TEST_LOGINS).flatMap(({ mobile, label }) => [mobile, label]),
  ...[TEST_TRADE_PASSWORD, TEST_STAFF_PASSWORD, TEST_STAFF.agent, SANDBOX_ENV.DATA_KEY],
  ...['/dev/', 'dev.bank_transfers', 'StandInBank', 'MovableClock', 'RecordingSms'],
  // Two of the demo's fund companies.
  ...['青岚', '沉璧'],
];

/** Minifiers write Chinese as escapes. */
const unescaped = (text) =>
  text.replace(/\\u([\da-f]{4})/gi, (_match, hex) => String.fromCharCode(parseInt(hex, 16)));

for (const app of ['server', 'mobile', 'backoffice']) {
  test(`the ${app} build holds no stand-in, test login, demo data or /dev route`, async () => {
    const folder = path.join(ROOT, 'apps', app, 'dist');
    const names = (await readdir(folder, { recursive: true })).filter((name) =>
      /\.(js|json|html|map)$/.test(name),
    );
    const texts = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
    const built = unescaped(texts.join('\n'));
    expect(['禾仓', ...TELLTALES].filter((word) => built.includes(word))).toEqual(['禾仓']);
  });
}

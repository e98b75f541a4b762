import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { buy, reread } from '../../../../test/harness/trading';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';

const server = await startTestServer();
const importFile = server.app.get(ImportMarketFileUseCase);
const load = (text) => importFile.execute({ name: 'navs.csv', open: () => Readable.from(text) });

async function runCommand(files) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'hecang-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const [name, text] of Object.entries(files)) await writeFile(path.join(cwd, name), text);
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return promisify(execFile)(
    'npm',
    ['--prefix', process.cwd(), 'run', '-s', 'market:import', '--', '.'],
    { cwd, env },
  );
}

it('holds an order on a flagged NAV for a person, and then keeps that NAV from changing', async () => {
  const code = await testMarket(server).addFund({ navs: { '2026-02-27': '1' } });
  const navFile = (nav, total = '') => `code,date,nav,累计净值\n${code},2026-03-02,${nav},${total}`;
  const investor = await server.newInvestor({ cash: '10000' });
  const order = await buy(investor, code, '10000');
  await load(navFile('12.5'));
  await server.travelTo('2026-03-03 10:00');
  expect(await reread(investor, order)).toMatchObject({ status: 'submitted' });

  const operator = await server.staff('operations');
  await operator.post(`/staff/flagged-navs/${code}/2026-03-02/review`, {
    nav: '1.25',
    reason: '小数点错位',
  });
  await server.travelTo('2026-03-03 10:01');
  expect(await reread(investor, order)).toMatchObject({ status: 'settled', units: '7988.00' });

  const naming = `${code} 2026-03-02 的订单 ${order.id}`;
  await expect(load(navFile('1.24'))).rejects.toThrow(naming);
  expect(await load(navFile('1.25', '2.25'))).toMatchObject({ changed: 1 });
  // The command takes the fund list first, whatever the files are called.
  await expect(
    runCommand({ 'a.csv': navFile('1.24'), 'b.csv': 'code,name,type\n9,青岚纯债,bond' }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: 'b.csv（基金资料）：读取 1 行，新增 1，更新 0，跳过 0\n',
    stderr: expect.stringMatching(`a.csv：.*${naming}`),
  });
});

import { Readable } from 'node:stream';
import ExcelJS from 'exceljs';
import { afterAll, expect, test } from 'vitest';
import { startMailCatcher } from '../../../../dev/stand-ins/mail-catcher';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, daily, redeem } from '../../../../test/harness/trading';

const mail = await startMailCatcher();
const server = await startTestServer({ env: { ...mail.env, LOG_LEVEL: 'silent' } });
afterAll(mail.close);

const navs = { ...daily('2026-02-27', '2026-03-03', '1'), '2026-03-04': '1.1' };
const fund = await testMarket(server).addFund({ code: '000123', name: '=1+1,"成长"', navs });
const investor = await server.newInvestor({ cash: '20000', realName: '刘䶮' });
await buy(investor, fund, '10000');
await server.travelTo('2026-03-04 10:00');
await redeem(investor, fund, '1000');
await investor.trade('/cash/withdraw', { amount: '500', speed: 'instant' });
await server.travelTo('2026-03-05 10:00');

const MARCH = { from: '2026-03-03', to: '2026-03-31' };

const download = (format, caller = investor) =>
  server.app.inject({
    url: '/statements/file',
    query: { ...MARCH, format },
    headers: caller.headers,
  });

const latestCode = () => mail.inbox[0].text.match(/\d{6}/)[0];

test('the CSV is marked as UTF-8, keeps figures as figures, and no name becomes a formula', async () => {
  const { body, headers } = await download('csv');
  expect(decodeURIComponent(headers['content-disposition'])).toBe(
    "attachment; filename*=UTF-8''禾仓基金对账单_2026-03-03_2026-03-05.csv",
  );
  expect(body.startsWith('\uFEFF禾仓基金对账单\r\n')).toBe(true);
  expect(body.split('\r\n')).toEqual(
    expect.arrayContaining([
      '客户姓名,刘䶮',
      '期初资产,19985.00',
      '转出到银行卡,500.00',
      '期间收益（已扣手续费）,982.00',
      '期末资产,20467.00',
      `"'=1+1,""成长""（000123）",8985.00,1.1000,9883.50,982.00`,
      '活钱仓、理财及在途资金,,,10583.50,0.00',
      expect.stringMatching(/^2026-03-04,卖出,.*,-1000.00,1.1000,1083.50,16.50,\d+$/),
      '2026-03-04,转出到银行卡,500.00,',
    ]),
  );
});

test('the workbook has a sheet for each table, with numbers as numbers and names as text', async () => {
  const content = Readable.from((await download('xlsx')).rawPayload);
  const { worksheets } = await new ExcelJS.Workbook().xlsx.read(content);
  expect(worksheets.map((sheet) => sheet.name)).toEqual([
    '禾仓基金对账单',
    '期末持仓',
    '基金交易明细',
    '资金明细',
  ]);
  const cells = ['A1', 'A2', 'C2', 'D2'].map((address) => worksheets[1].getCell(address));
  expect(cells.map(({ value, numFmt }) => [value, numFmt])).toEqual([
    ['产品', undefined],
    ['=1+1,"成长"（000123）', '@'],
    [1.1, '0.0000'],
    [9883.5, '#,##0.00'],
  ]);
});

test('a statement is only its owner’s, and its period must have begun', async () => {
  expect((await download('csv', await server.newInvestor())).body).not.toContain('000123');
  expect((await download('csv', await server.newUser())).statusCode).toBe(404);
  const summary = (from, to) => investor.get(`/statements/summary?from=${from}&to=${to}`);
  expect(await summary('2020-01-01', '2020-12-31')).toMatchObject({ closingValue: '0.00' });
  expect(await outcomeOf(summary('2026-03-06', '2026-03-31'))).toBe('PERIOD_NOT_STARTED');
  await expect(summary('0000-01-01', '2026-03-31')).rejects.toThrow('开始日期过早');
});

test('a statement is mailed only to an address that its owner has verified', async () => {
  const email = 'liu@example.com';
  const request = () => investor.post('/statements/mail', { ...MARCH, format: 'csv' });
  const verify = (caller, proof) => outcomeOf(caller.post('/statements/address', proof));
  await investor.post('/statements/address/code', { email: ' Liu＠Example。com ' });
  const code = latestCode();
  expect(await outcomeOf(request())).toBe('ADDRESS_NOT_VERIFIED');
  expect(await outcomeOf(investor.post('/statements/address/code', { email }))).toBe(
    'RATE_LIMITED',
  );
  expect(await verify(investor, { email: 'other@example.com', code })).toBe('CODE_EXPIRED');
  expect(await verify(await server.newInvestor(), { email, code })).toBe('CODE_EXPIRED');
  expect(await verify(investor, { email, code })).toBe('accepted');

  await request();
  await server.drainOutbox();
  expect(mail.inbox[0]).toMatchObject({
    to: email,
    subject: '禾仓基金对账单（2026-03-03 至 2026-03-05）',
    attachment: {
      filename: '禾仓基金对账单_2026-03-03_2026-03-05.csv',
      content: (await download('csv')).rawPayload,
    },
  });

  await request();
  await investor.delete('/statements/address');
  await server.drainOutbox();
  expect(mail.inbox).toHaveLength(2);
});

test('a second recipient is refused, and a mail server that is down costs no wait to try again', async () => {
  const askFor = (email) => investor.post('/statements/address/code', { email });
  await expect(askFor('a@example.com\r\nBcc: b@example.com')).rejects.toThrow('完整的邮箱地址');
  await mail.close();
  expect(await outcomeOf(askFor('a@example.com'))).toBe('MAIL_FAILED');
  expect(await outcomeOf(askFor('a@example.com'))).toBe('MAIL_FAILED');
});

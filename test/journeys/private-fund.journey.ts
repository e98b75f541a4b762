import { SAMPLE_PROOF } from '../../dev/sandbox/private-fund';
import { expect, test } from './support/journey';

const FUND = '沉璧价值1号私募证券投资基金';
const pdf = (text) => ({
  name: '证明.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(text),
});

async function submitProof(phone, source, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(source);
  await (await chooser).setFiles(file);
  await phone.tap('提交认证');
}

test('a private subscription goes from an uploaded proof to a holding', async ({
  phone,
  office,
  server,
}) => {
  test.slow();
  await phone.openAs('saver');
  await phone.tap('私募');
  await submitProof(phone, '选择文件', pdf('only named like one'));
  await expect(phone.text('证明材料须为 PDF、JPEG 或 PNG 文件')).toBeVisible();
  await phone.tap('移除材料');
  await submitProof(phone, '选择文件', pdf('%PDF-1.7'));
  await expect(phone.text('认证审核中')).toBeVisible();

  // The demo has one of each waiting already, and the newest is last in its queue.
  await office.openAs('compliance');
  await office.follow('去处理 待审核的合格投资者');
  await office.click('审核');
  const download = office.page.waitForEvent('download');
  await office.follow('下载 PDF 证明');
  expect((await download).suggestedFilename()).toMatch(/^proof-\d+\.pdf$/);
  await office.click('驳回');
  await office.field('原因').fill('文件是空白的');
  await office.click('确认驳回');
  const queue = office.page.getByRole('button', { name: '审核', exact: true });
  await expect(queue).toHaveCount(1);
  await expect(phone.text('原因：文件是空白的')).toBeVisible();

  await submitProof(phone, '从相册选', SAMPLE_PROOF);
  await expect(phone.text('认证审核中')).toBeVisible();
  await expect(queue).toHaveCount(2);
  await office.click('审核');
  await expect(office.page.getByAltText('证明材料')).toHaveJSProperty('naturalWidth', 560);
  await office.click('通过认证');
  await office.click('确定');

  await phone.text(FUND).click();
  await phone.tap('申请认购');
  await phone.field('认购金额').fill('1000000');
  await expect(phone.text('还差 ¥980,000.00')).toBeVisible();
  await phone.tap('去充值');
  await phone.tap('确认充值 ¥980,000.00');
  await phone.enterPassword();
  await phone.tap('完成');
  await phone.text('我已知悉，并以自有资金认购').click();
  await phone.role('checkbox').click();
  await phone.tap('提交认购申请');
  await phone.enterPassword();
  await expect(phone.text(/3月3日（周二）10:0\d 前可撤回/)).toBeVisible();

  await server.travelTo('2026-03-03 11:00');
  await expect(phone.text('等待回访')).toBeVisible();
  await office.text('私募回访').click();
  await office.click('回访');
  await expect(office.text('13800000002')).toBeVisible();
  await office.field('确认认购').check();
  await office.field('通话记录').fill('本人确认，录音 0303-17');
  await office.click('保存回访');
  await phone.tap('查看订单');

  await server.travelTo('2026-03-04 10:00');
  await expect(phone.text('买入已确认')).toBeVisible();
  await phone.open('/holdings');
  await phone.text(FUND).click();
  await expect(phone.text('持仓详情')).toBeVisible();
  // The 1% fee is all that separates its value from what was paid.
  await expect(phone.text(/^(990,000\.0[01]|989,999\.99)$/)).toBeVisible();
});

import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { InventedFund } from '../market/invented-fund';
import type { Distribution } from '../market/invented-market';
import { dayOf, type Story } from './desk';

const announce = (fund: InventedFund, subject: string, ...blocks: string[]): Story => ({
  category: 'announcement',
  title: fund.name + subject,
  blocks: [...blocks, '特此公告。'],
  funds: [fund],
  source: fund.company,
});

export function quarterlyReport(fund: InventedFund, quarterEnd: BusinessDate): Story {
  const quarter = `${parseInt(quarterEnd)}年第${Number(quarterEnd.slice(5, 7)) / 3}季度`;
  return announce(
    fund,
    `：${quarter}报告提示性公告`,
    `本基金（${fund.code}）${quarter}报告已经披露。截至${dayOf(quarterEnd)}，基金资产净值为${(fund.size / 1e8).toFixed(2)}亿元，基金经理为${fund.managers.join('、')}。`,
    '报告期内，本基金的投资运作符合基金合同的约定。报告中的财务资料未经审计。',
  );
}

export function suspension(fund: InventedFund, date: BusinessDate): Story {
  const halted = fund.status === 'closed' ? '申购与赎回' : '申购';
  return announce(
    fund,
    `：关于暂停${halted}业务的公告`,
    `为保护现有持有人的利益，本基金自${dayOf(date)}起暂停${halted}业务，转换转入和定期定额投资同时暂停。恢复时间将另行公告。`,
  );
}

export function distributionNotice(fund: InventedFund, event: Distribution): Story {
  const day = dayOf(event.date);
  return event.kind === 'split'
    ? announce(
        fund,
        '：份额拆分公告',
        `本基金于${day}实施份额拆分，每1份拆为${event.splitRatio}份，单位净值相应下调，持有人的资产总值不变。`,
      )
    : announce(
        fund,
        `：${parseInt(event.date)}年${day}分红公告`,
        `本基金每10份派发红利${(event.cashPerUnit * 10).toFixed(2)}元，除息日为${day}。`,
        '除息日当天申购的份额不参与本次分红，当天赎回的份额仍可参与。未选择分红方式的，默认为现金分红。',
      );
}

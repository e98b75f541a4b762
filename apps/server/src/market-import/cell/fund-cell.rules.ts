import type { RiskLevel } from '@hecang/domain/account/risk.rules';
import type { FundTerms, Ladder } from '@hecang/domain/fund/fund-terms.schema';
import { isLadder, LADDER_RULE } from '@hecang/domain/market-import/fund-settings.rules';
import type { CellParser } from '../sheet/column';
import { FileFault } from '../sheet/file-fault';
import { feeCell } from './number-cell.rules';
import { choiceCell, textCell } from './text-cell.rules';

export const riskCell = choiceCell<RiskLevel>([
  ['R1', 'R1 1 低 低风险'],
  ['R2', 'R2 2 中低 中低风险 较低风险'],
  ['R3', 'R3 3 中 中风险 中等风险'],
  ['R4', 'R4 4 中高 中高风险 较高风险'],
  ['R5', 'R5 5 高 高风险'],
]);

export const statusCell = choiceCell<FundTerms['status']>([
  ['open', '开放申购 open 开放 正常 限大额 限制大额申购'],
  ['suspended', '暂停申购 suspended 暂停'],
  ['closed', '暂停交易 closed 封闭 封闭期 认购期 场内交易 终止 已终止 清盘'],
]);

export const yesNoCell = choiceCell([
  [true, '是 true yes y t 1'],
  [false, '否 false no n f 0'],
]);

export const currencyCell = choiceCell<FundTerms['currency'] | 'other'>([
  ['CNY', '人民币 CNY RMB 元'],
  ['USD', '美元 USD 美元现汇 美元现钞'],
  ['other', '港币 港元 HKD 欧元 EUR 英镑 GBP 日元 JPY 澳元 AUD'],
]);

/** One company, whether a file gives its legal name or its short one. */
export const companyCell = (text: string): string =>
  textCell(text).replace(/(?<=基金)(管理)?(股份)?有限(责任)?公司$/, '');

/** A space separates Chinese names, and belongs to Western ones. */
export const managersCell = (text: string): string[] =>
  textCell(text)
    .split(/ ?[、,，;；/|] ?|(?<![a-z.]) | (?![a-z])/i)
    .filter(Boolean);

/** `0:1.5%;7:0.5%;30:0` gives the rate from each number of days held. */
export const ladderCell: CellParser<Ladder> = (text, column) => {
  const steps = textCell(text).normalize('NFKC').split(/[;|]/).filter(Boolean);
  const ladder = steps.map((step) => {
    const [, days, rate] = /^ ?(\d{1,4}) ?:(.+)$/.exec(step) ?? [];
    if (!rate) throw new FileFault('无法识别，请写作 0:1.5%;7:0.5%;30:0');
    return { fromDays: Number(days), rate: feeCell(rate.trim(), column) };
  });
  if (!isLadder(ladder)) throw new FileFault(LADDER_RULE);
  return ladder;
};

import { nth, words } from '../dice';
import type { Factor } from './motion';

export const STOCK_MARKET: Factor = { seed: 21802, volatility: 0.009 };
export const BOND_MARKET: Factor = { seed: 2, volatility: 0.0005 };

export interface Stock {
  code: string;
  name: string;
}

/** A part of the stock market, with the invented companies listed in it. */
export interface Theme {
  name: string;
  /** What funds of this theme are called. */
  titles: string[];
  stocks: Stock[];
  factor: Factor;
}

const STOCKS_PER_THEME = 16;
const STOCK_STEMS = words(`
  晟远 澜芯 朗越 启曜 沐辰 禾川 峻岭 瀚舟 衡岳 岚图 芷江 铭泽 砚山 嘉澍 拓屿 昭衡 霁云 临沧 柏舟 璟川
  叠翠 溯源 凌汐 承砚 序章 景岫 墨池 知行 岱青 映川 鹤汀 长洲 明砂 逐光 栖梧 沅芷 青桐`);

function theme(serial: number, name: string, titles: string, trades: string): Theme {
  const stocks = Array.from({ length: STOCKS_PER_THEME }, (_item, index) => {
    const number = serial * STOCKS_PER_THEME + index;
    const stockName = nth(STOCK_STEMS, number) + nth(words(trades), index);
    return { code: String(609_001 + number * 5), name: stockName };
  });
  return { name, titles: words(titles), stocks, factor: { seed: 100 + serial, volatility: 0.007 } };
}

export const THEMES = {
  growth: theme(0, '成长', '成长精选 成长先锋 新兴成长 创新驱动 远见成长', '科技 智能 生物 新材'),
  value: theme(1, '价值', '价值优选 价值发现 核心资产 蓝筹精选 均衡配置', '控股 建设 电器 实业'),
  tech: theme(2, '科技', '科技创新 人工智能 数字经济 半导体产业 信息产业', '微电 软件 光电 数据'),
  health: theme(3, '医药', '医疗健康 创新医药 生物科技 健康生活', '医药 生物 医疗 制药'),
  consumer: theme(4, '消费', '消费升级 品质生活 新消费 品牌优势', '食品 酒业 家居 乳业'),
  energy: theme(5, '新能源', '新能源 低碳经济 绿色能源 智能汽车', '能源 锂电 光能 电气'),
  industry: theme(6, '制造', '先进制造 高端装备 产业升级 智造未来', '重工 精机 装备 机电'),
  dividend: theme(7, '红利', '红利回报 高股息 红利优享 股息精选', '电力 高速 港务 水务'),
  finance: theme(8, '金融', '金融地产 金融精选 现代服务', '银行 证券 保险 金控'),
  resources: theme(9, '资源', '资源优选 周期轮动 新材料', '矿业 铜业 化工 钢铁'),
};

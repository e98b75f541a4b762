import type { Factor, Motion } from './motion';
import { STOCK_MARKET, THEMES } from './themes';

/** The names are real, so that trackers read as they should. Every level is invented. */
export interface InventedIndex {
  code: string;
  name: string;
  region: 'domestic' | 'overseas';
  /** On the demo's first day. */
  level: number;
  motion: Motion;
}

const own = (seed: number, volatility: number): Factor => ({ seed, volatility });
const US_MARKET = own(201, 0.008);
const HONG_KONG_MARKET = own(202, 0.011);

function domestic(code: string, name: string, level: number, tilt: Factor): InventedIndex {
  const motion = { yearlyDrift: 0.04, factors: [STOCK_MARKET, tilt] };
  return { code, name, region: 'domestic', level, motion };
}

function overseas(code: string, name: string, level: number, factors: Factor[]): InventedIndex {
  return { code, name, region: 'overseas', level, motion: { yearlyDrift: 0.08, factors } };
}

export const INDICES = {
  shanghai: domestic('000001', '上证指数', 3_460, own(210, 0.002)),
  shenzhen: domestic('399001', '深证成指', 11_080, own(211, 0.004)),
  chiNext: domestic('399006', '创业板指', 2_310, THEMES.growth.factor),
  csi300: domestic('000300', '沪深300', 4_120, own(212, 0.002)),
  sse50: domestic('000016', '上证50', 2_790, own(213, 0.003)),
  csi500: domestic('000905', '中证500', 6_240, own(214, 0.005)),
  csi1000: domestic('000852', '中证1000', 6_650, own(215, 0.006)),
  star50: domestic('000688', '科创50', 1_060, THEMES.tech.factor),
  dividend: domestic('000922', '中证红利', 5_580, THEMES.dividend.factor),
  hangSeng: overseas('HSI', '恒生指数', 24_300, [HONG_KONG_MARKET]),
  hangSengTech: overseas('HSTECH', '恒生科技', 5_420, [HONG_KONG_MARKET, own(216, 0.009)]),
  nasdaq100: overseas('NDX', '纳斯达克100', 23_100, [US_MARKET, own(217, 0.005)]),
  sp500: overseas('SPX', '标普500', 6_380, [US_MARKET]),
  nikkei225: overseas('N225', '日经225', 41_200, [own(218, 0.01)]),
  dax: overseas('DAX', '德国DAX', 23_900, [own(219, 0.009)]),
};

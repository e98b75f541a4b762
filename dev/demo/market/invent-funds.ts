import type { DemoSize } from '../../server/dev-state.queries';
import { Dice } from '../dice';
import { FEATURED_FUNDS as FEATURED, PRIVATE_FUNDS } from '../featured-funds';
import { BRANDS } from './companies';
import { INDICES } from './indices';
import { classC, dollarClass, FIVE_YEARS, launch, type InventedFund } from './invented-fund';
import * as products from './products';
import { THEMES } from './themes';

const SIZES = { full: { companies: 60, fundsEach: 70 }, small: { companies: 6, fundsEach: 7 } };
const FIRST_CODE = 902_000;
const CODES_PER_COMPANY = 130;
const CASH_YIELD = 0.044;

function named(
  { code, name }: { code: string; name: string },
  product: products.Product,
  traits: Partial<InventedFund> = {},
): InventedFund {
  return { ...launch(code, name.slice(0, 2), product), name, age: FIVE_YEARS, ...traits };
}

function featuredFunds(): InventedFund[] {
  const { bond, equity, hybrid, money, tracker } = products;
  const growth = named(FEATURED.hybrid, hybrid('成长精选', THEMES.growth), { size: 8_642_000_000 });
  const nasdaq = named(FEATURED.qdii, tracker(INDICES.nasdaq100), { dailyCap: 50_000 });
  return [
    named(FEATURED.cash, money('天天利'), { motion: { yearlyDrift: CASH_YIELD, factors: [] } }),
    named(FEATURED.money, money('现金添益')),
    growth,
    classC(growth),
    named(FEATURED.undiscounted, hybrid('价值优选', THEMES.value), { discountExcluded: true }),
    named(FEATURED.equity, equity('科技创新', THEMES.tech)),
    named(FEATURED.suspended, equity('医疗健康', THEMES.health), { status: 'suspended' }),
    named(FEATURED.closed, hybrid('先进制造', THEMES.industry), { status: 'closed' }),
    named(FEATURED.new, hybrid('人工智能', THEMES.tech), { age: 60 }),
    named(FEATURED.bond, bond('稳健纯债')),
    named(FEATURED.index, tracker(INDICES.csi300)),
    nasdaq,
    dollarClass(nasdaq),
    named(FEATURED.dividend, hybrid('红利回报', THEMES.dividend), {
      riskLevel: 'R3',
      dividendMonths: [3, 6, 9, 12],
    }),
    named(FEATURED.split, tracker(INDICES.csi500), { splitAge: 150 }),
  ];
}

const privateFunds = (): InventedFund[] =>
  PRIVATE_FUNDS.map(({ code, company, title, theme }) => {
    const product = products.privateFund(title, THEMES[theme]);
    const name = company.slice(0, 2) + product.title;
    return named({ code, name }, product, { company, age: 800, discountExcluded: true });
  });

function inventClasses(code: string, brand: string, dice: Dice): InventedFund[] {
  const fund = launch(code, brand, products.inventProduct(dice));
  if (fund.type === 'money') return [fund];
  if (dice.chance(0.03)) fund.discountExcluded = true;
  if (dice.chance(0.025)) fund.status = dice.chance(0.8) ? 'suspended' : 'closed';
  if (dice.chance(0.08) && fund.type !== 'qdii') fund.dividendMonths = [dice.whole(1, 12)];
  if (fund.type === 'qdii') {
    fund.dailyCap = dice.pick([1_000, 10_000, 50_000, undefined]);
    if (dice.chance(0.3)) return [fund, dollarClass(fund)];
  }
  return dice.chance(0.7) ? [fund, classC(fund)] : [fund];
}

export function inventFunds(size: DemoSize): InventedFund[] {
  const { companies, fundsEach } = SIZES[size];
  const byName = new Map([...featuredFunds(), ...privateFunds()].map((fund) => [fund.name, fund]));
  BRANDS.slice(0, companies).forEach((brand, company) => {
    const dice = new Dice(company);
    const firstCode = FIRST_CODE + company * CODES_PER_COMPANY;
    for (let count = 0; count < fundsEach;) {
      const classes = inventClasses(String(firstCode + count), brand, dice);
      if (classes.some((fund) => byName.has(fund.name))) continue;
      for (const fund of classes) byName.set(fund.name, fund);
      count += classes.length;
    }
  });
  return [...byName.values()].sort((a, b) => Number(a.code) - Number(b.code));
}

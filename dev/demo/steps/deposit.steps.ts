import type { Page } from '@hecang/domain/api/page.schema';
import type { FixedIncomeProduct } from '@hecang/domain/deposit/fixed-income.schema';
import type { Investor } from '../../sandbox/investor';
import { StaffMember } from '../../sandbox/staff-member';
import { atFirst, daysAgo, type DemoStep } from '../demo-step';

const termsOf = (rates: Record<number, string>): FixedIncomeProduct['terms'] =>
  Object.entries(rates).map(([days, rate]) => ({ termDays: Number(days), rate }));

const BOND_PLAN = {
  name: '澄川信用精选 3 期',
  issuer: '澄川资产管理',
  description:
    '主要投资于 AA+ 及以上评级的公司债和中期票据，并持有到期。发债企业若违约，收益和本金都可能受损。',
  riskLevel: 'R3',
  minAmount: '10000',
  quota: '600000',
  terms: termsOf({ 365: '0.046', 730: '0.049' }),
};
const STEADY_PLAN = {
  name: '汀兰稳享 12 号',
  issuer: '汀兰理财',
  description:
    '主要投资于国债、政策性金融债和同业存单，不投资股票。理财不是存款，极端情况下可能无法取得约定收益。',
  riskLevel: 'R2',
  minAmount: '5000',
  quota: '2000000',
  terms: termsOf({ 180: '0.04', 270: '0.0415', 365: '0.043' }),
};
const NOTE = {
  name: '青岚安盈收益凭证 8 号',
  issuer: '青岚证券',
  description:
    '本金保障型收益凭证，募集资金用于补充发行人的营运资金，到期由发行人还本付息。主要风险是发行人的信用风险。',
  riskLevel: 'R1',
  minAmount: '1000',
  quota: '3000000',
  terms: termsOf({ 90: '0.036', 180: '0.0375', 365: '0.039' }),
};

async function buy(investor: Investor, wanted: typeof NOTE, amount: string): Promise<void> {
  const { items } = await investor.get<Page<FixedIncomeProduct>>('/fixed-income');
  const id = items.find(({ name }) => name === wanted.name)?.id;
  await investor.trade('/cash/top-up', { amount });
  await investor.trade(`/fixed-income/${id}/buy`, { amount, termDays: wanted.terms[0]?.termDays });
}

const term = (days: number, amount: string, termDays: number): DemoStep =>
  daysAgo(days, ({ seasoned }) => seasoned.trade('/terms', { amount, termDays }));

export const depositSteps: DemoStep[] = [
  atFirst(async ({ sandbox }) => {
    const operator = await StaffMember.signIn(sandbox, 'operations');
    for (const product of [BOND_PLAN, STEADY_PLAN, NOTE]) {
      await operator.post('/staff/fixed-income', { ...product, onSale: true });
    }
  }),
  term(305, '6000', 60),
  term(152, '6000', 14),
  term(12, '5000', 30),
  daysAgo(75, ({ seasoned }) => buy(seasoned, STEADY_PLAN, '10000')),
  daysAgo(12, async ({ newInvestor }) => {
    const other = await newInvestor();
    await buy(other, BOND_PLAN, '520000');
    await buy(other, STEADY_PLAN, '830000');
    await buy(other, NOTE, '640000');
  }),
];

import { expect, it, vi } from 'vitest';
import { startTestServer } from '../../../../test/harness/test-server';
import { balanceOf } from '../../../../test/harness/trading';

const { bank, newInvestor } = await startTestServer();

it("resolves the right transfer when the gateway's answer carries ids of its own", async () => {
  const debit = bank.debit.bind(bank);
  vi.spyOn(bank, 'debit').mockImplementationOnce(async (instruction) => ({
    ...(await debit(instruction)),
    id: '20260302000017',
    userId: '88',
  }));
  expect(await balanceOf(await newInvestor({ cash: '100' }))).toBe('100.00');
});

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Application } from '@hecang/domain/private-fund/application.schema';
import type { CallRecord, Subscription } from '@hecang/domain/private-fund/subscription.schema';
import type { Caller } from './caller';
import type { Investor } from './investor';

export const SAMPLE_PROOF = fileURLToPath(new URL('sample-proof.png', import.meta.url));

export function applyWithProof(
  investor: Caller,
  proof: string | Uint8Array<ArrayBuffer> = readFileSync(SAMPLE_PROOF),
  basis = 'assets',
): Promise<Application> {
  const form = new FormData();
  form.append('file', new Blob([proof], { type: 'image/png' }), 'proof.png');
  form.append('basis', basis);
  return investor.post('/hnw/applications', form);
}

export async function qualify(investor: Investor, reviewer: Caller): Promise<void> {
  const { id } = await applyWithProof(investor);
  await reviewer.post(`/staff/hnw/applications/${id}/approve`);
}

export const subscribe = (
  investor: Investor,
  fundCode: string,
  amount: string,
  more: object = {},
): Promise<Subscription> =>
  investor.trade('/hnw/subscriptions', { fundCode, amount, disclosureAccepted: true, ...more });

export const callBack = (
  staff: Caller,
  { id }: Subscription,
  outcome: CallRecord['outcome'],
  note = '本人接听，已核对产品、金额和锁定期。',
): Promise<Subscription> => staff.post(`/staff/hnw/subscriptions/${id}/calls`, { outcome, note });

import { findAccount } from '../account/account.queries';
import { lockMobileOwner, retireUser, setMobile } from '../auth/mobile.queries';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';

/** People often try their new number first, which registers it. Such an empty user gives way. */
export async function moveMobile(
  tx: Transaction,
  userId: string,
  mobile: string,
  now: Date,
): Promise<void> {
  const ownerId = await lockMobileOwner(tx, mobile);
  if (ownerId === userId) throw new Refusal('MOBILE_UNCHANGED', '新手机号与当前手机号相同');
  if (ownerId && (await findAccount(tx, ownerId))) {
    throw new Refusal('MOBILE_TAKEN', '该手机号已绑定其他账户', 409);
  }
  if (ownerId) await retireUser(tx, ownerId, now);
  await setMobile(tx, userId, mobile);
}

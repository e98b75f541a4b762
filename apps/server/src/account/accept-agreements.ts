import type { AgreementVersion } from '@hecang/domain/account/agreement.schema';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { insertAcceptances } from './agreement.queries';

/** Records the agreements in force as accepted, unless the person was shown other versions. */
export async function acceptAgreements(
  tx: Transaction,
  userId: string,
  at: Date,
  shown?: readonly AgreementVersion[],
): Promise<void> {
  const accepted = await insertAcceptances(tx, userId, at);
  if (!shown) return;
  const wasShown = ({ slug, version }: AgreementVersion): boolean =>
    shown.some((each) => each.slug === slug && each.version === version);
  if (!accepted.every(wasShown)) {
    throw new Refusal('AGREEMENTS_CHANGED', '协议已更新，请重新阅读并同意', 409);
  }
}

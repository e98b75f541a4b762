import { tradePasswordText } from '@hecang/domain/account/trade-proof.schema';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { currentSession } from '../core/session/session-store';

/** For whoever is signed in. */
export function hashTradePassword(digits: string): Promise<string> {
  const text = tradePasswordText(currentSession()?.user.id ?? '', digits);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

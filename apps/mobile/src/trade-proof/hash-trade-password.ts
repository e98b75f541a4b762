import { tradePasswordText } from '@hecang/domain/account/trade-proof.schema';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export const hashTradePassword = (userId: string, digits: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, tradePasswordText(userId, digits));

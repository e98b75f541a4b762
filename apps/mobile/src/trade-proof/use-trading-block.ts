import { useTranslation } from 'react-i18next';
import { useOnline } from '../core/api/connectivity';
import { useUser } from '../core/session/use-user';

/** Why every trade button is disabled just now, or null. */
export function useTradingBlock(): string | null {
  const { t } = useTranslation(['tradeProof', 'core']);
  const online = useOnline();
  const frozen = useUser()?.accountStatus === 'frozen';
  if (!online) return t('core:offline.noTrading');
  return frozen ? t('frozen') : null;
}

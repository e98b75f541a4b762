import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { WatchStar } from '../watchlist/watch-star';

export function FundActions({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const { navigate } = useAppNavigation();
  const { code, reasonNotBuyable: blockedBy } = fund;
  const isPrivate = fund.type === 'private';
  const plan = { label: t('plan'), blockedBy, onPress: () => navigate('NewPlan', { code }) };
  return (
    <TradeButtons
      label={t(isPrivate ? 'subscribe' : 'buy')}
      blockedBy={blockedBy}
      onPress={() => navigate(isPrivate ? 'Subscribe' : 'Buy', { code })}
      lesser={!isPrivate && plan}
    >
      <WatchStar fund={fund} />
    </TradeButtons>
  );
}

import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';
import { WatchStar } from '../watchlist/watch-star';

export function FundActions({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const navigation = useAppNavigation();
  const { code } = fund;
  const isPrivate = fund.type === 'private';
  const block = useTradingBlock() ?? fund.reasonNotBuyable;
  return (
    <>
      {block !== null && <Footnote text={block} />}
      <View className="flex-row items-center gap-3">
        <WatchStar fund={fund} />
        {!isPrivate && (
          <Button
            label={t('plan')}
            variant="secondary"
            disabled={block !== null}
            onPress={() => navigation.navigate('NewPlan', { code })}
            className="flex-1"
          />
        )}
        <Button
          label={t(isPrivate ? 'subscribe' : 'buy')}
          disabled={block !== null}
          onPress={() => navigation.navigate(isPrivate ? 'Subscribe' : 'Buy', { code })}
          className="flex-1"
        />
      </View>
    </>
  );
}

import type { MovesQuote, PricedMove } from '@hecang/domain/portfolio/portfolio-trade.schema';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDayText } from '../core/time/use-day-text';
import { formatAmount, formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Banner } from '../ui/Banner';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { FundName } from '../ui/FundTitle';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface QuoteProps {
  of: 'sell' | 'rebalance';
  quote: MovesQuote;
}

export function WaitAndSaveBanner({
  of,
  quote: { cheaperDay },
  children,
}: PropsWithChildren<QuoteProps>): ReactNode {
  const { t } = useTranslation('portfolio');
  const dayText = useDayText();
  if (!cheaperDay) return null;
  const words = { day: dayText(cheaperDay.tradeDate), saving: formatYuan(cheaperDay.saving) };
  return (
    <Banner icon={Lightbulb} text={t(`${of}.cheaper`, words)}>
      {children}
    </Banner>
  );
}

function MoveRow({ of, move }: Pick<QuoteProps, 'of'> & { move: PricedMove }): ReactNode {
  const { t } = useTranslation(['portfolio', 'trade']);
  const mask = useMask();
  const fees = t(move.targetName ? 'quote.bothFees' : 'quote.redemptionFee', {
    units: mask(formatAmount(move.units)),
    fee: mask(formatYuan(move.redemptionFee)),
    subscriptionFee: mask(formatYuan(move.subscriptionFee)),
  });
  return (
    <View className="gap-0.5 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <FundName name={move.fundName} size="label" />
        <Text size="label" strong>
          {mask(formatYuan(move.proceeds))}
        </Text>
      </View>
      {of === 'rebalance' && (
        <View className="flex-row items-center gap-1.5">
          <Icon glyph={CornerDownRight} tone="primary" size={14} />
          <Caption>{t('quote.into')}</Caption>
          <FundName name={move.targetName ?? t('trade:cash')} size="label" tone="primary" />
        </View>
      )}
      <Caption>{fees}</Caption>
    </View>
  );
}

export function MovesCard({ of, quote }: QuoteProps): ReactNode {
  const { t } = useTranslation('portfolio');
  return (
    <>
      <Card title={t(`${of}.moves`)} className="pb-1">
        <Divided>
          {quote.moves.map((move, index) => (
            <MoveRow key={index} of={of} move={move} />
          ))}
        </Divided>
      </Card>
      <Footnote text={t('quote.estimate')} />
    </>
  );
}

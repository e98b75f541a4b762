import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { useToday } from '../core/time/business-time';
import { formatYuan } from '../format/figures';
import { formatMoment } from '../format/moments';
import { useMask } from '../ui/Amount';
import { ListRow } from '../ui/ListRow';

export function TradeRow({ trade }: { trade: PortfolioTrade }): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'trade' });
  const { push } = useAppNavigation();
  return (
    <ListRow
      label={t(`action.${trade.kind}`) + t(`status.${trade.status}`)}
      hint={formatMoment(trade.createdAt, useToday())}
      value={useMask()(formatYuan(trade.amount))}
      onPress={() => push('PortfolioTrade', { id: trade.id })}
    />
  );
}

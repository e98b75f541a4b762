import { useListHoldingOdds } from '@hecang/api-client/backtest';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Return } from '../ui/Change';
import { QueryPart } from '../ui/QueryPart';
import { TableHead, TableRow } from '../ui/Table';
import { Text } from '../ui/Text';
import { formatMonths } from './format-months';

const SHARES = [7, 8, 8, 9];

export function HoldingOddsCard({ fund }: { fund: FundTerms }): ReactNode {
  const { t } = useTranslation('backtest');
  const query = useListHoldingOdds(fund.code);
  const titles = [t('odds.held'), t('odds.share'), t('odds.average'), t('odds.worst')];
  const fees = t(fund.standardFeeRate === null ? 'odds.redemptionFee' : 'odds.bothFees');
  return (
    <Card title={t('odds.title')}>
      <TableHead shares={SHARES} titles={titles} />
      <QueryPart query={query} rows={2} bare>
        {({ items }) =>
          items.map((odds) => (
            <TableRow key={odds.months} shares={SHARES}>
              <Text size="label" tone="secondary">
                {formatMonths(odds.months)}
              </Text>
              <Text size="label" strong>
                {formatPercent(odds.profitShare)}
              </Text>
              <Return value={odds.averageReturn} size="caption" />
              <Return value={odds.worstReturn} size="caption" />
            </TableRow>
          ))
        }
      </QueryPart>
      <Caption className="mt-1">{t('odds.note', { fees })}</Caption>
    </Card>
  );
}

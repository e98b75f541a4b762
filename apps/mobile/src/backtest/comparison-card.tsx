import type { BacktestResult } from '@hecang/domain/backtest/backtest.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount, formatProfit, formatReturn, toneOfChange } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { TableHead, TableRow } from '../ui/Table';
import { Text } from '../ui/Text';

const SHARES = [3, 5, 5];
const WAYS = ['plan', 'lumpSum'] as const;
const FIGURES = [
  ['profit', formatProfit],
  ['totalReturn', formatReturn],
  ['yearlyReturn', formatReturn],
  ['marketValue', formatAmount],
  ['dividends', formatAmount],
  ['subscriptionFees', formatAmount],
  ['redemptionFee', formatAmount],
] as const;

function Figure({ text }: { text: string }): ReactNode {
  const tone = toneOfChange(text);
  return (
    <Text size="label" tone={tone === 'secondary' ? 'ink' : tone} strong={tone !== 'secondary'}>
      {text}
    </Text>
  );
}

export function ComparisonCard({ result }: { result: BacktestResult }): ReactNode {
  const { t } = useTranslation('backtest');
  return (
    <Card title={t('table.title')}>
      <TableHead
        shares={SHARES}
        titles={[t('table.unit'), ...WAYS.map((way) => t(`result.${way}`))]}
      />
      {FIGURES.map(([figure, format]) => (
        <TableRow key={figure} shares={SHARES}>
          <Text size="label" tone="secondary">
            {t(`table.${figure}`)}
          </Text>
          {WAYS.map((way) => (
            <Figure key={way} text={format(result[way][figure])} />
          ))}
        </TableRow>
      ))}
      <Caption className="mt-1">{t('table.note')}</Caption>
    </Card>
  );
}

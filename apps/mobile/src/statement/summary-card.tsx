import { getGetStatementSummaryQueryKey, getStatementSummary } from '@hecang/api-client/statement';
import type { Span } from '@hecang/domain/insight/span.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyQuery } from '../core/api/use-money-query';
import { formatYuan } from '../format/figures';
import { useMask } from '../ui/Amount';
import { Card } from '../ui/Card';
import { Profit } from '../ui/Change';
import { Fact } from '../ui/Fact';
import { QueryPart } from '../ui/QueryPart';

export function SummaryCard({ span }: { span: Span }): ReactNode {
  const { t } = useTranslation('statement');
  const mask = useMask();
  const query = useMoneyQuery(getGetStatementSummaryQueryKey(span), () =>
    getStatementSummary(span),
  );
  return (
    <Card title={t('summary')} className="pb-2.5">
      <QueryPart query={query} rows={3} bare>
        {(summary) => (
          <>
            {(['openingValue', 'putIn', 'takenOut'] as const).map((figure) => (
              <Fact key={figure} label={t(figure)} value={mask(formatYuan(summary[figure]))} />
            ))}
            <Fact label={t('profit')}>
              <Profit value={summary.profit} size="label" />
            </Fact>
            <Fact label={t('closingValue')} value={mask(formatYuan(summary.closingValue))} strong />
          </>
        )}
      </QueryPart>
    </Card>
  );
}

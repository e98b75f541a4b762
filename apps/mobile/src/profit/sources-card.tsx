import type { ProfitSource } from '@hecang/domain/insight/profit.schema';
import { sum } from '@hecang/domain/number/decimal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paramsOf, useProfitSources } from '../assets/use-holding';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Caption } from '../ui/Caption';
import { Card, Divided } from '../ui/Card';
import { Profit } from '../ui/Change';
import { FundName } from '../ui/FundTitle';
import { QueryPart } from '../ui/QueryPart';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TouchableRow } from '../ui/Touchable';
import type { Period } from './use-profit-calendar';

const ROWS_AT_FIRST = 10;

function SourceRow({ kind, fundCode, fundName, portfolioId, profit }: ProfitSource): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'sources' });
  const { push } = useAppNavigation();
  const name = fundName ?? t(kind === 'cash' ? 'cash' : 'deposits');

  function open(): void {
    if (fundCode) push('Holding', paramsOf({ fundCode, portfolioId }));
    else push(kind === 'cash' ? 'Cash' : 'Deposits');
  }

  return (
    <TouchableRow onPress={open} className="min-h-11 flex-row items-center gap-1.5">
      <FundName name={name} size="label" />
      {portfolioId !== null && <Tag label={t('inPortfolio')} />}
      <Profit value={profit} size="label" strong className="ml-auto shrink-0 pl-2" />
    </TouchableRow>
  );
}

function SourceRows({ sources }: { sources: readonly ProfitSource[] }): ReactNode {
  const { t } = useTranslation('profit', { keyPrefix: 'sources' });
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  if (sources.length === 0) return <Caption>{t('empty')}</Caption>;
  return (
    <>
      <Divided>
        {sources.slice(0, limit).map((source) => (
          <SourceRow key={[source.kind, source.fundCode, source.portfolioId].join()} {...source} />
        ))}
        {sources.length > limit && (
          <TextButton
            label={t('showAll', { count: sources.length })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </Divided>
      <Caption>{t('note')}</Caption>
    </>
  );
}

export function SourcesCard({
  period,
  fundCode,
}: {
  period: Period;
  fundCode?: string;
}): ReactNode {
  const { t } = useTranslation('profit');
  const query = useProfitSources(period.span);
  const data = query.data?.items.filter((source) => !fundCode || source.fundCode === fundCode);
  return (
    <Card>
      <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} strong>
          {t('sources.title', { period: period.name })}
        </Text>
        <Profit value={data && sum(data.map((source) => source.profit)).toFixed()} strong />
      </View>
      <QueryPart query={query} bare>
        {() => <SourceRows sources={data ?? []} />}
      </QueryPart>
    </Card>
  );
}

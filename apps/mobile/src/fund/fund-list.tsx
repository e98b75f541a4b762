import { timeOf } from '@hecang/domain/calendar/business-date';
import type { Fund, FundPage } from '@hecang/domain/fund/fund.schema';
import type { ReturnPeriod } from '@hecang/domain/fund/period.rules';
import { withThousands } from '@hecang/domain/number/decimal';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pages } from '../core/api/use-pages';
import { Caption } from '../ui/Caption';
import type { EmptyStateProps } from '../ui/EmptyState';
import { PastReturnsNote } from '../ui/Footnote';
import { PagedList } from '../ui/PagedList';
import { FundRow, RETURN_COLUMN, type FundRowProps } from './fund-row';
import { useLiveEstimate } from './use-live-estimate';

interface FundListProps {
  pages: Pages<FundPage>;
  period?: ReturnPeriod;
  /** Leaves out the NAV and estimate. */
  returnsOnly?: boolean;
  header?: ReactElement;
  empty?: Partial<EmptyStateProps>;
  rowProps?: (fund: Fund, index: number) => Partial<FundRowProps>;
}

function NavTitle({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const live = useLiveEstimate(fund);
  return live ? t('list.navAndEstimate', { time: timeOf(live.estimateAt) }) : t('list.nav');
}

interface ColumnsProps {
  page: FundPage;
  period: ReturnPeriod;
  returnsOnly?: boolean;
}

function Columns({ page, period, returnsOnly }: ColumnsProps): ReactNode {
  const { t } = useTranslation('fund');
  const priced = page.items.filter((fund) => fund.type !== 'money');
  const sample = priced.find((fund) => fund.estimateAt) ?? priced[0];
  return (
    <View className="flex-row items-center gap-1.5 pb-1 pt-3">
      <Caption className="flex-1">
        {t('list.total', { total: withThousands(page.total, 0) })}
      </Caption>
      {!returnsOnly && (
        <Caption>{sample ? <NavTitle fund={sample} /> : t('figure.sevenDayYield')}</Caption>
      )}
      <View className={RETURN_COLUMN}>
        <Caption tone="primary">{t(`period.${period}`)}</Caption>
      </View>
    </View>
  );
}

export function FundList({
  pages,
  period = 'year',
  returnsOnly,
  header,
  empty,
  rowProps,
}: FundListProps): ReactNode {
  const { t } = useTranslation('fund');
  const firstPage = pages.data?.pages[0];
  const renderRow = useCallback(
    (fund: Fund, index: number) => (
      <FundRow
        fund={fund}
        period={period}
        middle={returnsOnly ? null : undefined}
        {...rowProps?.(fund, index)}
      />
    ),
    [period, returnsOnly, rowProps],
  );
  return (
    <PagedList
      pages={pages}
      keyOf={(fund) => fund.code}
      renderRow={renderRow}
      header={header}
      columns={firstPage && <Columns page={firstPage} period={period} returnsOnly={returnsOnly} />}
      empty={{ icon: SearchX, title: t('list.empty'), ...empty }}
      footer={<PastReturnsNote />}
    />
  );
}

import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNav, formatYield } from '../format/figures';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { Text } from '../ui/Text';
import { formatNavDate } from './fund-formats';
import { useLiveEstimate } from './use-live-estimate';

function EstimateOrDate({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const live = useLiveEstimate(fund);
  if (!live) return formatNavDate(fund.navDate);
  const { estimate, estimateChange: change } = live;
  return (
    <>
      {t('list.estimate')}{' '}
      {change === null ? formatNav(estimate) : <Return value={change} size="caption" />}
    </>
  );
}

/** A NAV over its estimate or its date. A money fund has its yield over its income. */
export function LatestValue({ fund }: { fund: Fund }): ReactNode {
  const { t } = useTranslation('fund');
  const isMoney = fund.type === 'money';
  return (
    <View className="items-end gap-0.5">
      <Text size="label">{isMoney ? formatYield(fund.sevenDayYield) : formatNav(fund.nav)}</Text>
      <Caption>
        {isMoney ? (
          t('list.income', { income: formatNav(fund.incomePer10k) })
        ) : (
          <EstimateOrDate fund={fund} />
        )}
      </Caption>
    </View>
  );
}

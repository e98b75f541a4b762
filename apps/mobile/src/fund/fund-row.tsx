import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { ReturnPeriod } from '@hecang/domain/fund/period.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { formatReturn } from '../format/figures';
import { useNarrow } from '../theme/use-narrow';
import { Caption } from '../ui/Caption';
import { Return } from '../ui/Change';
import { FundCodeLine, FundName, FundTitle } from '../ui/FundTitle';
import { Tag } from '../ui/Tag';
import { TouchableRow } from '../ui/Touchable';
import { LatestValue } from './latest-value';

/** Column titles take the same width, so that they stand over their figures. */
export const RETURN_COLUMN = 'min-w-[76px] items-end';

export interface FundRowProps {
  fund: Fund;
  period?: ReturnPeriod;
  /** Opens the fund unless given. */
  onPress?: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** Takes the place of the trading status. */
  tag?: string;
  /** Stands before the name. */
  leading?: ReactNode;
  /** Takes the place of the NAV and estimate. */
  middle?: ReactNode;
}

export function FundRow(props: FundRowProps): ReactNode {
  const { fund, period = 'year', onPress, selected, disabled, leading } = props;
  const { middle = <LatestValue fund={fund} /> } = props;
  const { t } = useTranslation('fund');
  const navigation = useAppNavigation();
  // Beside two figures, a small phone would keep five characters of the name.
  const isStacked = useNarrow() && middle !== null;
  const { tag = fund.reasonNotBuyable === null ? undefined : t(`status.${fund.status}`) } = props;
  const status = tag !== undefined && <Tag label={tag} tone="gold" />;
  const risk = <Tag label={fund.riskLevel} />;
  const look = `${selected ? 'bg-primary-tint' : ''} ${disabled ? 'opacity-50' : ''}`;
  return (
    <TouchableRow
      disabled={disabled}
      onPress={onPress ?? (() => navigation.push('FundDetail', { code: fund.code }))}
      className={`-mx-2 min-h-16 justify-center rounded-xl px-2 ${isStacked ? 'py-2' : 'py-3'} ${look}`}
    >
      {isStacked && (
        <View className="flex-row items-center gap-1.5">
          <FundName name={fund.name} />
          {status}
        </View>
      )}
      <View className="flex-row items-center gap-1.5">
        {leading}
        {isStacked ? (
          <FundCodeLine fund={fund} tags={risk} />
        ) : (
          <FundTitle fund={fund} tags={status || (leading && risk)} />
        )}
        {middle}
        <View className={RETURN_COLUMN}>
          <Return value={fund.returns[period]} strong />
          {period !== 'year' && (
            <Caption>
              {t('period.year')} {formatReturn(fund.returns.year)}
            </Caption>
          )}
        </View>
      </View>
    </TouchableRow>
  );
}

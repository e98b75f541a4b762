import { RISK_LEVELS } from '@hecang/domain/account/risk.rules';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { DropdownChip } from '../ui/DropdownChip';
import { MenuFilter } from '../ui/MenuFilter';
import type { FundFilters } from './fund-filters';
import { TypeChips } from './type-chips';

interface FilterBarProps extends FundFilters {
  onChange: (changes: FundFilters) => void;
}

/** Memoised, since the screen renders twice for each page of its list. */
export const FilterBar = memo(function FilterBar(props: FilterBarProps): ReactNode {
  const { t } = useTranslation(['catalogue', 'core', 'fund']);
  const { type, risk, discounted, period = 'year', onChange } = props;
  const risks = RISK_LEVELS.map((value) => ({ value, label: t(`core:productRisk.${value}`) }));
  return (
    <View className="-mt-1.5">
      <TypeChips value={type} onChange={(value) => onChange({ type: value })} />
      <View className="flex-row flex-wrap gap-x-2">
        <MenuFilter
          label={t('filter.risk')}
          options={risks}
          value={risk}
          onChange={(value) => onChange({ risk: value })}
        />
        <DropdownChip
          label={t('filter.period')}
          text={t(`fund:period.${period}`)}
          active={period !== 'year'}
          options={RETURN_PERIODS.map((value) => ({ value, label: t(`fund:period.${value}`) }))}
          value={period}
          onChange={(value) => onChange({ period: value === 'year' ? undefined : value })}
        />
        <Chip
          role="checkbox"
          label={t('filter.discounted')}
          icon={discounted && Check}
          selected={discounted !== undefined}
          onPress={() => onChange({ discounted: discounted ? undefined : 'true' })}
        />
      </View>
    </View>
  );
});

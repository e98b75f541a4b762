import { FUND_TYPES, type FundType } from '@hecang/domain/fund/fund-terms.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../core/session/use-user';
import { ChipGroup } from '../ui/Chip';
import type { ChoiceProps } from '../ui/RadioList';

type TypeChipsProps = Pick<ChoiceProps<FundType | undefined>, 'value' | 'onChange'>;

export function TypeChips(props: TypeChipsProps): ReactNode {
  const { t } = useTranslation(['catalogue', 'core']);
  const qualified = useUser()?.hnwStatus === 'approved';
  const types = FUND_TYPES.filter((type) => type !== 'private' || qualified);
  const options = [
    { value: undefined, label: t('filter.all') },
    ...types.map((value) => ({ value, label: t(`core:fundType.${value}`) })),
  ];
  // The line runs to the screen's edge, where a cut chip shows that it scrolls.
  return (
    <View className="-mr-4">
      <ChipGroup label={t('filter.type')} options={options} {...props} />
    </View>
  );
}

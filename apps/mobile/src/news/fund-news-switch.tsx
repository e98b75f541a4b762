import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ui/Chip';

/** With no category, a fund's list has everything except its announcements. */
export type FundNewsCategory = 'announcement' | undefined;

interface FundNewsSwitchProps {
  value: FundNewsCategory;
  onChange: (category: FundNewsCategory) => void;
  on?: 'card';
}

export function FundNewsSwitch(props: FundNewsSwitchProps): ReactNode {
  const { t } = useTranslation('news', { keyPrefix: 'ofFund' });
  const options = [
    { value: undefined, label: t('news') },
    { value: 'announcement' as const, label: t('announcements') },
  ];
  return <ChipGroup label={t('title')} options={options} {...props} />;
}

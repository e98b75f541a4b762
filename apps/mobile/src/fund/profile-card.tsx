import type { FundDetail } from '@hecang/domain/fund/fund.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNKNOWN } from '../format/figures';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { formatSize } from './fund-formats';

export function ProfileCard({ fund }: { fund: FundDetail }): ReactNode {
  const { t } = useTranslation(['fund', 'core']);
  return (
    <Card title={t('profile.title')}>
      <Fact label={t('profile.company')} value={fund.companyName ?? UNKNOWN} />
      <Fact
        label={t('profile.category')}
        value={fund.category ?? t(`core:fundType.${fund.type}`)}
      />
      <Fact label={t('profile.size')} value={formatSize(fund.size)} />
      <Fact label={t('profile.inception')} value={fund.inceptionDate ?? UNKNOWN} />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openTab } from '../core/navigation/use-app-navigation';
import { FundList } from '../fund/fund-list';
import { useFundPages } from '../fund/use-fund-pages';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** The company tells namesakes apart. */
export function ManagerScreen({
  name,
  companyId,
}: {
  name: string;
  companyId?: string;
}): ReactNode {
  const { t } = useTranslation('catalogue');
  const pages = useFundPages({ manager: name, companyId });
  const { items = [], total = 0 } = pages.data?.pages[0] ?? {};
  const companies = new Set(items.flatMap((fund) => fund.companyName ?? []));
  const profile = (
    <Card className="flex-row items-center gap-3">
      <Avatar name={name} large />
      <View className="flex-1">
        <Text size="title" strong>
          {name}
        </Text>
        <Text size="label" tone="secondary">
          {[...companies, t('manager.funds', { total })].join(' · ')}
        </Text>
      </View>
    </Card>
  );
  return (
    <Screen title={t('manager.title')} scroll={false}>
      <FundList
        pages={pages}
        header={total > 0 ? profile : undefined}
        empty={{
          title: t('manager.empty'),
          action: { label: t('browse'), onPress: () => openTab('Funds') },
        }}
      />
    </Screen>
  );
}

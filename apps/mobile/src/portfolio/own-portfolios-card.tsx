import { awaitsRebalance } from '@hecang/domain/portfolio/stake.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divided } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { PortfolioRow } from './portfolio-row';
import { useOwnPortfolios } from './use-own-portfolios';

function Introduction(): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'list' });
  return (
    <HeroCard>
      <View className="gap-1 py-1">
        <Text size="title" tone="on-hero" strong>
          {t('headline')}
        </Text>
        <Text size="label" tone="on-hero-soft">
          {t('hint')}
        </Text>
      </View>
    </HeroCard>
  );
}

/** What the investor holds and follows, or with none, what a portfolio is. */
export function OwnPortfoliosCard(): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'list' });
  const portfolios = useOwnPortfolios().filter(({ held, following }) => held || following);
  if (portfolios.length === 0) return <Introduction />;
  return (
    <Card title={t('own')} className="pb-1">
      <Divided>
        {portfolios.map((own) => (
          <PortfolioRow key={own.id} portfolio={own} brief>
            {own.held && <Tag label={t(awaitsRebalance(own) ? 'due' : 'held')} tone="gold" />}
          </PortfolioRow>
        ))}
      </Divided>
    </Card>
  );
}

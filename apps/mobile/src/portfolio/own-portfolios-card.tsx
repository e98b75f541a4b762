import { awaitsRebalance } from '@hecang/domain/portfolio/stake.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divided } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { HeroPitch } from '../ui/HeroPitch';
import { Tag } from '../ui/Tag';
import { PortfolioRow } from './portfolio-row';
import { useOwnPortfolios } from './use-own-portfolios';

function Introduction(): ReactNode {
  const { t } = useTranslation('portfolio', { keyPrefix: 'list' });
  return (
    <HeroCard>
      <HeroPitch title={t('headline')} hint={t('hint')} />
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

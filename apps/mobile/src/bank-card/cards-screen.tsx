import { useListCards } from '@hecang/api-client/bank-card';
import { MAX_CARDS } from '@hecang/domain/payment/bank-card.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Footnote } from '../ui/Footnote';
import { HeroCard } from '../ui/HeroCard';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { CardFace } from './card-face';
import { SpareCard } from './spare-card';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation('bankCard');
  const navigation = useAppNavigation();
  const cards = useListCards();
  const block = useTradingBlock();
  const full = cards.data?.items.length === MAX_CARDS;
  const footer = (
    <TradeButtons
      label={t('add')}
      blockedBy={full ? t('full', { max: MAX_CARDS }) : null}
      onPress={() => navigation.navigate('AddCard')}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <QueryView query={cards}>
        {({ items }) =>
          items.map((card) =>
            card.isMain ? (
              <HeroCard key={card.id}>
                <CardFace card={card} />
              </HeroCard>
            ) : (
              <SpareCard key={card.id} card={card} disabled={block !== null} />
            ),
          )
        }
      </QueryView>
      <Footnote text={t('mainNote')} />
    </Screen>
  );
}

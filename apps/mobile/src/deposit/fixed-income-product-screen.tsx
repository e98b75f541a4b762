import { useGetFixedIncome } from '@hecang/api-client/fixed-income';
import { bandsOf, purchaseFault } from '@hecang/domain/deposit/deposit.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { OfferDetails } from './offer-details';
import { QuotaBar } from './quota-bar';

export function FixedIncomeProductScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('deposit');
  const navigation = useAppNavigation();
  const query = useGetFixedIncome(id);
  const footer = query.data && (
    <TradeButtons
      label={t('offer.buy')}
      blockedBy={purchaseFault(query.data)?.reason}
      onPress={() => navigation.navigate('BuyFixedIncome', { id })}
    />
  );
  return (
    <Screen title={t('fixed.productTitle')} footer={footer}>
      <QueryView query={query}>
        {(product) => (
          <OfferDetails
            pitch={`${product.name} · ${product.issuer}`}
            riskLevel={product.riskLevel}
            terms={bandsOf(product.terms)}
            onChoose={(days) => navigation.navigate('BuyFixedIncome', { id, days: String(days) })}
          >
            <Card title={t('fixed.about')}>
              <Text size="label" tone="secondary" className="mb-3">
                {product.description}
              </Text>
              <QuotaBar product={product} />
            </Card>
          </OfferDetails>
        )}
      </QueryView>
    </Screen>
  );
}

import { useGetFixedIncome } from '@hecang/api-client/fixed-income';
import { bandsOf, purchaseFault } from '@hecang/domain/deposit/deposit.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { OfferDetails } from './offer-details';
import { OfferFooter } from './offer-footer';
import { QuotaBar } from './quota-bar';

export function FixedIncomeProductScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'fixed' });
  const navigation = useAppNavigation();
  const query = useGetFixedIncome(id);
  const footer = query.data && (
    <OfferFooter
      blockedBy={purchaseFault(query.data)?.reason}
      onBuy={() => navigation.navigate('BuyFixedIncome', { id })}
    />
  );
  return (
    <Screen title={t('productTitle')} footer={footer}>
      <QueryView query={query}>
        {(product) => (
          <OfferDetails
            pitch={`${product.name} · ${product.issuer}`}
            riskLevel={product.riskLevel}
            terms={bandsOf(product.terms)}
            onChoose={(days) => navigation.navigate('BuyFixedIncome', { id, days: String(days) })}
          >
            <Card title={t('about')}>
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

import { useListTermRates } from '@hecang/api-client/deposit';
import { TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { MyDepositsLink } from './my-deposits-link';
import { OfferDetails } from './offer-details';
import { OfferFooter } from './offer-footer';

export function TermScreen(): ReactNode {
  const { t } = useTranslation('deposit', { keyPrefix: 'term' });
  const navigation = useAppNavigation();
  const footer = <OfferFooter onBuy={() => navigation.navigate('BuyTerm')} />;
  const query = useListTermRates();
  return (
    <Screen title={t('title')} headerAction={<MyDepositsLink />} footer={footer}>
      <QueryView query={query}>
        {({ items }) => (
          <OfferDetails
            pitch={t('pitch', TERM_PRODUCT)}
            riskLevel={TERM_PRODUCT.riskLevel}
            terms={items}
            onChoose={(days) => navigation.navigate('BuyTerm', { days: String(days) })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

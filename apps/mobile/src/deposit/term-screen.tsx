import { useListTermRates } from '@hecang/api-client/deposit';
import { TERM_PRODUCT } from '@hecang/domain/deposit/deposit.rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TradeButtons } from '../trade-proof/trade-buttons';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { MyDepositsLink } from './my-deposits-link';
import { OfferDetails } from './offer-details';

export function TermScreen(): ReactNode {
  const { t } = useTranslation('deposit');
  const navigation = useAppNavigation();
  const footer = (
    <TradeButtons label={t('offer.buy')} onPress={() => navigation.navigate('BuyTerm')} />
  );
  const query = useListTermRates();
  return (
    <Screen title={t('term.title')} headerAction={<MyDepositsLink />} footer={footer}>
      <QueryView query={query}>
        {({ items }) => (
          <OfferDetails
            pitch={t('term.pitch', TERM_PRODUCT)}
            riskLevel={TERM_PRODUCT.riskLevel}
            terms={items}
            onChoose={(days) => navigation.navigate('BuyTerm', { days: String(days) })}
          />
        )}
      </QueryView>
    </Screen>
  );
}

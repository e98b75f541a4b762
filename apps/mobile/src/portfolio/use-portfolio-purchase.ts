import { buyPortfolio } from '@hecang/api-client/portfolio-trade';
import { amountSchema } from '@hecang/domain/number/decimal.schema';
import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import { belowMinimumFault, highestRisk } from '@hecang/domain/portfolio/weights.rules';
import { useTranslation } from 'react-i18next';
import { formatYuan } from '../format/figures';
import { useRiskMatch } from '../trade-proof/use-risk-match';
import type { BuyForm } from '../trade/use-buy-form';
import { usePayment, type Means } from '../trade/use-payment';
import { useQuantityField } from '../ui/use-quantity-field';
import { usePortfolioTrade } from './use-portfolio-trade';

export function usePortfolioPurchase(portfolio: PortfolioDetail, means: Means): BuyForm {
  const { t } = useTranslation('trade');
  const { id, name, version, funds } = portfolio;
  const amount = useQuantityField(amountSchema, (value) => belowMinimumFault(portfolio, value));
  const payment = usePayment(means, portfolio.minAmount, amount);
  const risk = useRiskMatch(highestRisk(funds), 'riskiestFund');
  const trade = usePortfolioTrade();
  const blockedBy = portfolio.reasonNotBuyable ?? payment.fault ?? risk.blockedBy;

  function submit(): void {
    if (blockedBy || !amount.value) return;
    const { riskConfirmed } = risk;
    const purchase = { ...payment.settle(), amount: amount.value, version, riskConfirmed };
    trade.place({
      summary: t('buy.summary', { name }),
      figure: formatYuan(amount.value),
      send: (proof, options) => buyPortfolio(id, { ...purchase, ...proof }, options),
    });
  }

  return { ...payment, amount, risk, trade, blockedBy, submit };
}

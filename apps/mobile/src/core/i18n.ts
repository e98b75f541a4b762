import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accountOpeningTexts } from '../account-opening/texts';
import { agreementTexts } from '../agreement/texts';
import { alertTexts } from '../alert/texts';
import { assessmentTexts } from '../assessment/texts';
import { assetsTexts } from '../assets/texts';
import { backtestTexts } from '../backtest/texts';
import { bankCardTexts } from '../bank-card/texts';
import { cashNeedTexts } from '../cash-need/texts';
import { cashTexts } from '../cash/texts';
import { catalogueTexts } from '../catalogue/texts';
import { communityTexts } from '../community/texts';
import { depositTexts } from '../deposit/texts';
import { fundTexts } from '../fund/texts';
import { helpTexts } from '../help/texts';
import { homeTexts } from '../home/texts';
import { marketIndexTexts } from '../market-index/texts';
import { newsTexts } from '../news/texts';
import { notificationTexts } from '../notification/texts';
import { oneTimeCodeTexts } from '../one-time-code/texts';
import { orderTexts } from '../order/texts';
import { planTexts } from '../plan/texts';
import { portfolioTexts } from '../portfolio/texts';
import { privateFundTexts } from '../private-fund/texts';
import { profileTexts } from '../profile/texts';
import { profitTexts } from '../profit/texts';
import { securityTexts } from '../security/texts';
import { signInTexts } from '../sign-in/texts';
import { statementTexts } from '../statement/texts';
import { tradeProofTexts } from '../trade-proof/texts';
import { tradeTexts } from '../trade/texts';
import { watchlistTexts } from '../watchlist/texts';
import { coreTexts } from './texts';

const texts = {
  core: coreTexts,
  accountOpening: accountOpeningTexts,
  agreement: agreementTexts,
  alert: alertTexts,
  assessment: assessmentTexts,
  assets: assetsTexts,
  backtest: backtestTexts,
  bankCard: bankCardTexts,
  cash: cashTexts,
  cashNeed: cashNeedTexts,
  catalogue: catalogueTexts,
  community: communityTexts,
  deposit: depositTexts,
  fund: fundTexts,
  help: helpTexts,
  home: homeTexts,
  marketIndex: marketIndexTexts,
  news: newsTexts,
  notification: notificationTexts,
  oneTimeCode: oneTimeCodeTexts,
  order: orderTexts,
  plan: planTexts,
  portfolio: portfolioTexts,
  privateFund: privateFundTexts,
  profile: profileTexts,
  profit: profitTexts,
  security: securityTexts,
  signIn: signInTexts,
  statement: statementTexts,
  trade: tradeTexts,
  tradeProof: tradeProofTexts,
  watchlist: watchlistTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'core';
    resources: typeof texts;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'zh-CN',
  resources: { 'zh-CN': texts },
  defaultNS: 'core',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

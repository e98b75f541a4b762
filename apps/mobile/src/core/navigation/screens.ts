import type { ReactNode } from 'react';
import { AccountOpeningScreen } from '../../account-opening/account-opening-screen';
import { AgreementScreen } from '../../agreement/agreement-screen';
import { AgreementsScreen } from '../../agreement/agreements-screen';
import { AlertsScreen } from '../../alert/alerts-screen';
import { FundAlertsScreen } from '../../alert/fund-alerts-screen';
import { AssessmentScreen } from '../../assessment/assessment-screen';
import { AssetsScreen } from '../../assets/assets-screen';
import { HoldingScreen } from '../../assets/holding-screen';
import { ReceivedScreen } from '../../assets/received-screen';
import { BacktestScreen } from '../../backtest/backtest-screen';
import { AddCardScreen } from '../../bank-card/add-card-screen';
import { CardsScreen } from '../../bank-card/cards-screen';
import { CashNeedScreen } from '../../cash-need/cash-need-screen';
import { CashMoveScreen } from '../../cash/cash-move-screen';
import { CashMovesScreen } from '../../cash/cash-moves-screen';
import { CashScreen } from '../../cash/cash-screen';
import { CashStatementScreen } from '../../cash/cash-statement-screen';
import { TopUpScreen } from '../../cash/top-up-screen';
import { WithdrawScreen } from '../../cash/withdraw-screen';
import { CatalogueScreen } from '../../catalogue/catalogue-screen';
import { CompareScreen } from '../../catalogue/compare-screen';
import { ManagerScreen } from '../../catalogue/manager-screen';
import { RankingsScreen } from '../../catalogue/rankings-screen';
import { BoardScreen } from '../../community/board-screen';
import { BoardsScreen } from '../../community/boards-screen';
import { NewPostScreen } from '../../community/new-post-screen';
import { OwnPostsScreen } from '../../community/own-posts-screen';
import { ReplyScreen } from '../../community/reply-screen';
import { ThreadScreen } from '../../community/thread-screen';
import { BuyFixedIncomeScreen } from '../../deposit/buy-fixed-income-screen';
import { BuyTermScreen } from '../../deposit/buy-term-screen';
import { DepositScreen } from '../../deposit/deposit-screen';
import { DepositsScreen } from '../../deposit/deposits-screen';
import { FixedIncomeProductScreen } from '../../deposit/fixed-income-product-screen';
import { FixedIncomeScreen } from '../../deposit/fixed-income-screen';
import { TermScreen } from '../../deposit/term-screen';
import { DiscoverScreen } from '../../discover/discover-screen';
import { FundDetailScreen } from '../../fund/fund-detail-screen';
import { FundHistoryScreen } from '../../fund/fund-history-screen';
import { FundRulesScreen } from '../../fund/fund-rules-screen';
import { ChatScreen } from '../../help/chat-screen';
import { HelpScreen } from '../../help/help-screen';
import { HomeScreen } from '../../home/home-screen';
import { IndexScreen } from '../../market-index/index-screen';
import { IndicesScreen } from '../../market-index/indices-screen';
import { ArticleScreen } from '../../news/article-screen';
import { FundNewsScreen } from '../../news/fund-news-screen';
import { NewsSearchScreen } from '../../news/news-search-screen';
import { InboxScreen } from '../../notification/inbox-screen';
import { NoticeSettingsScreen } from '../../notification/notice-settings-screen';
import { OrderResultScreen, OrderScreen } from '../../order/order-screen';
import { OrdersScreen } from '../../order/orders-screen';
import { EditPlanScreen } from '../../plan/edit-plan-screen';
import { NewPlanScreen } from '../../plan/new-plan-screen';
import { PlanScreen } from '../../plan/plan-screen';
import { PlansScreen } from '../../plan/plans-screen';
import { BuyPortfolioScreen } from '../../portfolio/buy-portfolio-screen';
import { PortfolioScreen } from '../../portfolio/portfolio-screen';
import { PortfolioTradeScreen } from '../../portfolio/portfolio-trade-screen';
import { PortfoliosScreen } from '../../portfolio/portfolios-screen';
import { RebalanceScreen } from '../../portfolio/rebalance-screen';
import { SellPortfolioScreen } from '../../portfolio/sell-portfolio-screen';
import { StakeScreen } from '../../portfolio/stake-screen';
import { VersionsScreen } from '../../portfolio/versions-screen';
import { PrivateManagerScreen } from '../../private-fund/private-manager-screen';
import { PrivateScreen } from '../../private-fund/private-screen';
import { SubscribeScreen } from '../../private-fund/subscribe-screen';
import { SubscriptionScreen } from '../../private-fund/subscription-screen';
import { SubscriptionsScreen } from '../../private-fund/subscriptions-screen';
import { MeScreen } from '../../profile/me-screen';
import { PersonalScreen } from '../../profile/personal-screen';
import { FeeBillScreen } from '../../profit/fee-bill-screen';
import { ProfitScreen } from '../../profit/profit-screen';
import { ChangeMobileScreen } from '../../security/change-mobile-screen';
import { ChangePasswordScreen } from '../../security/change-password-screen';
import { CloseAccountScreen } from '../../security/close-account-screen';
import { DevicesScreen } from '../../security/devices-screen';
import { ResetPasswordScreen } from '../../security/reset-password-screen';
import { SecurityScreen } from '../../security/security-screen';
import { SignInScreen } from '../../sign-in/sign-in-screen';
import { StatementScreen } from '../../statement/statement-screen';
import { BuyScreen } from '../../trade/buy-screen';
import { RedeemScreen } from '../../trade/redeem-screen';
import { WatchlistScreen } from '../../watchlist/watchlist-screen';
import { NotFoundScreen } from './not-found-screen';
import type { RouteName } from './routes';

/** A screen's props are its route's parameters: strings, as a URL holds them. */
export const screens = {
  AccountOpening: AccountOpeningScreen,
  AddCard: AddCardScreen,
  Agreement: AgreementScreen,
  Agreements: AgreementsScreen,
  Alerts: AlertsScreen,
  Article: ArticleScreen,
  Assessment: AssessmentScreen,
  Assets: AssetsScreen,
  Backtest: BacktestScreen,
  Board: BoardScreen,
  Boards: BoardsScreen,
  Buy: BuyScreen,
  BuyFixedIncome: BuyFixedIncomeScreen,
  BuyPortfolio: BuyPortfolioScreen,
  BuyTerm: BuyTermScreen,
  Cards: CardsScreen,
  Cash: CashScreen,
  CashMove: CashMoveScreen,
  CashMoves: CashMovesScreen,
  CashNeed: CashNeedScreen,
  CashStatement: CashStatementScreen,
  ChangeMobile: ChangeMobileScreen,
  ChangePassword: ChangePasswordScreen,
  Chat: ChatScreen,
  CloseAccount: CloseAccountScreen,
  Compare: CompareScreen,
  Deposit: DepositScreen,
  Deposits: DepositsScreen,
  Devices: DevicesScreen,
  Discover: DiscoverScreen,
  EditPlan: EditPlanScreen,
  FeeBill: FeeBillScreen,
  FixedIncome: FixedIncomeScreen,
  FixedIncomeProduct: FixedIncomeProductScreen,
  FundAlerts: FundAlertsScreen,
  FundDetail: FundDetailScreen,
  FundHistory: FundHistoryScreen,
  FundNews: FundNewsScreen,
  FundRules: FundRulesScreen,
  Funds: CatalogueScreen,
  Help: HelpScreen,
  Holding: HoldingScreen,
  Home: HomeScreen,
  Inbox: InboxScreen,
  Indices: IndicesScreen,
  Manager: ManagerScreen,
  MarketIndex: IndexScreen,
  Me: MeScreen,
  NewPlan: NewPlanScreen,
  NewPost: NewPostScreen,
  NewsSearch: NewsSearchScreen,
  NotFound: NotFoundScreen,
  NoticeSettings: NoticeSettingsScreen,
  Order: OrderScreen,
  OrderResult: OrderResultScreen,
  Orders: OrdersScreen,
  OwnPosts: OwnPostsScreen,
  Personal: PersonalScreen,
  Plan: PlanScreen,
  Plans: PlansScreen,
  Portfolio: PortfolioScreen,
  PortfolioTrade: PortfolioTradeScreen,
  PortfolioVersions: VersionsScreen,
  Portfolios: PortfoliosScreen,
  Private: PrivateScreen,
  PrivateManager: PrivateManagerScreen,
  Profits: ProfitScreen,
  Rankings: RankingsScreen,
  Rebalance: RebalanceScreen,
  Received: ReceivedScreen,
  Redeem: RedeemScreen,
  Reply: ReplyScreen,
  ResetPassword: ResetPasswordScreen,
  Security: SecurityScreen,
  SellPortfolio: SellPortfolioScreen,
  SignIn: SignInScreen,
  Stake: StakeScreen,
  Statement: StatementScreen,
  Subscribe: SubscribeScreen,
  Subscription: SubscriptionScreen,
  Subscriptions: SubscriptionsScreen,
  Term: TermScreen,
  Thread: ThreadScreen,
  TopUp: TopUpScreen,
  Watchlist: WatchlistScreen,
  Withdraw: WithdrawScreen,
} satisfies Record<RouteName, (params: never) => ReactNode>;

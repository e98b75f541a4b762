import type { Routes } from '../core/navigation/route';
import { AgreementScreen } from './agreement-screen';
import { AgreementsScreen } from './agreements-screen';

export const agreementRoutes = {
  Agreements: { path: 'agreements', screen: AgreementsScreen },
  Agreement: { path: 'agreements/:slug', screen: AgreementScreen },
} satisfies Routes;

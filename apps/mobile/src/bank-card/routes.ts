import type { Routes } from '../core/navigation/route';
import { AddCardScreen } from './add-card-screen';
import { CardsScreen } from './cards-screen';

export const bankCardRoutes = {
  Cards: { path: 'profile/cards', screen: CardsScreen, access: 'investor' },
  AddCard: { path: 'profile/cards/new', screen: AddCardScreen, access: 'investor' },
} satisfies Routes;

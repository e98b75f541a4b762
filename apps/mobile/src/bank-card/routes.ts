import type { Routes } from '../core/navigation/route';

export const bankCardRoutes = {
  Cards: { path: 'profile/cards', access: 'investor' },
  AddCard: { path: 'profile/cards/new', access: 'investor' },
} satisfies Routes;

import type { Routes } from '../core/navigation/route';

export const newsRoutes = {
  NewsSearch: { path: 'news/search' },
  Article: { path: 'news/:id' },
  FundNews: { path: 'funds/:code/news' },
} satisfies Routes;

import type { Routes } from '../core/navigation/route';
import { ArticleScreen } from './article-screen';
import { FundNewsScreen } from './fund-news-screen';
import { NewsSearchScreen } from './news-search-screen';

export const newsRoutes = {
  NewsSearch: { path: 'news/search', screen: NewsSearchScreen },
  Article: { path: 'news/:id', screen: ArticleScreen },
  FundNews: { path: 'funds/:code/news', screen: FundNewsScreen },
} satisfies Routes;

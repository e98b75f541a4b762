import { CATEGORY_NAMES } from '@hecang/domain/news/news.rules';

export const newsTexts = {
  categories: '资讯栏目',
  latest: '最新',
  category: CATEGORY_NAMES,
  newItems: '有 {{number}} 条新资讯',
  headlines: '今日要闻',
  more: '更多',
  end: '没有更早的内容了',
  empty: '这里还没有内容',
  emptyHint: '有新内容发布时会在这里显示',
  refresh: '刷新',
  search: {
    title: '搜索资讯',
    placeholder: '标题关键词或基金代码',
    prompt: '想了解什么？',
    promptHint: '输入板块、基金、基金经理或公司的名称',
    none: '没有找到相关资讯',
    noneHint: '试试更短的关键词',
    clear: '重新搜索',
  },
  article: {
    title: '资讯详情',
    body: '正文',
    funds: '相关基金',
    year: '近1年',
    disclaimer: '内容仅供参考，不构成投资建议。历史收益不代表未来表现。',
  },
  ofFund: {
    title: '资讯与公告',
    news: '相关资讯',
    announcements: '基金公告',
  },
};

import { INVESTOR_READERS } from '@hecang/domain/staff/role.rules';
import {
  BadgeCheck,
  Building,
  Building2,
  CalendarClock,
  CalendarDays,
  ChartPie,
  CircleHelp,
  FileUp,
  Gem,
  Headset,
  Landmark,
  LayoutDashboard,
  Library,
  MessageSquareWarning,
  Newspaper,
  PhoneCall,
  ScanSearch,
  ScrollText,
  UserCog,
  Users,
} from 'lucide-react';
import type { OfficePage } from './shell/office-page';

/** Every page, in the order of the menu. `roles` only hides a page: the server holds the rule. */
// prettier-ignore
export const PAGES: OfficePage[] = [
  // 工作台
  { path: 'today', title: '今日', group: '工作台', icon: LayoutDashboard, roles: [], load: () => import('./today/today-page') },

  // 客户
  { path: 'desk', title: '在线客服', group: '客户', icon: Headset, roles: ['agent'], load: () => import('./desk/desk-page') },
  { path: 'investors', title: '投资者', group: '客户', icon: Users, roles: INVESTOR_READERS, load: () => import('./investors/investors-page') },
  { path: 'investors/:id', title: '投资者资料', roles: INVESTOR_READERS, load: () => import('./investors/investor-page') },
  { path: 'qualifications', title: '私募认证', group: '客户', icon: BadgeCheck, roles: ['compliance'], load: () => import('./private-fund/qualifications-page') },
  { path: 'call-backs', title: '私募回访', group: '客户', icon: PhoneCall, roles: ['compliance'], load: () => import('./private-fund/call-backs-page') },

  // 市场与产品
  { path: 'funds', title: '基金', group: '市场与产品', icon: Library, roles: ['operations'], load: () => import('./market/funds-page') },
  { path: 'import', title: '行情导入', group: '市场与产品', icon: FileUp, roles: ['operations'], load: () => import('./market/import-page') },
  { path: 'flagged-navs', title: '净值复核', group: '市场与产品', icon: ScanSearch, roles: ['operations'], load: () => import('./market/flagged-navs-page') },
  { path: 'calendar', title: '交易日历', group: '市场与产品', icon: CalendarDays, roles: ['operations'], load: () => import('./market/calendar-page') },
  { path: 'term-rates', title: '短期理财利率', group: '市场与产品', icon: CalendarClock, roles: ['operations'], load: () => import('./deposit/term-rates-page') },
  { path: 'fixed-income', title: '固收产品', group: '市场与产品', icon: Landmark, roles: ['operations'], load: () => import('./deposit/fixed-income-page') },
  { path: 'portfolios', title: '基金组合', group: '市场与产品', icon: ChartPie, roles: ['operations'], load: () => import('./portfolio/portfolios-page') },
  { path: 'institutions', title: '组合机构', group: '市场与产品', icon: Building2, roles: ['operations'], load: () => import('./portfolio/institutions-page') },
  { path: 'private-managers', title: '私募管理人', group: '市场与产品', icon: Gem, roles: ['operations'], load: () => import('./private-fund/managers-page') },

  // 内容
  { path: 'news', title: '资讯', group: '内容', icon: Newspaper, roles: ['operations'], load: () => import('./news/news-page') },
  { path: 'moderation', title: '帖子审核', group: '内容', icon: MessageSquareWarning, roles: ['moderator'], load: () => import('./community/moderation-page') },
  { path: 'listed-companies', title: '上市公司', group: '内容', icon: Building, roles: ['moderator', 'operations'], load: () => import('./community/listed-companies-page') },
  { path: 'faq', title: '常见问题', group: '内容', icon: CircleHelp, roles: ['agent', 'operations'], load: () => import('./faq/faq-page') },

  // 系统
  { path: 'members', title: '员工', group: '系统', icon: UserCog, roles: ['administrator'], load: () => import('./members/members-page') },
  { path: 'audit', title: '审计日志', group: '系统', icon: ScrollText, roles: ['compliance'], load: () => import('./audit/audit-page') },
];

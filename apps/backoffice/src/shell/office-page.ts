import type { StaffRole } from '@hecang/domain/staff/role.rules';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const MENU_GROUPS = ['工作台', '客户', '市场与产品', '内容', '系统'] as const;

export interface OfficePage {
  /** Under `/office/`. It may have parameters, as in `investors/:id`. */
  path: string;
  title: string;
  /** A page with no group is reached by links and is not in the menu. */
  group?: (typeof MENU_GROUPS)[number];
  icon?: LucideIcon;
  roles: StaffRole[];
  load: () => Promise<{ default: ComponentType }>;
}

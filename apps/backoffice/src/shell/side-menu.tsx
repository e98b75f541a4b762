import { isAllowed } from '@hecang/domain/staff/role.rules';
import { Badge, Menu } from 'antd';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';
import { PAGES } from '../pages';
import { useSignedInStaff } from '../session/signed-in-staff';
import { useWorkQueues } from '../today/use-work-queues';
import { MENU_GROUPS, type OfficePage } from './office-page';

function useMenuPages(): OfficePage[] {
  const { roles } = useSignedInStaff();
  return PAGES.filter((page) => page.group && isAllowed(roles, page.roles));
}

export function SideMenu({ onChoose }: { onChoose?: () => void }): ReactNode {
  const pages = useMenuPages();
  const section = useLocation().pathname.split('/').slice(1, 2);
  const queues = useWorkQueues().data ?? [];
  const waitingAt = (path: string): number =>
    queues.reduce((total, { page, count }) => total + (page === path ? count : 0), 0);
  const groups = MENU_GROUPS.map((group) => ({
    type: 'group' as const,
    label: group,
    children: pages
      .filter((page) => page.group === group)
      .map(({ path, title, icon: Icon }) => ({
        key: path,
        icon: Icon && <Icon size={16} />,
        label: <Link to={`/${path}`}>{title}</Link>,
        extra: <Badge size="small" count={waitingAt(path)} />,
      })),
  }));
  const items = groups.filter(({ children }) => children.length > 0);
  return (
    <nav aria-label="主菜单">
      <Menu
        mode="inline"
        inlineIndent={16}
        selectedKeys={section}
        items={items}
        onClick={onChoose}
      />
    </nav>
  );
}

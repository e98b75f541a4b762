import { Flex, Layout, theme } from 'antd';
import type { ReactNode } from 'react';
import { Outlet, useLocation } from 'react-router';
import { AccountActions } from '../session/account-actions';
import { StaffName } from '../session/staff-name';
import { useIsPhone, useIsWide } from '../ui/use-media';
import { Brand } from './brand';
import { MenuDrawer } from './menu-drawer';
import { SideMenu } from './side-menu';
import { useLiveEvents } from './use-live-events';

export function OfficeLayout(): ReactNode {
  useLiveEvents();
  const [isWide, isPhone] = [useIsWide(), useIsPhone()];
  const { pathname } = useLocation();
  const rule = `1px solid ${theme.useToken().token.colorBorderSecondary}`;
  return (
    <Layout style={{ height: '100dvh' }}>
      <Layout.Header style={{ borderBottom: rule }}>
        <Flex align="center" gap={4} style={{ height: '100%' }}>
          {!isWide && <MenuDrawer />}
          <Brand />
          <Flex align="center" gap={12} style={{ marginLeft: 'auto' }}>
            {isWide && <StaffName />}
            <AccountActions />
          </Flex>
        </Flex>
      </Layout.Header>
      <Layout hasSider>
        {isWide && (
          <Layout.Sider width={192} style={{ borderRight: rule, overflowY: 'auto', padding: 4 }}>
            <SideMenu />
          </Layout.Sider>
        )}
        {/* The key starts each page at its top. */}
        <Layout.Content
          key={pathname}
          tabIndex={0}
          style={{ overflow: 'auto', padding: isPhone ? 12 : 24 }}
        >
          <Outlet />
        </Layout.Content>
      </Layout>
    </Layout>
  );
}

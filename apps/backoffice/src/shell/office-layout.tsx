import { Flex, Layout, theme } from 'antd';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { AccountMenu } from '../session/account-menu';
import { Brand } from './brand';
import { SideMenu } from './side-menu';
import { useLiveEvents } from './use-live-events';

export function OfficeLayout(): ReactNode {
  useLiveEvents();
  const rule = `1px solid ${theme.useToken().token.colorBorderSecondary}`;
  return (
    <Layout style={{ height: '100vh', minWidth: 1024 }}>
      <Layout.Header style={{ borderBottom: rule }}>
        <Flex align="center" justify="space-between" style={{ height: '100%' }}>
          <Brand />
          <AccountMenu />
        </Flex>
      </Layout.Header>
      <Layout hasSider>
        <Layout.Sider width={192} style={{ borderRight: rule, overflowY: 'auto', padding: 4 }}>
          <SideMenu />
        </Layout.Sider>
        <Layout.Content style={{ overflow: 'auto', padding: 24 }}>
          <Outlet />
        </Layout.Content>
      </Layout>
    </Layout>
  );
}

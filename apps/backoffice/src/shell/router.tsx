import { Button, Result, Skeleton } from 'antd';
import { lazy, Suspense, type ReactNode } from 'react';
import { createBrowserRouter, Navigate, type DataRouter, type RouteObject } from 'react-router';
import { PAGES } from '../pages';
import { useHasRole } from '../session/signed-in-staff';
import { OfficeLayout } from './office-layout';
import type { OfficePage } from './office-page';

const homeButton = <Button href={import.meta.env.BASE_URL}>返回首页</Button>;

const crashed = (
  <Result
    status="warning"
    title="页面出错了"
    subTitle="请刷新重试。如果仍然出错，请联系管理员。"
    extra={<Button onClick={() => location.reload()}>刷新页面</Button>}
  />
);

function PageGate({ page, children }: { page: OfficePage; children: ReactNode }): ReactNode {
  if (!useHasRole(...page.roles))
    return <Result title="你的角色不能查看此页面" extra={homeButton} />;
  return (
    <Suspense fallback={<Skeleton active />}>
      <title>{`${page.title} · 禾仓基金运营后台`}</title>
      {children}
    </Suspense>
  );
}

function routeOf(page: OfficePage): RouteObject {
  const Content = lazy(page.load);
  const element = (
    <PageGate key={page.path} page={page}>
      <Content />
    </PageGate>
  );
  return { path: page.path, element, errorElement: crashed };
}

export function createOfficeRouter(): DataRouter {
  const children = [
    { index: true, element: <Navigate to="today" replace /> },
    ...PAGES.map(routeOf),
    { path: '*', element: <Result title="页面不存在" extra={homeButton} /> },
  ];
  return createBrowserRouter([{ element: <OfficeLayout />, errorElement: crashed, children }], {
    basename: import.meta.env.BASE_URL,
  });
}

import { Skeleton } from 'antd';
import { lazy, Suspense, type ReactNode } from 'react';
import { createBrowserRouter, Navigate, type DataRouter, type RouteObject } from 'react-router';
import { PAGES } from '../pages';
import { SessionGate } from '../session/session-gate';
import { useHasRole } from '../session/signed-in-staff';
import { crashed, forbidden, notFound } from './dead-ends';
import { OfficeLayout } from './office-layout';
import type { OfficePage } from './office-page';

function PageGate({ page, children }: { page: OfficePage; children: ReactNode }): ReactNode {
  if (!useHasRole(...page.roles)) return forbidden;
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

export function createOfficeRouter(otherSignIn: ReactNode): DataRouter {
  const children = [
    { index: true, element: <Navigate to="today" replace /> },
    ...PAGES.map(routeOf),
    { path: '*', element: notFound },
  ];
  const element = (
    <SessionGate otherSignIn={otherSignIn}>
      <OfficeLayout />
    </SessionGate>
  );
  return createBrowserRouter([{ element, errorElement: crashed, children }], {
    basename: import.meta.env.BASE_URL,
  });
}

import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { AccountOpening } from '../../account-opening/account-opening-screen';
import { SignIn } from '../../sign-in/sign-in-screen';
import { hasAccount, useUser } from '../session/use-user';
import { CrashBoundary } from './crash-boundary';
import type { Access, Route } from './route';

function Gate({ access, children }: PropsWithChildren<{ access: Access }>): ReactNode {
  const user = useUser();
  if (!user) return <SignIn />;
  return access === 'investor' && !hasAccount(user) ? <AccountOpening user={user} /> : children;
}

export function RouteView({ route, params }: { route: Route; params?: object }): ReactNode {
  const Content = route.screen as ComponentType;
  const content = <Content {...params} />;
  return (
    <CrashBoundary>
      {route.access ? <Gate access={route.access}>{content}</Gate> : content}
    </CrashBoundary>
  );
}

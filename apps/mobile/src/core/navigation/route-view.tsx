import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { z } from 'zod';
import { AccountOpening } from '../../account-opening/account-opening-screen';
import { SignIn } from '../../sign-in/sign-in-screen';
import { hasAccount, useUser } from '../session/use-user';
import type { Access } from './route';
import type { RouteName } from './routes';
import { screens } from './screens';

// Here rather than at start-up, so that zod loads with the forms.
z.config(z.locales.zhCN());

export interface RouteViewProps {
  name: RouteName;
  access?: Access;
  params?: object;
}

function Gate({ access, children }: PropsWithChildren<{ access: Access }>): ReactNode {
  const user = useUser();
  if (!user) return <SignIn />;
  return access === 'investor' && !hasAccount(user) ? <AccountOpening user={user} /> : children;
}

export function RouteView({ name, access, params }: RouteViewProps): ReactNode {
  const Content = screens[name] as ComponentType;
  const content = <Content {...params} />;
  return access ? <Gate access={access}>{content}</Gate> : content;
}

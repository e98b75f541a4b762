import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

/** Who may see a screen. Others sign in or open an account first, and then find it in place. */
export type Access = 'signedIn' | 'investor';

export interface Route {
  path: string;
  /** Its props are the route's parameters: strings, as a URL holds them. */
  screen: (params: never) => ReactNode;
  access?: Access;
}

export type Routes = Record<string, Route>;
export type TabRoutes = Record<string, Route & { icon: LucideIcon }>;

type ParamsOf<Props> = object extends Props ? (Props & object) | undefined : Props;

export type ParamListOf<Table extends Routes> = {
  [Name in keyof Table]: Table[Name]['screen'] extends (params: infer Props) => unknown
    ? ParamsOf<Props>
    : never;
};

/** Who may see a screen. Others sign in or open an account first, and then find it in place. */
export type Access = 'signedIn' | 'investor';

/** Its component has the same name in `screens.ts`. */
interface Route {
  path: string;
  access?: Access;
}

export type Routes = Record<string, Route>;

type ParamsOf<Props> = object extends Props ? (Props & object) | undefined : Props;

export type ParamListOf<Screens, Names extends keyof Screens> = {
  [Name in Names]: Screens[Name] extends (params: infer Props) => unknown ? ParamsOf<Props> : never;
};

import type { NavigatorScreenParams } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { accountOpeningRoutes } from '../../account-opening/routes';
import { helpRoutes } from '../../help/routes';
import { HomeScreen } from '../../home/home-screen';
import { MeScreen } from '../../profile/me-screen';
import { signInRoutes } from '../../sign-in/routes';
import { NotFoundScreen } from './not-found-screen';
import type { ParamListOf, Routes, TabRoutes } from './route';

export const tabRoutes = {
  Home: { path: '', screen: HomeScreen, icon: House },
  Me: { path: 'me', screen: MeScreen, icon: UserRound },
} satisfies TabRoutes;

export const stackRoutes = {
  ...signInRoutes,
  ...accountOpeningRoutes,
  ...helpRoutes,
  NotFound: { path: '*', screen: NotFoundScreen },
} satisfies Routes;

export type TabName = keyof typeof tabRoutes;

export type AppParamList = ParamListOf<typeof stackRoutes> & {
  Tabs: NavigatorScreenParams<ParamListOf<typeof tabRoutes>> | undefined;
};

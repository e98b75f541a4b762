import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './route';
import { stackRoutes, tabRoutes, type AppParamList } from './routes';

const pathsOf = (routes: Routes): Record<string, string> =>
  Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, route.path]));

export const screenPaths = { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) };

export const linking: LinkingOptions<AppParamList> = {
  prefixes: ['hecang://'],
  config: {
    // The folder that the web build is served from.
    path: process.env.EXPO_OS === 'web' ? process.env.EXPO_BASE_URL || undefined : undefined,
    // A screen opened by its URL still has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: screenPaths,
  },
};

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { t } from 'i18next';
import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';
import { useColors } from '../../theme/use-colors';
import { useWide } from '../../theme/use-wide';
import { CrashBoundary } from './crash-boundary';
import { linking } from './linking';
import type { Routes } from './route';
import { RouteLoader } from './route-loader';
import { stackRoutes, tabRoutes, type RouteName } from './routes';
import { BottomBar, SideRail, TAB_NAMES } from './tab-bars';
import { navigationRef } from './use-app-navigation';
import { useLinkRequests } from './use-link-requests';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // Without the flex, a screen on the web grows with its content and never scrolls.
  cardStyle: { flex: 1 },
  // A browser detaches by `display: none`. The rows of a list then measure nothing, and it is laid
  // out and rendered again, both on leaving it and on coming back.
  detachPreviousScreen: Platform.OS !== 'web',
};

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [...new Set([options?.title, t('appName')])].filter(Boolean).join(' - '),
};

const routes: Routes = { ...tabRoutes, ...stackRoutes };

function RouteScreen({ route }: { route: { name: string; params?: object } }): ReactNode {
  const { name, params } = route;
  return (
    <CrashBoundary>
      <RouteLoader name={name as RouteName} access={routes[name]?.access} params={params} />
    </CrashBoundary>
  );
}

/** A browser would go on painting a covered screen, and the keyboard would reach its controls. */
function HiddenWhenCovered({ children }: PropsWithChildren): ReactNode {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
);

function Tabs(): ReactNode {
  const wide = useWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={({ state }) => !wide && <BottomBar current={state.routeNames[state.index]} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}

const screens = (
  <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
    <Stack.Screen name="Tabs" component={Tabs} />
    {Object.keys(stackRoutes).map((name) => (
      <Stack.Screen key={name} name={name} component={RouteScreen} />
    ))}
  </Stack.Navigator>
);

/** It draws nothing until it knows whether a link opened the app, and then calls `onReady`. */
export function AppNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const wide = useWide();
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const [ready, setReady] = useState(false);
  useLinkRequests(ready);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => {
        setReady(true);
        onReady();
      }}
    >
      <View className="flex-1 flex-row bg-page">
        {wide && <SideRail />}
        <View className="flex-1">{screens}</View>
      </View>
    </NavigationContainer>
  );
}

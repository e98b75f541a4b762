import { createNavigationContainerRef, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { AppParamList, TabName } from './routes';

export const navigationRef = createNavigationContainerRef<AppParamList>();

export const useAppNavigation = (): StackNavigationProp<AppParamList> => useNavigation();

/** Closes every screen above the tabs, and shows this one. */
export const openTab = (screen: TabName): void =>
  navigationRef.navigate('Tabs', { screen }, { pop: true });

import { queryOptions, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { HomeScreen } from '../../home/home-screen';
import { AwaitingScreen } from '../../ui/AwaitingScreen';
import { downloads } from '../api/lazy-part';
import type { RouteViewProps } from './route-view';

/** Home's own data gets the network first. */
const HEAD_START_MS = 500;

const otherScreens = queryOptions({ queryKey: ['screens'], queryFn: () => import('./route-view') });

function Home(): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => void downloads.prefetchQuery(otherScreens), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return <HomeScreen />;
}

/** Not `lazyPart`: Suspense would show its fallback for 300 ms, also when the code is here. */
function OtherScreen(props: RouteViewProps): ReactNode {
  const { data: code, error } = useQuery(otherScreens, downloads);
  if (code) return <code.RouteView {...props} />;
  // A release may have replaced the file that this page asks for.
  const refetch = (): void => location.reload();
  const query = { data: undefined, dataUpdatedAt: 0, error, refetch };
  return <AwaitingScreen title={t('appName')} query={query} />;
}

/**
 * A browser gets Home first, and then all other screens in one file. With a file for each, Metro
 * would load whatever two of them share at the start.
 */
export function RouteLoader(props: RouteViewProps): ReactNode {
  return props.name === 'Home' ? <Home /> : <OtherScreen {...props} />;
}

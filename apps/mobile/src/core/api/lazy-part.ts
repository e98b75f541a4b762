import { QueryClient } from '@tanstack/react-query';
import { lazy, type ComponentType, type LazyExoticComponent } from 'react';

type Module<Props> = { default: ComponentType<Props> };
type LazyPart<Props> = LazyExoticComponent<ComponentType<Props>> & { preload: () => void };

/** Apart from the app's own client, which is stored, and emptied at sign-out. */
export const downloads = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'offlineFirst', retry: 3, staleTime: Infinity, gcTime: Infinity },
  },
});
downloads.mount();
let parts = 0;

/** `React.lazy`, except that code which cannot be downloaded offline waits for the connection. */
export function lazyPart<Props>(load: () => Promise<Module<Props>>): LazyPart<Props> {
  const download = { queryKey: [++parts], queryFn: load };
  const preload = (): void => void downloads.prefetchQuery(download);
  return Object.assign(
    lazy(() => downloads.fetchQuery(download)),
    { preload },
  );
}

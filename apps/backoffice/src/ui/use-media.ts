import { useSyncExternalStore } from 'react';

function mediaHook(query: string): () => boolean {
  const media = matchMedia(query);
  const subscribe = (onChange: () => void): (() => void) => {
    media.addEventListener('change', onChange);
    return () => media.removeEventListener('change', onChange);
  };
  return function useMatches() {
    return useSyncExternalStore(subscribe, () => media.matches);
  };
}

export const useIsDark = mediaHook('(prefers-color-scheme: dark)');

// office.css has the same two widths.
export const useIsPhone = mediaHook('(width < 768px)');
export const useIsWide = mediaHook('(width >= 1024px)');

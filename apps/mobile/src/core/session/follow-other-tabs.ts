import { Platform } from 'react-native';

interface StoredState {
  persist: { getOptions: () => { name?: string }; rehydrate: () => unknown };
}

/** Tabs of one browser share their storage, so each follows what the others put there. */
export function followOtherTabs({ persist }: StoredState): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('storage', ({ key }) => {
    if (key === persist.getOptions().name) void persist.rehydrate();
  });
}

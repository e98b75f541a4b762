import type { SignInReply } from '@hecang/domain/account/account.schema';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secretStorage } from './secret-storage';

const STORAGE_KEY = 'hecang.session';

export const useSession = create(
  persist<{ session: SignInReply | null }>(() => ({ session: null }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
  }),
);

export const currentSession = (): SignInReply | null => useSession.getState().session;

export const setSession = (session: SignInReply | null): void =>
  void useSession.setState({ session });

export const useUserId = (): string | undefined => useSession((state) => state.session?.user.id);

let restored = false;
useSession.persist.onFinishHydration(() => (restored = true));

/** Whatever keeps a person's data on the device forgets it here. A guest has no id. */
export function onUserChange(listener: (previousUserId: string | undefined) => void): void {
  useSession.subscribe(({ session }, { session: previous }) => {
    if (restored && session?.user.id !== previous?.user.id) listener(previous?.user.id);
  });
}

// Tabs of one browser share a sign-in, so each follows what the others store.
if (Platform.OS === 'web') {
  window.addEventListener('storage', ({ key }) => {
    if (key === STORAGE_KEY) void useSession.persist.rehydrate();
  });
}

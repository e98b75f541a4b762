import type { SignInReply } from '@hecang/domain/account/account.schema';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { followOtherTabs } from './follow-other-tabs';
import { secretStorage } from './secret-storage';

let restored = false;

export const useSession = create(
  persist<{ session: SignInReply | null }>(() => ({ session: null }), {
    name: 'hecang.session',
    storage: createJSONStorage(() => secretStorage),
    skipHydration: true,
    // Unlike `onFinishHydration`, this is also called when the storage cannot be read.
    onRehydrateStorage: () => () => (restored = true),
  }),
);

followOtherTabs(useSession);

export const currentSession = (): SignInReply | null => useSession.getState().session;

export const currentUserId = (): string | undefined => currentSession()?.user.id;

export const setSession = (session: SignInReply | null): void =>
  void useSession.setState({ session });

export const useUserId = (): string | undefined => useSession((state) => state.session?.user.id);

/** Whatever keeps a person's data on the device forgets it here. A guest has no id. */
export function onUserChange(listener: (previousUserId: string | undefined) => void): void {
  useSession.subscribe(({ session }, { session: previous }) => {
    if (restored && session?.user.id !== previous?.user.id) listener(previous?.user.id);
  });
}

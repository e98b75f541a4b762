import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for zustand's `persist`. Secrets go into `secretStorage` instead. */
export const keptOnDevice = <State>(
  name: string,
): Pick<PersistOptions<State>, 'name' | 'storage'> => ({
  name,
  storage: createJSONStorage(() => AsyncStorage),
});

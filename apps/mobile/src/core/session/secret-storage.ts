import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** A backup restored to another phone carries no sign-in or device secret with it. */
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secretStorage: StateStorage = {
  getItem: (name) => SecureStore.getItemAsync(name),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, THIS_DEVICE_ONLY),
  removeItem: (name) => SecureStore.deleteItemAsync(name),
};

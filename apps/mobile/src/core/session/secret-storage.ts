import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { StateStorage } from 'zustand/middleware';

/** A backup restored to another phone carries no sign-in or device secret with it. */
const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The Keychain outlives a deleted app, so a secret counts only with a receipt, which does not. */
const receiptFor = (name: string): string => `${name}.receipt`;

export const secretStorage: StateStorage = {
  async getItem(name) {
    const [secret, receipt] = await Promise.all([
      SecureStore.getItemAsync(name),
      AsyncStorage.getItem(receiptFor(name)),
    ]);
    return receipt ? secret : null;
  },
  async setItem(name, value) {
    await SecureStore.setItemAsync(name, value, THIS_DEVICE_ONLY);
    await AsyncStorage.setItem(receiptFor(name), 'kept');
  },
  removeItem: (name) => SecureStore.deleteItemAsync(name),
};

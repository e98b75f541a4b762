import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. */
export const secretStorage: StateStorage = localStorage;

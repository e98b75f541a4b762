// What a phone would provide. Wherever a library publishes a mock, that mock is used.
/* global jest */
const { NativeModules } = require('react-native');

// Node has these, and Hermes does not.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../apps/mobile/global.css', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: (...call) => globalThis.fetch(...call) }));

jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});

// The worst start that the app can have. Signing out must still clear everything.
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest
      .fn(async (name) => keychain.get(name) ?? null)
      .mockRejectedValueOnce(new Error('The keychain cannot be read')),
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => {
  const actual = jest.requireActual('expo-local-authentication');
  const getEnrolledLevelAsync = jest.fn(async () => actual.SecurityLevel.NONE);
  return { ...actual, getEnrolledLevelAsync, authenticateAsync: jest.fn() };
});

// Dragging needs more of Reanimated than its mock has. A browser journey drags for real.
jest.mock('react-native-sortables', () => {
  const { cloneElement } = require('react');
  return {
    Handle: 'View',
    Grid: ({ data, renderItem }) =>
      data.map((item, index) => cloneElement(renderItem({ item, index }), { key: index })),
  };
});

// Nothing is laid out under Jest, and a list with no size would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(64),
  };
});

// Only the radio is stood in for, so NetInfo's own check of our server runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

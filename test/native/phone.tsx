import { http } from '@hecang/api-client/http';
import { recheckConnectivity } from '@hecang/mobile/src/core/api/connectivity';
import { queryClient } from '@hecang/mobile/src/core/api/query-client';
import { screenPaths } from '@hecang/mobile/src/core/navigation/linking';
import { navigationRef } from '@hecang/mobile/src/core/navigation/use-app-navigation';
import { setSession } from '@hecang/mobile/src/core/session/session-store';
import { createApp } from '@hecang/mobile/src/create-app';
import { afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { user } from '../stand-in-server/canned-investor';
import { StandInServer } from '../stand-in-server/stand-in-server';

const ROUNDS = 5;
const linking = { screens: screenPaths };
const blank = { key: 'blank', name: 'NotFound' };
const layout = { x: 0, y: 0, width: 320, height: 150 };

export const server = new StandInServer();
http.defaults.adapter = server.adapter;
globalThis.fetch = server.fetch;
const App = createApp({ apiUrl: '' });

export const replying = (data) => async () => ({ status: 200, data });

export const listing = (items) => replying({ items, nextCursor: null });

/** Lets time pass, in rounds, since what one render asks for arrives only after it. */
export async function wait(ms = 100) {
  for (let round = 0; round < ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(ms / ROUNDS));
  }
}

export async function settleAfter(action) {
  await act(async () => action());
  await wait();
}

export const signIn = (who = user) =>
  settleAfter(() => setSession({ token: 'first', refreshToken: 'refresh', user: who }));

export const signOut = () => settleAfter(() => setSession(null));

/** Shows the screen at one of the app's URLs, over one that asks for nothing. */
export function open(path) {
  const { routes } = getStateFromPath(path, linking);
  return settleAfter(() => navigationRef.resetRoot({ routes: [blank, ...routes] }));
}

export const tap = (name) =>
  settleAfter(() => fireEvent.press(screen.getByRole('button', { name })));

export const type = (label, text) =>
  settleAfter(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** A chart or a calendar draws only once it knows its size. */
export const layOut = (...parts) =>
  settleAfter(() => {
    for (const part of parts) {
      const [measured] = part.findAll((node) => node.props.onLayout);
      measured?.props.onLayout({ nativeEvent: { layout } });
    }
  });

const complaints = [];
for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
}

beforeAll(async () => {
  render(<App />);
  await wait();
});

beforeEach(async () => {
  server.reset();
  await settleAfter(() => {
    navigationRef.resetRoot({ routes: [blank] });
    setSession(null);
    recheckConnectivity();
  });
  queryClient.clear();
  server.reset();
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));

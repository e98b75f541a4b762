import { createApp } from '@hecang/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { DevPanel } from './dev-panel';
import { IncomingPush } from './incoming-push';
import { PollingPush } from './polling-push';

const push = new PollingPush();
const App = createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', push });

const DevApp = (): ReactNode => (
  <App>
    <DevPanel />
    <IncomingPush push={push} />
  </App>
);

registerRootComponent(DevApp);

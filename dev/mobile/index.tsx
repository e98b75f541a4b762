import { createApp } from '@hecang/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { DevPanel } from './dev-panel';

const App = createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '' });

const DevApp = (): ReactNode => (
  <App>
    <DevPanel />
  </App>
);

registerRootComponent(DevApp);

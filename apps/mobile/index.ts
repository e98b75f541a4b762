import { registerRootComponent } from 'expo';
import { createApp } from './src/create-app';

// The web build is served by the API itself, so it needs no address.
registerRootComponent(createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '' }));

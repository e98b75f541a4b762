import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  publicDir: path.join(import.meta.dirname, 'public'),
  plugins: [react()],
  // Most of the first chunk is Ant Design, which every page needs.
  build: { chunkSizeWarningLimit: 1_500 },
});

import { defineConfig } from 'rolldown';
import server from './rolldown.config';

// The import command is bundled before each run: the TypeScript loader alone takes over 150 MB.
export default defineConfig({
  ...server,
  cwd: import.meta.dirname,
  input: './src/feed/import-market.command.ts',
  output: { file: 'dist/import-market.js' },
});

import { defineConfig } from 'rolldown';
import server from './rolldown.config';

// An operator's command is bundled before each run, as the TypeScript loader takes seconds and 150 MB.
export default defineConfig({
  ...server,
  cwd: import.meta.dirname,
  input: `./src/${process.env.COMMAND}.command.ts`,
  output: { dir: 'dist', codeSplitting: false },
});

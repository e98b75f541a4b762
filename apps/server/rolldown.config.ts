import { defineConfig } from 'rolldown';

// The workspaces are TypeScript source, so they and the decorator helpers are bundled.
export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  external: /^(?!@hecang\/|@oxc-project\/)[@a-z]/,
  output: { dir: 'dist', sourcemap: true, cleanDir: true },
});

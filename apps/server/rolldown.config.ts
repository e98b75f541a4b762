import { defineConfig } from 'rolldown';

// The workspaces are TypeScript source, so they go into the bundle. Libraries stay outside it.
export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  external: /^(?!@hecang\/|@oxc-project\/)[@a-z]/,
  output: { dir: 'dist', sourcemap: true, cleanDir: true },
});

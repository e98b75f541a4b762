import { defineConfig } from 'vitest/config';

const roots = '{apps,packages,dev,test}';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    exclude: ['**/node_modules/**'],
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: [`${roots}/**/*.spec.ts`], exclude: ['**/*.it.spec.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [`${roots}/**/*.it.spec.ts`],
          globalSetup: 'test/harness/template-database.ts',
          // Each file has its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

const roots = '{apps,packages,dev,test}';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    exclude: ['**/node_modules/**'],
    // Only there to end a hang: no test may fail because the machine is busy.
    testTimeout: 180_000,
    hookTimeout: 180_000,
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
        },
      },
    ],
  },
});

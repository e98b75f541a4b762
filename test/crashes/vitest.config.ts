import path from 'node:path';
import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default defineConfig({
  root: path.join(import.meta.dirname, '../..'),
  oxc: base.oxc,
  test: {
    include: ['test/{crashes,bad-input}/*.check.ts'],
    globalSetup: 'test/harness/template-database.ts',
    // The files build the same bundle.
    fileParallelism: false,
    testTimeout: 3_600_000,
    hookTimeout: 60_000,
  },
});

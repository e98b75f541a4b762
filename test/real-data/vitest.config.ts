import path from 'node:path';
import { defineConfig } from 'vitest/config';
import base from '../../vitest.config';

export default defineConfig({
  root: path.join(import.meta.dirname, '../..'),
  oxc: base.oxc,
  test: {
    include: ['test/real-data/**/*.check.ts'],
    globalSetup: 'test/harness/template-database.ts',
    // Each file holds a whole market in memory.
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 600_000,
  },
});

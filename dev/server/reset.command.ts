import { dropDevDatabases } from './dev-databases';

try {
  const dropped = await dropDevDatabases();
  console.log(`Dropped ${dropped.join(' and ') || 'nothing'}. The next start seeds afresh.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}

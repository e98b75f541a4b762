import {
  configuredDatabaseUrl,
  databaseExists,
  databaseNameOf,
  dropDatabase,
} from '../sandbox/databases';
import { refuseForeignDatabase } from './prepare-database';

const name = databaseNameOf(configuredDatabaseUrl());
if (await databaseExists(name)) await refuseForeignDatabase(configuredDatabaseUrl());
await dropDatabase(name);
console.log(`Dropped ${name}. The next start seeds it afresh.`);

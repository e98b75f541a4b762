import { dropDatabase } from '../../../dev/sandbox/databases';
import { forkHost } from './fork-host';

const MONDAY_MORNING = '2026-03-02T10:00:00+08:00';

/** Seeds the small demo once. Every journey runs on a clone of it. */
export default async function seedTemplate() {
  const host = forkHost();
  const name = await host.ask('seed', MONDAY_MORNING);
  host.close();
  process.env.TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}

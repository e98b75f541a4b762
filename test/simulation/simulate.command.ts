import { parseArgs } from 'node:util';
import { z } from 'zod';
import { migrate } from '../../apps/server/src/platform/database/migrate';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';
import { Difference } from './difference';
import { timeText } from './model/time';
import { MAX_DAYS, Simulation } from './simulation';
import { Tally } from './tally';

const between = (least, most) => z.coerce.number().int().min(least).max(most);
const optionsSchema = z.object({
  seed: between(1, 2 ** 30).default(1),
  seeds: between(1, 10_000).default(1),
  days: between(1, MAX_DAYS).default(30),
  investors: between(1, 10_000).default(20),
  batch: between(0, 100).default(0),
});

function readOptions() {
  const names = Object.keys(optionsSchema.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' }]));
  const { data, error } = optionsSchema.safeParse(parseArgs({ options }).values);
  if (data) return data;
  console.error(z.prettifyError(error));
  process.exit(2);
}

function reportFailure(error, { options, world }, database) {
  const flags = Object.entries(options).map(([name, value]) => `--${name} ${value}`);
  console.error(error instanceof Difference ? error.message : error);
  console.error(`Seed ${options.seed} failed at ${timeText(world.now)}. ${database} is kept.`);
  console.error(`Replay: npm run simulate -- ${flags.join(' ')}`);
  process.exitCode = 1;
}

async function simulate(options, passed) {
  const started = performance.now();
  const database = `hecang_simulation_${process.pid}_${options.seed}`;
  const databaseUrl = await createDatabase(database);
  await migrate(databaseUrl);
  const simulation = new Simulation(databaseUrl, options);
  try {
    await simulation.run();
  } catch (error) {
    return reportFailure(error, simulation, database);
  }
  await dropDatabase(database);
  const seconds = Math.round((performance.now() - started) / 1_000);
  console.log(`Seed ${options.seed}: ${simulation.tally.summary()}, no difference, ${seconds} s`);
  passed.include(simulation.tally);
}

const { seeds, ...options } = readOptions();
const passed = new Tally();
for (let seed = options.seed; seed < options.seed + seeds; seed += 1) {
  await simulate({ ...options, seed }, passed);
}
console.log(`${passed.details()}\nThe seeds with no difference: ${passed.summary()}`);

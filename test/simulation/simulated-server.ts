import { Readable } from 'node:stream';
import { createServer } from '../../apps/server/src/create-server';
import { RunDueUseCase } from '../../apps/server/src/day-run/run-due.usecase';
import { ImportMarketFileUseCase } from '../../apps/server/src/market-import/import-market-file.usecase';
import { ChaseTransfersUseCase } from '../../apps/server/src/payment/chase-transfers.usecase';
import { Database } from '../../apps/server/src/platform/database/database';
import { LiveEvents } from '../../apps/server/src/platform/live-events';
import { readSettings } from '../../apps/server/src/platform/settings';
import { SANDBOX_ENV } from '../../dev/sandbox/sandbox-env';
import { StaffMember } from '../../dev/sandbox/staff-member';
import { MovableClock } from '../../dev/stand-ins/movable-clock';
import { RecordingPush, RecordingSms } from '../../dev/stand-ins/recording-gateways';
import { ConnectionCutter } from './faults/connection-cutter';
import { timeText } from './model/time';

/**
 * For speed, at no cost to the checks. PostgreSQL itself never crashes here, so a commit need not
 * wait for the disk. A statement is planned once, and as if its tables had already grown.
 */
const SESSION_OPTIONS = [
  'jit=off',
  'synchronous_commit=off',
  'plan_cache_mode=force_generic_plan',
  'enable_seqscan=off',
  'enable_bitmapscan=off',
  'work_mem=64MB',
];

/** The real server with the simulation's clock and bank. A restart keeps only the database. */
export class SimulatedServer {
  clock = new MovableClock(new Date(0));

  constructor(
    databaseUrl,
    private bank,
  ) {
    const url = new URL(databaseUrl);
    url.searchParams.set('options', SESSION_OPTIONS.map((option) => `-c ${option}`).join(' '));
    this.settings = readSettings({ ...SANDBOX_ENV, DATABASE_URL: url.href });
  }

  async start() {
    const { settings, clock, bank } = this;
    const messages = { sms: new RecordingSms(), push: new RecordingPush() };
    this.app = await createServer({ settings, clock, bank, ...messages });
    await this.app.init();
    this.db = this.app.get(Database);
    this.cutter = new ConnectionCutter(this.db);
    this.admin = await StaffMember.signIn(this, 'administrator');
  }

  async stop() {
    await this.app?.close();
    this.app = undefined;
  }

  use(useCase) {
    return this.app.get(useCase);
  }

  setTime(time) {
    this.clock.set(new Date(`${timeText(time)}+08:00`));
  }

  /** Events that earlier work left behind go first, so that the cut falls on this work. */
  async interrupt(work, cut) {
    await this.use(LiveEvents).flush();
    return this.cutter.interrupt(work, cut);
  }

  importFile(text) {
    const file = { name: 'vendor.csv', open: () => Readable.from(text) };
    return this.use(ImportMarketFileUseCase).execute(file);
  }

  /** Stands for the retries that a running server makes in real time. */
  chaseTransfers() {
    return this.use(ChaseTransfersUseCase).execute('all');
  }

  runDue() {
    return this.use(RunDueUseCase).execute(this.clock.now());
  }
}

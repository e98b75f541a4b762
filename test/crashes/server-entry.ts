import { setTimeout as sleep } from 'node:timers/promises';
import { RunTradeUseCase } from '@hecang/server/account/run-trade.usecase';
import { DaySteps } from '@hecang/server/day-run/day-steps';
import { DayTicker } from '@hecang/server/day-run/day-ticker';
import { ImportMarketFileUseCase } from '@hecang/server/market-import/import-market-file.usecase';
import { SubmitOrderUseCase } from '@hecang/server/order/submit-order.usecase';
import { Database } from '@hecang/server/platform/database/database';
import { Sql } from '@hecang/server/platform/database/sql';
import { Outbox } from '@hecang/server/platform/outbox';
import { createSandbox } from '../../dev/sandbox/sandbox';
import { Fuse } from './fuse';

const fuse = new Fuse();
let bankDelayMs = 0;

function around(target, method, wrapper) {
  const original = target[method];
  target[method] = function (...values) {
    return wrapper(original.bind(this), ...values);
  };
}

/** A step is a statement, a commit or a batch of imported rows. */
function layFuse({ app, bank }) {
  const asStep = (call, ...values) => call(...values).finally(() => fuse.step());
  around(Sql.prototype, 'rows', asStep);
  around(Sql.prototype, 'run', asStep);
  around(Database.prototype, 'transaction', asStep);

  for (const trades of [RunTradeUseCase, SubmitOrderUseCase]) {
    around(app.get(trades), 'execute', (call, ...values) =>
      fuse.during('order', () => call(...values)),
    );
  }
  around(app.get(ImportMarketFileUseCase), 'execute', (call, file, options) =>
    fuse.during('import', () => call(file, { ...options, onProgress: () => fuse.step() })),
  );
  around(app.get(DaySteps), 'morning', (call, day) =>
    Object.fromEntries(
      Object.entries(call(day)).map(([name, step]) => [name, () => fuse.during('morning', step)]),
    ),
  );
  for (const direction of ['debit', 'credit']) {
    around(bank, direction, (call, instruction) =>
      fuse.during('bank', () => sleep(bankDelayMs).then(() => call(instruction))),
    );
  }
}

const { DATABASE_URL: databaseUrl, LOG_LEVEL = 'silent' } = process.env;
const sandbox = await createSandbox({ databaseUrl, now: new Date(0), env: { LOG_LEVEL } });
layFuse(sandbox);

const commands = {
  async start(now) {
    commands.setClock(now);
    await sandbox.app.enableShutdownHooks().listen(0, '127.0.0.1');
    sandbox.app.get(Outbox).start();
    sandbox.app.get(DayTicker).start();
    return sandbox.app.getUrl();
  },
  setClock: (now) => sandbox.clock.set(new Date(now)),
  arm: (work, steps) => fuse.arm(work, steps),
  peakMemoryMb: () => Math.round(process.resourceUsage().maxRSS / 1024),
  slowBank: (ms) => (bankDelayMs = ms),
};

process.on('message', async ([name, ...values]) => process.send([await commands[name](...values)]));
process.on('disconnect', () => process.exit());

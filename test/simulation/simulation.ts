import { Readable } from 'node:stream';
import { Dice, mix } from '../../dev/demo/dice';
import { compare } from './compare';
import { Exchange } from './exchange';
import { fatesFor, FaultyBank } from './faults/faulty-bank';
import { FUNDS, Vendor } from './faults/vendor';
import { at, DAY, HOLIDAYS, HOUR } from './model/time';
import { World } from './model/world';
import { chooseRequest, ORDERS, PERSONAL, SHARED } from './operations/menu';
import { enrol } from './people';
import { SimulatedServer } from './simulated-server';
import { Tally } from './tally';

/** A run starts shortly before one of these, and so ends within the published calendar. */
const FIRST_HOLIDAYS = HOLIDAYS.slice(1, 12);
export const MAX_DAYS = 550;

/** When people act: before and after both runs, and on either side of the cut-off. */
const MOMENTS = [3 * HOUR, 6 * HOUR, 15 * HOUR - 1, 15 * HOUR, 22 * HOUR];
const MOST_REQUESTS_AT = [1, 6, 4, 2, 3];
const PEOPLE_AT_ONCE = 12;
const ANALYZE = 'ANALYZE orders, transfers, lots, unit_entries';

/** Lives through the days on the server and in the model. The seed decides all that happens. */
export class Simulation {
  tally = new Tally();
  people = [];
  private downUntil = 0;

  constructor(
    databaseUrl,
    private options,
  ) {
    const { seed } = options;
    this.dice = new Dice(mix(seed, 0));
    const firstDay = this.dice.pick(FIRST_HOLIDAYS)[0] - this.dice.whole(7, 14);
    this.world = new World(at(firstDay, 0), FUNDS, fatesFor(seed));
    this.vendor = new Vendor(this.world, new Dice(mix(seed, -1)), this.tally);
    this.bank = new FaultyBank(this.world, this.tally);
    this.server = new SimulatedServer(databaseUrl, this.bank);
  }

  async run() {
    const { days, investors } = this.options;
    try {
      await this.open(investors);
      const { today } = this.world;
      for (let lived = 0; lived < days; lived += 1) {
        await this.live(today + lived);
        // The tables grow sooner than autovacuum would notice.
        if (lived === 4 && this.server.app) await this.server.db.run(ANALYZE);
      }
      return this.tally;
    } finally {
      await this.server.stop();
    }
  }

  /** Drops a connection within the first statements of `work`, which the caller then repeats. */
  async interrupt(what, work, statements) {
    const cut = { statement: this.dice.whole(1, statements), delivered: this.dice.chance(0.6) };
    const wasCut = await this.server.interrupt(work, cut);
    if (wasCut) this.tally.fault(`database: connection dropped in ${what}`);
    return wasCut;
  }

  private async open(investors) {
    const { server, world } = this;
    server.setTime(world.now);
    await server.start();
    await this.importMarket();
    await this.runDue();
    while (this.people.length < investors) {
      this.people.push(await enrol(this, this.people.length + 1));
    }
    server.setTime(world.now);
    await this.exchangeOf(this.people[0], ['publishVersion']).make();
  }

  private async live(day) {
    const { server, world, dice } = this;
    this.vendor.invent(day);
    for (const [index, moment] of MOMENTS.entries()) {
      world.now = day * DAY + moment;
      server.setTime(world.now);
      if (world.now < this.downUntil) continue;
      if (!server.app) await this.restart();
      else if (moment === 6 * HOUR) await server.chaseTransfers();
      await this.importMarket();
      await this.runDue();
      await this.placeBatch();
      await this.letPeopleAct(MOST_REQUESTS_AT[index]);
      if (dice.chance(0.006)) await this.goDown();
    }
    if (server.app) await compare(this);
    else this.tally.fault('server: down at the end of a day');
  }

  private async goDown() {
    await compare(this);
    await this.server.stop();
    this.downUntil = this.world.now + this.dice.whole(12, 5 * 24) * HOUR;
  }

  /** The missed runs may come before the missed market data. */
  private async restart() {
    await this.server.start();
    await this.server.chaseTransfers();
    if (this.dice.chance(0.4)) await this.runDue();
  }

  private async importMarket() {
    for (const file of this.vendor.deliver()) {
      const importFile = () => this.server.importFile(file);
      if (this.dice.chance(0.05)) await this.interrupt('import', importFile, 12);
      await importFile();
    }
  }

  private async runDue() {
    const runDue = () => this.server.runDue();
    if (this.dice.chance(0.2)) await this.interrupt('day run', runDue, 130);
    await runDue();
    this.world.runDue();
  }

  /** People seldom send what their form would have stopped. */
  private exchangeOf(person, menu) {
    for (;;) {
      const exchange = new Exchange(this, person, chooseRequest(person, menu));
      if (exchange.expected.outcome === 'accepted' || person.dice.chance(0.15)) return exchange;
    }
  }

  private async placeBatch() {
    const exchanges = this.people
      .filter(({ account }) => !account.isFrozen)
      .flatMap((person) =>
        Array.from({ length: this.options.batch }, () => this.exchangeOf(person, ORDERS)),
      );
    if (exchanges.length > 0) await Exchange.makeAsBatch(this, exchanges);
  }

  private async letPeopleAct(mostRequests) {
    const { dice, people } = this;
    await Readable.from(people).forEach(
      async (person) => {
        for (let left = person.dice.whole(0, mostRequests); left > 0; left -= 1) {
          await this.exchangeOf(person, PERSONAL).make();
        }
      },
      { concurrency: PEOPLE_AT_ONCE },
    );
    await this.exchangeOf(dice.pick(people), SHARED).make();
    const menu = dice.chance(0.1) ? SHARED : PERSONAL;
    if (dice.chance(0.5)) await this.exchangeOf(dice.pick(people), menu).makeWithCut();
  }
}

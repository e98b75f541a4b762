import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { findHoldings, upsertHoldings } from './holding.queries';
import { emptyHolding, keyText, type HeldLot, type HoldingKey } from './holding.rules';
import { deleteLots, findLots, insertLots, updateLots } from './lot.queries';
import { Position } from './position';
import { insertUnitEntries } from './unit-entry.queries';

function changedLots({ lots, storedLots }: Position): HeldLot[] {
  const untouched = new Set(storedLots);
  return lots.filter((lot) => !untouched.has(lot));
}

function emptiedLots({ lots, storedLots }: Position): HeldLot[] {
  const kept = new Set(lots.map((lot) => lot.id));
  return storedLots.filter((lot) => !kept.has(lot.id));
}

/** The holdings that one transaction works on. Their investors must be locked. */
export class Positions {
  private readonly unstored = new Set<Position>();

  private constructor(private readonly byKey: Map<string, Position>) {}

  /** Without their lots, which can be thousands and which a buy does not need. */
  static async load(tx: Transaction, keys: readonly HoldingKey[]): Promise<Positions> {
    const holdings = await findHoldings(tx, keys);
    return new Positions(new Map(holdings.map((held) => [keyText(held), new Position(held)])));
  }

  /** Call it before anything changes. */
  async loadLots(tx: Transaction, keys: readonly HoldingKey[]): Promise<void> {
    for (const lot of await findLots(tx, keys)) {
      const { storedLots, lots } = this.of(lot);
      storedLots.push(lot);
      lots.push(lot);
    }
  }

  all(): Position[] {
    return [...this.byKey.values()];
  }

  find(key: HoldingKey): Position | undefined {
    return this.byKey.get(keyText(key));
  }

  /** The position that an order trades in, which starts empty. */
  of(order: HoldingKey & { tradeDate: BusinessDate }): Position {
    const known = this.find(order);
    if (known) return known;
    const position = new Position(emptyHolding(order, order.tradeDate));
    this.byKey.set(keyText(order), position);
    this.unstored.add(position);
    return position;
  }

  async save(tx: Transaction): Promise<void> {
    const changed = this.all().filter((position) => this.needsSaving(position));
    const holdings = changed.map((position) => position.holding);
    const entries = changed.flatMap((position) => position.entries);
    const lots = groupBy(changed.flatMap(changedLots), (lot) => (lot.id ? 'stored' : 'new'));
    await upsertHoldings(tx, holdings);
    await deleteLots(tx, changed.flatMap(emptiedLots));
    await updateLots(tx, lots.get('stored') ?? []);
    await insertLots(tx, lots.get('new') ?? []);
    await insertUnitEntries(tx, entries);
  }

  /** A holding comes to exist with its first units. */
  private needsSaving(position: Position): boolean {
    const { holding, storedHolding, entries } = position;
    return this.unstored.has(position) ? entries.length > 0 : holding !== storedHolding;
  }
}

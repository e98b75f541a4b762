import type { Transaction } from './database/sql';

type Listener<Payload> = (tx: Transaction, payload: Payload) => Promise<void>;

/**
 * How a lower feature tells higher ones. Listeners run inside the emitter's transaction, so the
 * change and all its consequences commit together, exactly once. Each event is an injectable
 * subclass.
 */
export abstract class DomainEvent<Payload> {
  private readonly listeners: Listener<Payload>[] = [];

  listen(listener: Listener<Payload>): void {
    this.listeners.push(listener);
  }

  async emit(tx: Transaction, payload: Payload): Promise<void> {
    for (const listener of this.listeners) await listener(tx, payload);
  }
}

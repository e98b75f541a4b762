import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { SETTINGS, type DatabaseSettings } from '../settings';
import { Database } from './database';
import type { Sql } from './sql';

const RECONNECT_MS = 1_000;
const ECHO_TIMEOUT_MS = 10_000;

/** `payload` is absent after a reconnection, when any number of messages may have been missed. */
type Handler = (payload?: string) => Promise<void> | void;

interface Listener {
  topic: string;
  handle: Handler;
  busy: Promise<void>;
}

/** Tells every server, this one included, that something changed. It rides on LISTEN/NOTIFY. */
@Injectable()
export class Broadcast implements OnModuleInit, BeforeApplicationShutdown {
  private readonly listeners: Listener[] = [];
  private readonly arrivals = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;

  constructor(
    @Inject(SETTINGS) private readonly settings: DatabaseSettings,
    private readonly db: Database,
  ) {}

  /** Inside a transaction the message leaves on commit. A payload holds under 8,000 bytes. */
  send(sql: Sql, topic: string, payload = ''): Promise<void> {
    return this.sendAll(sql, topic, [payload]);
  }

  async sendAll(sql: Sql, topic: string, payloads: readonly string[]): Promise<void> {
    await sql.run(`SELECT pg_notify('broadcast', json_array_elements_text($1))`, [
      JSON.stringify(payloads.map((payload) => `${topic} ${payload}`)),
    ]);
  }

  /** A handler gets one message at a time, in order. */
  listen(topic: string, handle: Handler): void {
    this.listeners.push({ topic, handle, busy: Promise.resolve() });
  }

  /** Resolves once this server has handled every message committed so far. */
  async caughtUp(): Promise<void> {
    const echo = randomUUID();
    const signal = AbortSignal.timeout(ECHO_TIMEOUT_MS);
    await Promise.all([once(this.arrivals, echo, { signal }), this.send(this.db, echo)]);
    await this.idle();
  }

  async onModuleInit(): Promise<void> {
    await this.connect();
  }

  async beforeApplicationShutdown(): Promise<void> {
    clearTimeout(this.retry);
    await this.client?.removeAllListeners('end').end();
    await this.idle();
  }

  private async connect(): Promise<void> {
    this.client = new pg.Client({ connectionString: this.settings.DATABASE_URL, keepAlive: true })
      .on('notification', ({ payload = '' }) => this.receive(payload))
      .on('error', (error) => Logger.warn(error.message, Broadcast.name))
      .once('end', () => (this.retry = setTimeout(() => this.reconnect(), RECONNECT_MS).unref()));
    await this.client.connect();
    await this.client.query('LISTEN broadcast');
  }

  private reconnect(): void {
    this.connect().then(
      () => this.listeners.forEach((listener) => this.deliver(listener)),
      (error: Error) => Logger.warn(error.message, Broadcast.name),
    );
  }

  private receive(message: string): void {
    const topic = message.slice(0, message.indexOf(' '));
    for (const listener of this.listeners) {
      if (listener.topic === topic) this.deliver(listener, message.slice(topic.length + 1));
    }
    this.arrivals.emit(topic);
  }

  private deliver(listener: Listener, payload?: string): void {
    listener.busy = listener.busy
      .then(() => listener.handle(payload))
      .catch((error: unknown) => Logger.error(error, Broadcast.name));
  }

  private async idle(): Promise<void> {
    await Promise.all(this.listeners.map((listener) => listener.busy));
  }
}

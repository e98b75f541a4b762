import { PassThrough } from 'node:stream';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Broadcast } from '../platform/database/broadcast';
import { LiveEvents, type LiveEvent } from '../platform/live-events';

const HEARTBEAT_MS = 20_000;

export interface Listener {
  /** A user's id, or `staff`. */
  audience: string;
  /** What the database announces when this listener is signed out, however that comes about. */
  signIn: `${'devices' | 'staff_sessions'} ${string}`;
  /** When the listener's sign-in ends by itself, in real time. */
  until: string;
}

/** This server's open SSE connections. */
@Injectable()
export class LiveStreams implements OnModuleDestroy {
  private readonly groups = new Map<string, Set<PassThrough>>();
  private readonly heartbeat = setInterval(() => this.write('everyone', ':\n\n'), HEARTBEAT_MS);
  private stopping = false;

  constructor(events: LiveEvents, broadcast: Broadcast) {
    this.heartbeat.unref();
    events.listen((event) => this.deliver(event));
    // After a gap in the messages anybody may have been signed out, so all connect again.
    broadcast.listen('signed-out', (signIn = 'signed-in') => this.end(signIn));
  }

  /** A guest is no `listener`, and hears only what goes to everyone. */
  open(reply: FastifyReply, listener?: Listener): void {
    const stream = new PassThrough();
    this.join('everyone', stream);
    if (listener) {
      for (const group of ['signed-in', listener.audience, listener.signIn])
        this.join(group, stream);
      const expiry = setTimeout(() => stream.end(), Date.parse(listener.until) - Date.now());
      stream.once('close', () => clearTimeout(expiry));
    }
    stream.write(':\n\n');
    // The port stays open while a day run finishes, and a new stream would keep it open for good.
    if (this.stopping) stream.end();
    reply.type('text/event-stream').headers({ 'x-accel-buffering': 'no', connection: 'close' });
    reply.send(stream);
  }

  onModuleDestroy(): void {
    this.stopping = true;
    clearInterval(this.heartbeat);
    this.end('everyone');
  }

  private join(group: string, stream: PassThrough): void {
    const streams = this.groups.get(group) ?? new Set();
    this.groups.set(group, streams.add(stream));
    stream.once('close', () => {
      streams.delete(stream);
      if (streams.size === 0) this.groups.delete(group);
    });
  }

  private end(group: string): void {
    this.groups.get(group)?.forEach((stream) => stream.end());
  }

  private deliver({ audience, path }: LiveEvent): void {
    for (const each of [audience].flat()) this.write(each, `data: ${path}\n\n`);
  }

  private write(group: string, frame: string): void {
    for (const stream of this.groups.get(group) ?? []) {
      // A client that has stopped reading is dropped. It reads everything again on reconnecting.
      if (stream.writable && !stream.write(frame)) stream.destroy();
    }
  }
}

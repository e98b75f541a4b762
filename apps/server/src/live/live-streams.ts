import { PassThrough } from 'node:stream';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { LiveEvents, type LiveEvent } from '../platform/live-events';

const HEARTBEAT_MS = 20_000;

export interface Listener {
  /** A user's id, or `staff`. A guest has neither, and hears only what goes to everyone. */
  audience?: string;
  /** When the listener's sign-in ends, in real time. */
  until?: string;
}

/** This server's open SSE connections. */
@Injectable()
export class LiveStreams implements OnModuleDestroy {
  private readonly byAudience = new Map<string, Set<PassThrough>>();
  private readonly heartbeat = setInterval(() => this.write('everyone', ':\n\n'), HEARTBEAT_MS);

  constructor(events: LiveEvents) {
    this.heartbeat.unref();
    events.listen((event) => this.deliver(event));
  }

  open(reply: FastifyReply, { audience, until }: Listener): void {
    const stream = new PassThrough();
    this.join('everyone', stream);
    if (audience) this.join(audience, stream);
    if (until) {
      const expiry = setTimeout(() => stream.end(), Date.parse(until) - Date.now());
      stream.once('close', () => clearTimeout(expiry));
    }
    stream.write(':\n\n');
    reply.type('text/event-stream').headers({ 'x-accel-buffering': 'no', connection: 'close' });
    reply.send(stream);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeat);
    this.byAudience.get('everyone')?.forEach((stream) => stream.end());
  }

  private join(audience: string, stream: PassThrough): void {
    const streams = this.byAudience.get(audience) ?? new Set();
    this.byAudience.set(audience, streams.add(stream));
    stream.once('close', () => {
      streams.delete(stream);
      if (streams.size === 0) this.byAudience.delete(audience);
    });
  }

  private deliver({ audience, path }: LiveEvent): void {
    for (const each of [audience].flat()) this.write(each, `data: ${path}\n\n`);
  }

  private write(audience: string, frame: string): void {
    for (const stream of this.byAudience.get(audience) ?? []) {
      // A client that has stopped reading is dropped. It reads everything again on reconnecting.
      if (stream.writable && !stream.write(frame)) stream.destroy();
    }
  }
}

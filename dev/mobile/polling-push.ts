import { request } from '@hecang/api-client/http';
import type { Page } from '@hecang/domain/api/page.schema';
import type { PushGateway, PushNotification } from '@hecang/mobile/src/core/push-gateway.port';

const POLL_MS = 2_000;

type Handler = (notification: PushNotification) => void;

/** Fires, from a timer, what the dev server has pushed to this device's token. */
export class PollingPush implements PushGateway {
  private readonly handlers = new Set<Handler>();
  private token?: string;
  private seen = 0;

  constructor() {
    setInterval(() => this.poll().catch(() => undefined), POLL_MS);
  }

  async register(token: string): Promise<void> {
    if (token === this.token) return;
    this.seen = (await this.read(token)).length;
    this.token = token;
  }

  onNotification(handler: Handler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  fire(notification: PushNotification): void {
    this.handlers.forEach((handler) => handler(notification));
  }

  private async poll(): Promise<void> {
    const { token } = this;
    if (!token) return;
    const pushes = await this.read(token);
    if (token !== this.token) return;
    pushes.slice(this.seen).forEach((push) => this.fire({ ...push, opened: false }));
    this.seen = pushes.length;
  }

  /** Oldest first. */
  private async read(token: string): Promise<PushNotification[]> {
    const page = await request<Page<PushNotification>>({ url: '/dev/pushes', params: { token } });
    return page.items.reverse();
  }
}

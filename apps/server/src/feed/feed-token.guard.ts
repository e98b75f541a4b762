import { timingSafeEqual } from 'node:crypto';
import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/http/refusal';
import { SETTINGS, type Settings } from '../platform/settings';
import { Vault } from '../platform/vault';

/** With no `FEED_TOKEN` set, nobody gets in. */
@Injectable()
export class FeedTokenGuard implements CanActivate {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly vault: Vault,
  ) {}

  canActivate(context: ExecutionContext): boolean {
    const { FEED_TOKEN } = this.settings;
    const { authorization = '' } = context.switchToHttp().getRequest<FastifyRequest>().headers;
    const sent = this.vault.keyedHash(authorization);
    if (FEED_TOKEN && timingSafeEqual(sent, this.vault.keyedHash(`Bearer ${FEED_TOKEN}`))) {
      return true;
    }
    throw new Refusal('UNAUTHENTICATED', '行情推送令牌无效', 401);
  }
}

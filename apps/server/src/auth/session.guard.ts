import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { together } from '../platform/together';
import { findSessions, type Session } from './token.queries';

type SessionRequest = FastifyRequest & { session?: Session };

export const signInAgain = (): Refusal =>
  new Refusal('UNAUTHENTICATED', '登录已失效，请重新登录', 401);

export const sessionOf = (context: ExecutionContext): Session | undefined =>
  context.switchToHttp().getRequest<SessionRequest>().session;

export function requireSession(context: ExecutionContext): Session {
  const session = sessionOf(context);
  if (!session) throw new Refusal('UNAUTHENTICATED', '请先登录', 401);
  return session;
}

/** Lets a guest through. A stale token is refused, so that the app renews it. */
@Injectable()
export class ReadSessionGuard implements CanActivate {
  private readonly findSession = together((tokens: readonly string[]) =>
    findSessions(this.db, tokens),
  );

  constructor(private readonly db: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const { authorization } = request.headers;
    if (authorization === undefined) return true;
    request.session = await this.findSession(authorization.replace(/^Bearer /i, ''));
    if (!request.session) throw signInAgain();
    return true;
  }
}

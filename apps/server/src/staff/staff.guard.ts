import { isAllowed, type StaffRole } from '@hecang/domain/staff/role.rules';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { signInAgain } from '../auth/session.guard';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { sessionTokenOf } from './session-cookie';
import { StaffActor } from './staff-actor';
import { findStaffSession } from './staff-session.queries';

export const NeededRoles = Reflector.createDecorator<StaffRole[]>();

export const staffRequestOf = (context: ExecutionContext): FastifyRequest & { staff: StaffActor } =>
  context.switchToHttp().getRequest();

@Injectable()
export class StaffGuard implements CanActivate {
  constructor(
    private readonly db: Database,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = staffRequestOf(context);
    const session = await findStaffSession(this.db, sessionTokenOf(request));
    // SameSite still sends the cookie from a sibling subdomain, which the browser reports here.
    if (!session || request.headers['sec-fetch-site'] === 'same-site') throw signInAgain();
    const targets = [context.getHandler(), context.getClass()];
    if (!isAllowed(session.roles, this.reflector.getAllAndOverride(NeededRoles, targets))) {
      throw new Refusal('ROLE_REQUIRED', '你的角色没有这项权限', 403);
    }
    request.staff = new StaffActor(this.db, session, request.ip);
    return true;
  }
}

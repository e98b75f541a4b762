import type { StaffRole } from '@hecang/domain/staff/role.rules';
import { applyDecorators, createParamDecorator, UseGuards, UseInterceptors } from '@nestjs/common';
import { AccessRule } from '../platform/http/access';
import { AuditNetInterceptor } from './audit-net.interceptor';
import { NeededRoles, StaffGuard, staffRequestOf } from './staff.guard';

/** For staff with one of these roles, or with any when none is named. The path starts `/staff`. */
export const Staff = (...roles: StaffRole[]): MethodDecorator & ClassDecorator =>
  applyDecorators(
    AccessRule('staff'),
    NeededRoles(roles),
    UseGuards(StaffGuard),
    UseInterceptors(AuditNetInterceptor),
  );

export const CurrentStaff = createParamDecorator(
  (_data: unknown, context) => staffRequestOf(context).staff,
);

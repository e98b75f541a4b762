import { applyDecorators, createParamDecorator, UseGuards, type CanActivate } from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import { AccessRule } from '../platform/http/access';
import { ReadSessionGuard, requireSession, sessionOf } from './session.guard';

const refuseGuests: CanActivate = { canActivate: (context) => Boolean(requireSession(context)) };

export const SignedIn = (): MethodDecorator & ClassDecorator =>
  applyDecorators(
    AccessRule('signed-in'),
    ApiBearerAuth(),
    UseGuards(ReadSessionGuard, refuseGuests),
  );

/** Open to guests, and aware of who is asking. `@UserId()` is undefined for a guest. */
export const GuestOrSignedIn = (): MethodDecorator & ClassDecorator =>
  applyDecorators(AccessRule('guest-or-signed-in'), UseGuards(ReadSessionGuard));

export const UserId = createParamDecorator((_data: unknown, context) => sessionOf(context)?.userId);

export const CurrentSession = createParamDecorator((_data: unknown, context) => sessionOf(context));

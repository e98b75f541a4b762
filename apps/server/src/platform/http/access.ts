import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

/** Names who may call a route. Each rule's decorator sets it, and adds the guard that holds it. */
export const AccessRule = Reflector.createDecorator<string>();

export const Public = (): MethodDecorator & ClassDecorator => AccessRule('public');

/** A route that states no rule is closed, so forgetting one exposes nothing. */
@Injectable()
export class StatedAccessGuard implements CanActivate {
  constructor(private readonly reflector: Reflector) {}

  canActivate(context: ExecutionContext): boolean {
    const targets = [context.getHandler(), context.getClass()];
    return this.reflector.getAllAndOverride(AccessRule, targets) !== undefined;
  }
}

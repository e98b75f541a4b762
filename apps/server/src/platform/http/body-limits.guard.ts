import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const MAX_DEPTH = 16;
const MAX_LIST_LENGTH = 10_000;
const MAX_VALUES = 100_000;

const tooLarge = (reason: string): Refusal => new Refusal('TOO_LARGE', reason, 413);
const isContainer = (value: unknown): value is object => typeof value === 'object' && !!value;

/**
 * Validation recurses, and checks each item of a list before the list's length. So a body that
 * would overflow the stack, or raise a million faults, is refused before it gets there.
 */
@Injectable()
export class BodyLimitsGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    let level = [context.switchToHttp().getRequest<FastifyRequest>().body].filter(isContainer);
    for (let depth = 1, count = 0; level.length > 0; depth++) {
      if (depth > MAX_DEPTH) throw tooLarge(`提交的内容最多嵌套 ${MAX_DEPTH} 层`);
      if (level.some((each) => Array.isArray(each) && each.length > MAX_LIST_LENGTH)) {
        throw tooLarge(`一个列表最多 ${MAX_LIST_LENGTH} 条`);
      }
      const values = level.flatMap((each): unknown[] => Object.values(each));
      count += values.length;
      if (count > MAX_VALUES) throw tooLarge(`提交的内容最多包含 ${MAX_VALUES} 个值`);
      level = values.filter(isContainer);
    }
    return true;
  }
}

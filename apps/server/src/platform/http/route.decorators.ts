import { IDEMPOTENCY_HEADER } from '@hecang/domain/api/headers';
import { idSchema } from '@hecang/domain/api/id.schema';
import { fundCodeSchema } from '@hecang/domain/fund/fund-terms.schema';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  SerializeOptions,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from './refusal';

const MAX_KEY_LENGTH = 128;

/** Documents the reply, and strips from it whatever the schema does not name. */
export const Replies = (schema: z.ZodType): MethodDecorator =>
  applyDecorators(
    HttpCode(200),
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status: 200, standardSchema: schema }),
  );

export const RepliesNothing = (): MethodDecorator =>
  applyDecorators(HttpCode(204), ApiResponse({ status: 204 }));

export const IdParam = (name = 'id'): ParameterDecorator => Param(name, { schema: idSchema });

export const FundCode = (): ParameterDecorator => Param('code', { schema: fundCodeSchema });

export const IdempotencyKey = createParamDecorator((_data: unknown, context): string => {
  const key = context.switchToHttp().getRequest<FastifyRequest>().headers[IDEMPOTENCY_HEADER];
  if (typeof key === 'string' && key !== '' && key.length <= MAX_KEY_LENGTH) return key;
  const reason = `请求须带有不超过 ${MAX_KEY_LENGTH} 个字符的 Idempotency-Key`;
  throw new Refusal('IDEMPOTENCY_KEY_REQUIRED', reason, 400);
});

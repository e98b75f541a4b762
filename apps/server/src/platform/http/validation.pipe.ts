import { StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { Refusal } from './refusal';

const MAX_FIELDS = 20;

interface Issue {
  path?: Parameters<typeof z.core.toDotPath>[0];
  message: string;
}

export function invalidInput(issues: readonly Issue[]): Refusal {
  const fields = issues
    .slice(0, MAX_FIELDS)
    .map(({ path = [], message }) => ({ path: z.core.toDotPath(path), message }));
  return new Refusal('INVALID_INPUT', fields[0]?.message ?? '请求格式不正确', 400, { fields });
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  z.config(z.locales.zhCN());
  return new StandardSchemaValidationPipe({ exceptionFactory: invalidInput });
}

import { STATUS_CODES } from 'node:http';
import type { Problem } from '@hecang/domain/api/problem.schema';
import { BeyondCalendarError } from '@hecang/domain/calendar/trading-calendar';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyError, FastifyReply } from 'fastify';
import { isDatabaseDown, isUnstorableInput } from '../database/database-errors';
import { Refusal } from './refusal';

const FRAMEWORK_REASONS: Record<number, [code: string, reason: string]> = {
  404: ['NOT_FOUND', '请求的内容不存在'],
  413: ['TOO_LARGE', '提交的内容超过大小上限'],
  415: ['UNSUPPORTED_MEDIA_TYPE', '不支持该请求格式'],
};

function frameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return (error as Partial<FastifyError> | null)?.statusCode ?? 500;
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof BeyondCalendarError) return new Refusal('BEYOND_CALENDAR', error.message);
  if (isUnstorableInput(error)) return new Refusal('INVALID_INPUT', '内容含有无效字符或日期', 400);
  const status = frameworkStatus(error);
  if (status === 503 || isDatabaseDown(error)) {
    return new Refusal('UNAVAILABLE', '服务暂时不可用，请稍后重试', 503);
  }
  if (status >= 500) return new Refusal('INTERNAL_ERROR', '系统繁忙，请稍后重试', 500);
  const [code, reason] = FRAMEWORK_REASONS[status] ?? ['BAD_REQUEST', '请求格式不正确'];
  return new Refusal(code, reason, status);
}

export function sendProblem(reply: FastifyReply, error: unknown): void {
  const { status, code, message, extras } = refusalFor(error);
  if (status >= 500) reply.log.error({ err: error }, code);
  if (extras.retryAfterSeconds) reply.header('retry-after', extras.retryAfterSeconds);
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    traceId: reply.request.id,
    ...extras,
  };
  reply.status(status).type('application/problem+json').send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendProblem(host.switchToHttp().getResponse(), error);
  }
}

import type { LoggerService } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { pino, type Level, type Logger } from 'pino';
import type { Settings } from './settings';

/** Errors from gateways and the database can quote a mobile, ID or card number. */
const maskNumbers = (text = ''): string => text.replace(/\d{11,}X?/gi, '[number]');

/** A request is logged by its route: never its query, headers, body or address. */
export function createLog(level: Settings['LOG_LEVEL']): Logger {
  return pino({
    level,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: (error: Error) => ({ type: error.name, stack: maskNumbers(error.stack) }),
      msg: maskNumbers,
    },
  });
}

/** Sends what features write to Nest's `Logger` to the same log. */
export function nestLogger(log: Logger): LoggerService {
  const at =
    (level: Level) =>
    (message: unknown, ...rest: unknown[]): void => {
      const err = message instanceof Error ? message : undefined;
      log[level]({ context: rest.at(-1), ...(err && { err }) }, String(message));
    };
  return { log: at('debug'), warn: at('warn'), error: at('error') };
}

import type { LoggerService } from '@nestjs/common';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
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

/** Fastify would write one line when a request arrives and another when it is answered. */
export class OneLineRequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ err, ...line }, 'request errored');
    else res.log.info(line, 'request completed');
  }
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

import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { BUSINESS_TIME_HEADER } from '@hecang/domain/api/headers';
import { fastifyCookie } from '@fastify/cookie';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyError, FastifyReply } from 'fastify';
import helmet from 'helmet';
import { AppModule } from './app.module';
import { SmsGateway } from './auth/sms-gateway.port';
import { PushSender } from './notification/push-sender.port';
import { BankGateway } from './payment/bank-gateway.port';
import { Clock } from './platform/clock.port';
import { HandedInModule } from './platform/handed-in.module';
import { sendProblem } from './platform/http/problem.filter';
import { createLog, nestLogger, OneLineRequestLog } from './platform/logs';
import { SETTINGS, type Settings } from './platform/settings';

const MAX_BODY_BYTES = 1024 * 1024;
/** For a request to arrive: enough for the largest upload on a slow line. */
const RECEIVE_TIMEOUT_MS = 300_000;

const CSP_CHANGES = {
  // TLS ends at the operator's proxy, and without one an upgraded request would fail.
  upgradeInsecureRequests: null,
  // A picture that was picked for upload is previewed from a blob.
  imgSrc: ["'self'", 'data:', 'blob:'],
};

export interface Gateways {
  sms: SmsGateway;
  bank: BankGateway;
  push: PushSender;
}

export interface ServerParts extends Gateways {
  settings: Settings;
  clock: Clock;
}

export function rootModule(parts: Partial<ServerParts>): DynamicModule {
  const handedIn = [
    { provide: SETTINGS, useValue: parts.settings },
    { provide: Clock, useValue: parts.clock },
    { provide: SmsGateway, useValue: parts.sms },
    { provide: BankGateway, useValue: parts.bank },
    { provide: PushSender, useValue: parts.push },
  ];
  return HandedInModule.with(handedIn, [AppModule]);
}

/** Builds the server on a migrated database. The entry point may add routes before it listens. */
export async function createServer(parts: ServerParts): Promise<NestFastifyApplication> {
  const { settings, clock } = parts;
  const log = createLog(settings.LOG_LEVEL);
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    logController: new OneLineRequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: (error: FastifyError, _request: unknown, reply: FastifyReply) =>
      sendProblem(reply, error),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
  });
  // Fastify's helmet plugin would build this anew for every request.
  const secure = helmet({ contentSecurityPolicy: { directives: CSP_CHANGES } });
  adapter.getInstance().addHook('onRequest', (request, reply, done) => {
    secure(request.raw, reply.raw, () => done());
  });
  adapter.getInstance().addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(BUSINESS_TIME_HEADER, clock.now().toISOString());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });

  const app = await NestFactory.create<NestFastifyApplication>(rootModule(parts), adapter, {
    logger: nestLogger(log),
    abortOnError: false,
  });
  await app.register(fastifyCookie);
  // A file is read only when a route asks for it, after its guards and with its own limit.
  await app.register(multipart);
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [BUSINESS_TIME_HEADER, 'content-disposition'],
      maxAge: 7200,
    });
  }
  return app;
}

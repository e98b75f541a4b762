import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Database } from '../database/database';

/** Prometheus metrics, on a port of their own so that the public one never carries them. */
export async function serveMetrics(
  app: NestFastifyApplication,
  port: number,
  host: string,
): Promise<void> {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer, by route',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  new Gauge({
    name: 'database_pool_waiting',
    help: 'Queries waiting for a connection',
    registers: [register],
    collect() {
      this.set(app.get(Database).connection.waitingCount);
    },
  });

  const metrics = fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  const api = app.getHttpAdapter().getInstance();
  api.addHook('onClose', () => metrics.close());
  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  await metrics.listen({ port, host });
}

import { problemSchema } from '@hecang/domain/api/problem.schema';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { rootModule } from './create-server';

/** Reads the routes without starting anything: preview mode constructs no provider. */
export async function describeApi(): Promise<OpenAPIObject> {
  const app = await NestFactory.create(rootModule({}), new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const base = new DocumentBuilder()
    .setTitle('Hecang API')
    .addBearerAuth()
    .addGlobalResponse({ status: 'default', standardSchema: problemSchema })
    .build();
  return SwaggerModule.createDocument(app, base, {
    operationIdFactory: (_controller, method) => method,
  });
}

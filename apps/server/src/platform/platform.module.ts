import { Global, Module, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { TerminusModule } from '@nestjs/terminus';
import { DatabaseModule } from './database/database.module';
import { StatedAccessGuard } from './http/access';
import { BodyLimitsGuard } from './http/body-limits.guard';
import { HealthController } from './http/health.controller';
import { ProblemFilter } from './http/problem.filter';
import { createValidationPipe } from './http/validation.pipe';
import { RateLimiter } from './rate-limiter';
import { Vault } from './vault';

@Global()
@Module({
  imports: [DatabaseModule, TerminusModule],
  controllers: [HealthController],
  providers: [
    Vault,
    RateLimiter,
    { provide: APP_GUARD, useClass: StatedAccessGuard },
    { provide: APP_GUARD, useClass: BodyLimitsGuard },
    { provide: APP_PIPE, useFactory: createValidationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
  exports: [Vault, RateLimiter],
})
export class PlatformModule {}

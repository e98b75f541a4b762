import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { HealthCheckService, type HealthCheckResult } from '@nestjs/terminus';
import { Database } from '../database/database';
import { Public } from './access';

@ApiExcludeController()
@Public()
@Controller('health')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly db: Database,
  ) {}

  @Get()
  checkReadiness(): Promise<HealthCheckResult> {
    return this.health.check([
      async () => {
        await this.db.run('SELECT 1');
        return { database: { status: 'up' } };
      },
    ]);
  }

  @Get('live')
  checkLiveness(): Promise<HealthCheckResult> {
    return this.health.check([]);
  }
}

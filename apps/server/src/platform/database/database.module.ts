import { Global, Module } from '@nestjs/common';
import { InvestorBatches } from '../investor-batches';
import { LiveEvents } from '../live-events';
import { Outbox } from '../outbox';
import { Broadcast } from './broadcast';
import { Database } from './database';

const services = [Database, Broadcast, InvestorBatches, LiveEvents, Outbox];

/** All that needs only `DATABASE_URL`, which is what commands have. */
@Global()
@Module({ providers: services, exports: services })
export class DatabaseModule {}

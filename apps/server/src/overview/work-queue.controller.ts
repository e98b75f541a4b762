import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { workQueueSchema, type WorkQueue } from '@hecang/domain/staff/overview.schema';
import { isAllowed } from '@hecang/domain/staff/role.rules';
import { Controller, Get, Res } from '@nestjs/common';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { LiveStreams } from '../live/live-streams';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { countQueue } from './overview.queries';
import { QUEUES } from './queues';

@Controller('staff')
@Staff()
export class WorkQueueController {
  constructor(
    private readonly db: Database,
    private readonly streams: LiveStreams,
  ) {}

  @Get('queues')
  @Replies(pageSchema(workQueueSchema))
  async listWorkQueues(@CurrentStaff() { session }: StaffActor): Promise<Page<WorkQueue>> {
    const own = QUEUES.filter(({ role }) => isAllowed(session.roles, [role]));
    return wholePage(await Promise.all(own.map((queue) => countQueue(this.db, queue))));
  }

  @Get('events')
  @ApiExcludeEndpoint()
  followStaffEvents(@Res() reply: FastifyReply, @CurrentStaff() { session }: StaffActor): void {
    this.streams.open(reply, {
      audience: 'staff',
      signIn: `staff_sessions ${session.id}`,
      until: session.expiresAt,
    });
  }
}

import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { deviceSchema, type Device } from '@hecang/domain/auth/device.schema';
import { Controller, Delete, Get, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { LiveEvents } from '../platform/live-events';
import { deleteDevice, listDevices } from './device.queries';
import { CurrentSession, SignedIn, UserId } from './session.decorators';
import type { Session } from './token.queries';

/** Open to a frozen account too: signing a thief out must never wait. */
@SignedIn()
@Controller('me/devices')
export class DeviceController {
  constructor(
    private readonly db: Database,
    private readonly live: LiveEvents,
  ) {}

  @Get()
  @Replies(pageSchema(deviceSchema))
  listDevices(
    @CurrentSession() session: Session,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Device>> {
    return listDevices(this.db, session, cursor);
  }

  @Delete(':id')
  @RepliesNothing()
  async signOutDevice(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    if ((await deleteDevice(this.db, userId, id)) === 0) {
      throw new Refusal('NOT_FOUND', '该设备已不在登录状态', 404);
    }
    await this.live.toInvestors(this.db, [userId], '/me/devices');
  }
}

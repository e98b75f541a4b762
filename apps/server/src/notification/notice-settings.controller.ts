import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  noticeSettingSchema,
  pushRegistrationSchema,
  type NoticeSetting,
  type PushRegistration,
} from '@hecang/domain/notification/notice-settings.schema';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentSession, SignedIn, UserId } from '../auth/session.decorators';
import type { Session } from '../auth/token.queries';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { listChosenSettings, savePushToken, saveSetting } from './delivery.queries';
import { withDefaults } from './notice-settings.rules';

@SignedIn()
@Controller('notice-settings')
export class NoticeSettingsController {
  constructor(private readonly db: Database) {}

  @Get()
  @Replies(pageSchema(noticeSettingSchema))
  async listNoticeSettings(@UserId() userId: string): Promise<Page<NoticeSetting>> {
    return wholePage(withDefaults(await listChosenSettings(this.db, userId)));
  }

  @Put()
  @RepliesNothing()
  saveNoticeSetting(
    @UserId() userId: string,
    @Body({ schema: noticeSettingSchema }) setting: NoticeSetting,
  ): Promise<void> {
    return saveSetting(this.db, userId, setting);
  }

  @Put('push-token')
  @RepliesNothing()
  registerPushToken(
    @CurrentSession() { deviceId }: Session,
    @Body({ schema: pushRegistrationSchema }) { token }: PushRegistration,
  ): Promise<void> {
    return this.db.transaction((tx) => savePushToken(tx, deviceId, token));
  }
}

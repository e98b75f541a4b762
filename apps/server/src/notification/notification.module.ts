import { Module } from '@nestjs/common';
import { InboxController } from './inbox.controller';
import { NoticeDelivery } from './notice-delivery';
import { NoticeSettingsController } from './notice-settings.controller';
import { NotifyUseCase } from './notify.usecase';

const providers = [NotifyUseCase, NoticeDelivery];

@Module({ controllers: [InboxController, NoticeSettingsController], providers, exports: providers })
export class NotificationModule {}

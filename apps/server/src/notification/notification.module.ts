import { Module } from '@nestjs/common';
import { NotifyUseCase } from './notify.usecase';

@Module({ providers: [NotifyUseCase], exports: [NotifyUseCase] })
export class NotificationModule {}

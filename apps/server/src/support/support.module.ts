import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { NotificationModule } from '../notification/notification.module';
import { AccountClosingListener } from './account-closing.listener';
import { AnswerChatUseCase } from './answer-chat.usecase';
import { AskSupportUseCase } from './ask-support.usecase';
import { ChatAssignments } from './chat-assignments';
import { ChatWriter } from './chat-writer';
import { DeskController } from './desk.controller';
import { FaqController } from './faq.controller';
import { NotifyMissedRepliesUseCase } from './notify-missed-replies.usecase';
import { SupportController } from './support.controller';

@Module({
  imports: [NotificationModule, AccountModule],
  controllers: [FaqController, SupportController, DeskController],
  providers: [
    ChatWriter,
    ChatAssignments,
    AskSupportUseCase,
    AnswerChatUseCase,
    NotifyMissedRepliesUseCase,
    AccountClosingListener,
  ],
  exports: [NotifyMissedRepliesUseCase],
})
export class SupportModule {}

import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { BankCardController } from './bank-card.controller';
import { CardRemovingEvent } from './card-removing.event';
import { ChaseTransfersUseCase } from './chase-transfers.usecase';
import { SendTransfersUseCase } from './send-transfers.usecase';
import { TransfersResolvedEvent } from './transfers-resolved.event';
import { VerifyCardUseCase } from './verify-card.usecase';

const providers = [
  VerifyCardUseCase,
  SendTransfersUseCase,
  ChaseTransfersUseCase,
  TransfersResolvedEvent,
  CardRemovingEvent,
];

@Module({
  imports: [CalendarModule],
  controllers: [BankCardController],
  providers,
  exports: providers,
})
export class PaymentModule {}

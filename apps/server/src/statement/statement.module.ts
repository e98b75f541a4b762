import { Module } from '@nestjs/common';
import { AccountModule } from '../account/account.module';
import { AuthModule } from '../auth/auth.module';
import { CalendarModule } from '../calendar/calendar.module';
import { MailStatementUseCase } from './mail-statement.usecase';
import { Mailer } from './mailer';
import { StatementAddressController } from './statement-address.controller';
import { StatementAddresses } from './statement-addresses';
import { StatementController } from './statement.controller';
import { Statements } from './statements';

@Module({
  imports: [CalendarModule, AuthModule, AccountModule],
  controllers: [StatementController, StatementAddressController],
  providers: [Mailer, Statements, StatementAddresses, MailStatementUseCase],
})
export class StatementModule {}

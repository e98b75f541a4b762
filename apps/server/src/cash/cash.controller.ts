import { cashAccountSchema, type CashAccount } from '@hecang/domain/cash/cash.schema';
import { Controller, Get } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Replies } from '../platform/http/route.decorators';
import { ReadCashAccountUseCase } from './read-cash-account.usecase';

@Controller('cash')
export class CashController {
  constructor(private readonly readCashAccount: ReadCashAccountUseCase) {}

  @Get()
  @SignedIn()
  @Replies(cashAccountSchema)
  getCash(@UserId() userId: string): Promise<CashAccount> {
    return this.readCashAccount.execute(userId);
  }
}

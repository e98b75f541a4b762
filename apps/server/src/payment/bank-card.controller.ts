import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { bankCardSchema, type BankCard } from '@hecang/domain/payment/bank-card.schema';
import { Controller, Get } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import { listCards } from './bank-card.queries';

@SignedIn()
@Controller('cards')
export class BankCardController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  @Get()
  @Replies(pageSchema(bankCardSchema))
  async listCards(@UserId() userId: string): Promise<Page<BankCard>> {
    return wholePage(await listCards(this.db, [userId], this.calendar.today()));
  }
}

import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { orderSchema, type Order } from '@hecang/domain/order/order.schema';
import {
  investorDetailSchema,
  investorSearchSchema,
  investorSummarySchema,
  ledgerLineSchema,
  type InvestorDetail,
  type InvestorSearch,
  type InvestorSummary,
  type LedgerLine,
} from '@hecang/domain/staff/investor.schema';
import { INVESTOR_READERS } from '@hecang/domain/staff/role.rules';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { findBalances } from '../ledger/ledger.queries';
import { findOrder, listOrders } from '../order/order-history.queries';
import { listCards } from '../payment/bank-card.queries';
import { Clock } from '../platform/clock.port';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { listLedgerLines } from './investor-ledger.queries';
import { findInvestor } from './investor-search.queries';
import { SearchInvestorsUseCase } from './search-investors.usecase';

@Controller('staff/investors')
@Staff(...INVESTOR_READERS)
export class InvestorRecordController {
  constructor(
    private readonly clock: Clock,
    private readonly search: SearchInvestorsUseCase,
  ) {}

  /** A POST, which keeps mobile and ID numbers out of URLs and proxy logs. */
  @Post('search')
  @Replies(pageSchema(investorSummarySchema))
  searchInvestors(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: investorSearchSchema }) search: InvestorSearch,
  ): Promise<Page<InvestorSummary>> {
    return this.search.execute(staff, search);
  }

  @Get(':id')
  @Replies(investorDetailSchema)
  getInvestor(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<InvestorDetail> {
    const now = this.clock.now();
    return staff.audited({ action: '查看投资者资料', investorId: id }, async (tx) => {
      const investor = orNotFound(await findInvestor(tx, id), '投资者');
      const until = investor.withdrawalsHeldUntil;
      return {
        ...investor,
        withdrawalsHeldUntil: until && now < new Date(until) ? until : null,
        cards: await listCards(tx, [id], dateOf(now)),
        balances: await findBalances(tx, id),
      };
    });
  }

  @Get(':id/orders')
  @Replies(pageSchema(orderSchema))
  listInvestorOrders(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Order>> {
    const note = { action: '查看交易记录', investorId: id };
    return staff.audited(note, (tx) => listOrders(tx, id, query).then(pageById));
  }

  @Get(':id/orders/:orderId')
  @Replies(orderSchema)
  getInvestorOrder(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @IdParam('orderId') orderId: string,
  ): Promise<Order> {
    const note = { action: '查看订单', investorId: id, subject: `订单 ${orderId}` };
    return staff.audited(note, async (tx) => orNotFound(await findOrder(tx, id, orderId), '订单'));
  }

  @Get(':id/ledger')
  @Replies(pageSchema(ledgerLineSchema))
  listInvestorLedger(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<LedgerLine>> {
    const note = { action: '查看资金流水', investorId: id };
    return staff.audited(note, (tx) => listLedgerLines(tx, id, cursor));
  }
}

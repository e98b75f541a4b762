import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { rebindingSchema, type Rebinding } from '@hecang/domain/staff/investor.schema';
import { Body, Controller, Post } from '@nestjs/common';
import { IdParam, RepliesNothing } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { FreezeAccountUseCase } from './freeze-account.usecase';
import { RebindMobileUseCase } from './rebind-mobile.usecase';

/** An agent can lock an account at any hour. Only compliance can let anybody back in. */
@Controller('staff/investors/:id')
export class InvestorCareController {
  constructor(
    private readonly freeze: FreezeAccountUseCase,
    private readonly rebind: RebindMobileUseCase,
  ) {}

  @Post('freeze')
  @Staff('agent', 'compliance')
  @RepliesNothing()
  freezeInvestor(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    return this.freeze.execute(staff, id, { frozen: true, reason });
  }

  @Post('unfreeze')
  @Staff('compliance')
  @RepliesNothing()
  unfreezeInvestor(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    return this.freeze.execute(staff, id, { frozen: false, reason });
  }

  @Post('rebind')
  @Staff('compliance')
  @RepliesNothing()
  rebindInvestor(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: rebindingSchema }) rebinding: Rebinding,
  ): Promise<void> {
    return this.rebind.execute(staff, id, rebinding);
  }
}

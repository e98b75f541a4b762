import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  applicantSchema,
  PROOF_TYPES,
  reviewedApplicationSchema,
  reviewQuerySchema,
  type Applicant,
  type ReviewedApplication,
  type ReviewQuery,
} from '@hecang/domain/private-fund/application.schema';
import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { Body, Controller, Get, Post, Query, StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { Vault } from '../platform/vault';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { findApplicant, findProof, listApplicationsByStatus } from './application.queries';
import { proofFilename } from './proof.rules';
import { ReviewApplicationUseCase } from './review-application.usecase';

@Controller('staff/hnw')
@Staff('compliance')
export class QualificationReviewController {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly review: ReviewApplicationUseCase,
  ) {}

  @Get('applications')
  @Replies(pageSchema(reviewedApplicationSchema))
  async listQualificationReviews(
    @Query({ schema: reviewQuerySchema }) query: ReviewQuery,
  ): Promise<Page<ReviewedApplication>> {
    return pageById(await listApplicationsByStatus(this.db, query));
  }

  @Get('applicants/:id')
  @Replies(applicantSchema)
  getApplicant(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<Applicant> {
    return staff.audited({ action: '查看私募申请人身份', investorId: id }, async (tx) =>
      orNotFound(await findApplicant(tx, id), '申请人'),
    );
  }

  @Get('applications/:id/proof')
  @ApiProduces(...PROOF_TYPES)
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  async downloadProof(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    const { userId, proofType: type, sealed } = orNotFound(await findProof(this.db, id), '申请');
    const note = { action: '查看证明材料', subject: `认证申请 ${id}`, investorId: userId };
    await staff.record(this.db, note);
    const disposition = `attachment; filename="${proofFilename(id, type)}"`;
    return new StreamableFile(this.vault.unseal(sealed), { type, disposition });
  }

  @Post('applications/:id/approve')
  @RepliesNothing()
  approveQualification(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<void> {
    return this.review.execute(staff, id, { status: 'approved' });
  }

  @Post('applications/:id/reject')
  @RepliesNothing()
  rejectQualification(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    return this.review.execute(staff, id, { status: 'rejected', reason });
  }
}

import {
  acceptedAgreementSchema,
  agreementQuerySchema,
  agreementSchema,
  agreementSlugSchema,
  agreementTextSchema,
  type AcceptedAgreement,
  type Agreement,
  type AgreementQuery,
  type AgreementText,
} from '@hecang/domain/account/agreement.schema';
import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { orNotFound } from '../platform/http/refusal';
import { Replies } from '../platform/http/route.decorators';
import { findAgreementText, listAcceptances, listAgreementsInForce } from './agreement.queries';

@Controller()
export class AgreementController {
  constructor(private readonly db: Database) {}

  @Get('agreements')
  @Public()
  @Replies(pageSchema(agreementSchema))
  async listAgreements(): Promise<Page<Agreement>> {
    return wholePage(await listAgreementsInForce(this.db));
  }

  @Get('agreements/:slug')
  @Public()
  @Replies(agreementTextSchema)
  async getAgreement(
    @Param('slug', { schema: agreementSlugSchema }) slug: string,
    @Query({ schema: agreementQuerySchema }) { version }: AgreementQuery,
  ): Promise<AgreementText> {
    return orNotFound(await findAgreementText(this.db, slug, version), '协议');
  }

  @Get('me/agreements')
  @SignedIn()
  @Replies(pageSchema(acceptedAgreementSchema))
  async listAcceptedAgreements(@UserId() userId: string): Promise<Page<AcceptedAgreement>> {
    return wholePage(await listAcceptances(this.db, userId));
  }
}

import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { boardIdOf } from '@hecang/domain/community/board.rules';
import { boardSearchSchema, type BoardSearch } from '@hecang/domain/community/board.schema';
import {
  companyProfileSchema,
  listedCompanySchema,
  newCompanySchema,
  stockCodeSchema,
  verificationSchema,
  type CompanyProfile,
  type ListedCompany,
  type NewCompany,
  type Verification,
} from '@hecang/domain/community/listed-company.schema';
import { reasonSchema, type Reason } from '@hecang/domain/staff/audit.schema';
import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { openBoard } from './board.queries';
import { CompanyAccounts } from './company-accounts';
import { insertCompany, listCompanies, updateCompany } from './listed-company.queries';

const StockCode = (): ParameterDecorator => Param('code', { schema: stockCodeSchema });

const named = (code: string): string => `上市公司 ${code}`;

@Staff('moderator', 'operations')
@Controller('staff/listed-companies')
export class ListedCompanyController {
  constructor(
    private readonly db: Database,
    private readonly accounts: CompanyAccounts,
  ) {}

  @Get()
  @Replies(pageSchema(listedCompanySchema))
  listListedCompanies(
    @Query({ schema: boardSearchSchema }) query: BoardSearch,
  ): Promise<Page<ListedCompany>> {
    return listCompanies(this.db, query);
  }

  @Post()
  @RepliesNothing()
  addListedCompany(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: newCompanySchema }) company: NewCompany,
  ): Promise<void> {
    const note = { action: '新增上市公司', subject: named(company.code), detail: company.name };
    return staff.audited(note, async (tx) => {
      if (!(await insertCompany(tx, company))) {
        throw new Refusal('COMPANY_EXISTS', '该股票代码已有讨论区', 409);
      }
      await openBoard(tx, boardIdOf('company', company.code));
    });
  }

  @Put(':code')
  @RepliesNothing()
  async changeListedCompany(
    @CurrentStaff() staff: StaffActor,
    @StockCode() code: string,
    @Body({ schema: companyProfileSchema }) profile: CompanyProfile,
  ): Promise<void> {
    const note = { action: '修改上市公司', subject: named(code), detail: profile.name };
    await staff.audited(note, async (tx) =>
      orNotFound(await updateCompany(tx, { ...profile, code }), '上市公司'),
    );
  }

  @Post(':code/accounts')
  @RepliesNothing()
  async verifyCompanyAccount(
    @CurrentStaff() staff: StaffActor,
    @StockCode() code: string,
    @Body({ schema: verificationSchema }) { mobile, reason }: Verification,
  ): Promise<void> {
    const note = { action: '认证公司账号', subject: named(code), detail: reason };
    await staff.audited<string>(
      (investorId) => ({ ...note, investorId }),
      (tx) => this.accounts.verify(tx, code, mobile),
    );
  }

  @Post('accounts/:id/revoke')
  @RepliesNothing()
  async revokeCompanyAccount(
    @CurrentStaff() staff: StaffActor,
    @IdParam() investorId: string,
    @Body({ schema: reasonSchema }) { reason }: Reason,
  ): Promise<void> {
    await staff.audited<string>(
      (code) => ({ action: '取消公司认证', subject: named(code), detail: reason, investorId }),
      (tx) => this.accounts.revoke(tx, investorId),
    );
  }
}

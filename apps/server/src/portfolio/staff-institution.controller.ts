import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { institutionSchema, type Institution } from '@hecang/domain/portfolio/portfolio.schema';
import {
  saveInstitutionSchema,
  type SaveInstitutionRequest,
} from '@hecang/domain/portfolio/publishing.schema';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { insertInstitution, listInstitutions, updateInstitution } from './institution.queries';
import { refuseTakenName } from './refuse-taken-name';

@Controller('staff/institutions')
@Staff('operations')
export class StaffInstitutionController {
  constructor(private readonly db: Database) {}

  @Get()
  @Replies(pageSchema(institutionSchema))
  async listAllInstitutions(): Promise<Page<Institution>> {
    return wholePage(await listInstitutions(this.db, 'all'));
  }

  @Post()
  @Replies(institutionSchema)
  addInstitution(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: saveInstitutionSchema }) body: SaveInstitutionRequest,
  ): Promise<Institution> {
    return staff.audited({ action: '新增机构', subject: `机构 ${body.name}` }, (tx) =>
      insertInstitution(tx, body).catch(refuseTakenName),
    );
  }

  @Put(':id')
  @Replies(institutionSchema)
  changeInstitution(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: saveInstitutionSchema }) body: SaveInstitutionRequest,
  ): Promise<Institution> {
    return staff.audited({ action: '修改机构', subject: `机构 ${body.name}` }, async (tx) =>
      orNotFound(await updateInstitution(tx, { id, ...body }).catch(refuseTakenName), '机构'),
    );
  }
}

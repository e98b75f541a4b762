import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { ROLE_NAMES } from '@hecang/domain/staff/role.rules';
import {
  invitationSchema,
  newStaffSchema,
  staffChangeSchema,
  staffMemberSchema,
  type Invitation,
  type NewStaff,
  type StaffChange,
  type StaffMember,
} from '@hecang/domain/staff/staff.schema';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import type { AuditNote } from './audit.queries';
import { Invitations, type InvitedMember } from './invitations';
import type { StaffActor } from './staff-actor';
import { closeStaffSessions } from './staff-session.queries';
import { CurrentStaff, Staff } from './staff.decorators';
import { listStaff, updateStaff } from './staff.queries';

const noteOf =
  (action: string) =>
  ({ name, username, roles, enabled }: StaffMember): AuditNote => ({
    action,
    subject: `${name}（${username}）`,
    detail: enabled ? roles.map((role) => ROLE_NAMES[role]).join('、') : '已停用',
  });

@Controller('staff/members')
export class StaffMemberController {
  constructor(
    private readonly db: Database,
    private readonly invitations: Invitations,
  ) {}

  @Get()
  @Staff('compliance')
  @Replies(pageSchema(staffMemberSchema))
  async listStaff(): Promise<Page<StaffMember>> {
    return wholePage(await listStaff(this.db));
  }

  @Post()
  @Staff('administrator')
  @Replies(invitationSchema)
  inviteStaff(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: newStaffSchema }) body: NewStaff,
  ): Promise<Invitation> {
    return staff.audited<InvitedMember>(noteOf('新增员工'), (tx) =>
      this.invitations.invite(tx, body),
    );
  }

  @Put(':id')
  @Staff('administrator')
  @Replies(staffMemberSchema)
  changeStaff(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: staffChangeSchema }) body: StaffChange,
  ): Promise<StaffMember> {
    if (id === staff.id && !(body.enabled && body.roles.includes('administrator'))) {
      throw new Refusal('OWN_ACCESS', '不能停用自己，也不能取消自己的管理员角色');
    }
    return staff.audited(noteOf('修改员工'), async (tx) => {
      if (!body.enabled) await closeStaffSessions(tx, id);
      return orNotFound(await updateStaff(tx, id, body), '员工');
    });
  }

  @Post(':id/reset')
  @Staff('administrator')
  @Replies(invitationSchema)
  resetStaff(@CurrentStaff() staff: StaffActor, @IdParam() id: string): Promise<Invitation> {
    if (id === staff.id) throw new Refusal('OWN_ACCESS', '请由另一位管理员为你重置');
    return staff.audited<InvitedMember>(noteOf('重置员工凭据'), (tx) =>
      this.invitations.inviteAgain(tx, id),
    );
  }
}

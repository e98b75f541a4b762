import {
  activationSchema,
  enrolmentSchema,
  invitationSchema,
  passwordChangeSchema,
  staffMemberSchema,
  staffSignInSchema,
  type Activation,
  type Enrolment,
  type Invitation,
  type PasswordChange,
  type StaffMember,
  type StaffSignIn,
} from '@hecang/domain/staff/staff.schema';
import { Body, Controller, Delete, Get, Post, Put, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Database } from '../platform/database/database';
import { Public } from '../platform/http/access';
import { Replies, RepliesNothing } from '../platform/http/route.decorators';
import { ActivateStaffUseCase } from './activate-staff.usecase';
import { Authenticator } from './authenticator';
import { ChangeStaffPasswordUseCase } from './change-staff-password.usecase';
import { Invitations } from './invitations';
import { sessionTokenOf, setSessionCookie } from './session-cookie';
import { SignInStaffUseCase } from './sign-in-staff.usecase';
import type { StaffActor } from './staff-actor';
import { closeStaffSession } from './staff-session.queries';
import { CurrentStaff, Staff } from './staff.decorators';

@Controller('staff')
export class StaffSessionController {
  constructor(
    private readonly db: Database,
    private readonly invitations: Invitations,
    private readonly authenticator: Authenticator,
    private readonly signIn: SignInStaffUseCase,
    private readonly activate: ActivateStaffUseCase,
    private readonly changePassword: ChangeStaffPasswordUseCase,
  ) {}

  @Post('session')
  @Public()
  @RepliesNothing()
  async signInStaff(
    @Body({ schema: staffSignInSchema }) body: StaffSignIn,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    setSessionCookie(reply, await this.signIn.execute(body, reply.request.ip));
  }

  @Get('session')
  @Staff()
  @Replies(staffMemberSchema)
  getSignedInStaff(@CurrentStaff() staff: StaffActor): StaffMember {
    return staff.session;
  }

  @Delete('session')
  @Staff()
  @RepliesNothing()
  async signOutStaff(
    @CurrentStaff() staff: StaffActor,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    const token = sessionTokenOf(reply.request);
    await staff.audited({ action: '退出登录' }, (tx) => closeStaffSession(tx, token));
    setSessionCookie(reply, '');
  }

  @Post('enrolment')
  @Public()
  @Replies(enrolmentSchema)
  async enrolStaff(@Body({ schema: invitationSchema }) body: Invitation): Promise<Enrolment> {
    const member = await this.invitations.holderOf(this.db, body.activationCode);
    return this.authenticator.enrolmentOf(member);
  }

  @Post('activation')
  @Public()
  @RepliesNothing()
  async activateStaff(
    @Body({ schema: activationSchema }) body: Activation,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    setSessionCookie(reply, await this.activate.execute(body, reply.request.ip));
  }

  @Put('password')
  @Staff()
  @RepliesNothing()
  changeStaffPassword(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: passwordChangeSchema }) body: PasswordChange,
    @Req() request: FastifyRequest,
  ): Promise<void> {
    return this.changePassword.execute(staff, body, sessionTokenOf(request));
  }
}

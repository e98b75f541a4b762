import { Module } from '@nestjs/common';
import { ActivateStaffUseCase } from './activate-staff.usecase';
import { AuditController } from './audit.controller';
import { Authenticator } from './authenticator';
import { ChangeStaffPasswordUseCase } from './change-staff-password.usecase';
import { Invitations } from './invitations';
import { SignInStaffUseCase } from './sign-in-staff.usecase';
import { StaffMemberController } from './staff-member.controller';
import { StaffSessionController } from './staff-session.controller';

@Module({
  controllers: [StaffSessionController, StaffMemberController, AuditController],
  providers: [
    Authenticator,
    Invitations,
    SignInStaffUseCase,
    ActivateStaffUseCase,
    ChangeStaffPasswordUseCase,
  ],
})
export class StaffModule {}

import {
  applyDecorators,
  Injectable,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { SignedIn } from '../auth/session.decorators';
import { requireSession } from '../auth/session.guard';
import { Database } from '../platform/database/database';
import { AccessRule } from '../platform/http/access';
import { together } from '../platform/together';
import { findAccounts } from './account.queries';
import { requireOpen } from './account.rules';

@Injectable()
class ActiveInvestorGuard implements CanActivate {
  private readonly findAccount = together(async (userIds: readonly string[]) => {
    const accounts = await findAccounts(this.db, userIds);
    return userIds.map((userId) => accounts.get(userId));
  });

  constructor(private readonly db: Database) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    return Boolean(requireOpen(await this.findAccount(requireSession(context).userId)));
  }
}

/** For routes that act: the caller has an account, and it is not frozen. */
export const ActiveInvestor = (): MethodDecorator & ClassDecorator =>
  applyDecorators(SignedIn(), UseGuards(ActiveInvestorGuard), AccessRule('active-investor'));

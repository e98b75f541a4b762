import { boardIdOf } from '@hecang/domain/community/board.rules';
import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { lockMobileOwner } from '../auth/mobile.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import type { Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { deleteCompanyAccount, findCompany, insertCompanyAccount } from './listed-company.queries';

/** Who speaks for a listed company. Nothing else gives a post its badge. */
@Injectable()
export class CompanyAccounts {
  constructor(
    private readonly notify: NotifyUseCase,
    accountClosing: AccountClosingEvent,
  ) {
    accountClosing.listen(async (tx, { userId }) => {
      await deleteCompanyAccount(tx, userId);
    });
  }

  /** Answers with the user's id. */
  async verify(tx: Transaction, code: string, mobile: string): Promise<string> {
    const { name } = orNotFound(await findCompany(tx, code), '上市公司');
    const userId = await lockMobileOwner(tx, mobile);
    if (!userId) throw new Refusal('NOT_REGISTERED', '该手机号还没有注册，请对方先登录一次');
    if (!(await insertCompanyAccount(tx, code, userId))) {
      throw new Refusal('ALREADY_VERIFIED', '该账号已经是一家公司的认证账号', 409);
    }
    const body = `您已成为${name}的认证账号，发言会带有认证标识`;
    await this.tell(tx, code, { userId, title: '公司认证已通过', body });
    return userId;
  }

  /** Answers with the company's code. */
  async revoke(tx: Transaction, userId: string): Promise<string> {
    const { code } = orNotFound(await deleteCompanyAccount(tx, userId), '认证账号');
    const body = '您的发言不再带有认证标识';
    await this.tell(tx, code, { userId, title: '公司认证已取消', body });
    return code;
  }

  private tell(
    tx: Transaction,
    code: string,
    notice: { userId: string; title: string; body: string },
  ): Promise<void> {
    const link = `/boards/${boardIdOf('company', code)}`;
    return this.notify.execute(tx, [{ ...notice, topic: 'community', link }]);
  }
}

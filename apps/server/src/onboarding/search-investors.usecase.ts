import { idNumberSchema, realNameSchema } from '@hecang/domain/account/identity.schema';
import { idSchema } from '@hecang/domain/api/id.schema';
import type { Page } from '@hecang/domain/api/page.schema';
import { mobileSchema } from '@hecang/domain/auth/auth.schema';
import type { InvestorSearch, InvestorSummary } from '@hecang/domain/staff/investor.schema';
import { Injectable } from '@nestjs/common';
import { Vault } from '../platform/vault';
import type { StaffActor } from '../staff/staff-actor';
import {
  listMatchingInvestors,
  listNewestInvestors,
  type InvestorKeys,
} from './investor-search.queries';

/** The audit log keeps who was shown, since the text searched for is personal data itself. */
@Injectable()
export class SearchInvestorsUseCase {
  constructor(private readonly vault: Vault) {}

  execute(staff: StaffActor, { text, cursor }: InvestorSearch): Promise<Page<InvestorSummary>> {
    return staff.audited<Page<InvestorSummary>>(
      ({ items }) => ({
        action: text ? '搜索投资者' : '浏览投资者',
        detail: items.map(({ id }) => id).join('、') || '没有结果',
      }),
      (tx) =>
        text
          ? listMatchingInvestors(tx, this.keysOf(text), cursor)
          : listNewestInvestors(tx, cursor),
    );
  }

  private keysOf(text: string): InvestorKeys {
    const idNumber = idNumberSchema.safeParse(text).data;
    return {
      id: idSchema.safeParse(text).data,
      mobile: mobileSchema.safeParse(text).data,
      realName: realNameSchema.safeParse(text).data,
      idNumberHash: idNumber ? this.vault.keyedHash(idNumber) : undefined,
    };
  }
}

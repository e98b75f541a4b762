import { rateText } from '@hecang/domain/deposit/deposit.rules';
import type {
  FixedIncomeProduct,
  SaveFixedIncomeRequest,
} from '@hecang/domain/deposit/fixed-income.schema';
import { yuan } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import type { Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import type { AuditNote } from '../staff/audit.queries';
import type { StaffActor } from '../staff/staff-actor';
import { insertProduct, lockProduct, updateProduct } from './fixed-income.queries';

function requireQuotaOf(quota: string, least: Big.BigSource, noun: string): void {
  if (Big(quota).gte(least)) return;
  const message = `总额度不能低于${noun} ${yuan(least)}`;
  throw new Refusal('QUOTA_TOO_LOW', message, 422, { fields: [{ path: 'quota', message }] });
}

function noteOn(action: string, product: FixedIncomeProduct): AuditNote {
  const facts = [
    product.onSale ? '在售' : '停售',
    product.riskLevel,
    `${yuan(product.minAmount)} 起购`,
    `总额度 ${yuan(product.quota)}`,
    ...product.terms.map(({ termDays, rate }) => `${termDays} 天 ${rateText(rate)}`),
  ];
  return { action, subject: `${product.issuer} ${product.name}`, detail: facts.join('，') };
}

/** Deposits that were already bought keep their name, rate and term. */
@Injectable()
export class SaveFixedIncomeUseCase {
  constructor(private readonly live: LiveEvents) {}

  execute(
    staff: StaffActor,
    product: SaveFixedIncomeRequest,
    id?: string,
  ): Promise<FixedIncomeProduct> {
    requireQuotaOf(product.quota, product.minAmount, '起购金额');
    return staff.audited(
      (saved: FixedIncomeProduct) => noteOn(id ? '修改固收产品' : '新增固收产品', saved),
      async (tx) => {
        await this.live.toEveryone(tx, '/fixed-income');
        return id ? this.update(tx, id, product) : insertProduct(tx, product);
      },
    );
  }

  private async update(
    tx: Transaction,
    id: string,
    product: SaveFixedIncomeRequest,
  ): Promise<FixedIncomeProduct> {
    const { quota, remaining } = orNotFound(await lockProduct(tx, id), '产品');
    requireQuotaOf(product.quota, Big(quota).minus(remaining), '已售金额');
    return updateProduct(tx, id, product);
  }
}

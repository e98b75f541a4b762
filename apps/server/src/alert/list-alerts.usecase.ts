import type { AlertedFund } from '@hecang/domain/alert/alert.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { groupBy } from '../platform/group-by';
import { listOwnAlerts } from './alert.queries';

@Injectable()
export class ListAlertsUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  async execute(userId: string): Promise<AlertedFund[]> {
    const byFund = groupBy(await listOwnAlerts(this.db, userId), (alert) => alert.fundCode);
    const funds = await this.catalogue.find(userId, [...byFund.keys()]);
    return funds.map(({ code, name, nav }) => ({
      code,
      name,
      nav,
      alerts: byFund.get(code) ?? [],
    }));
  }
}

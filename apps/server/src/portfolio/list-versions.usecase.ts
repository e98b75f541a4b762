import type { Page } from '@hecang/domain/api/page.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Component, PortfolioVersion } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { pageOf } from '../platform/database/page';
import { requirePortfolio } from './require-portfolio';
import { listVersions } from './version.queries';

const codesIn = (components: readonly Component[]): string[] => [
  ...new Set(components.map((component) => component.fundCode)),
];

const weightOf = (code: string, components: readonly Component[]): Decimal =>
  components.find(({ fundCode }) => fundCode === code)?.weight ?? '0';

@Injectable()
export class ListVersionsUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  async execute(id: string, cursor?: string): Promise<Page<PortfolioVersion>> {
    await requirePortfolio(this.db, id);
    const stored = await listVersions(this.db, id, cursor);
    const all = stored.flatMap(({ components, previous }) => [...components, ...previous]);
    const funds = await this.catalogue.find(undefined, codesIn(all));
    const versions = stored.map(({ components, previous, ...version }) => ({
      ...version,
      changes: codesIn([...components, ...previous]).flatMap((code) => {
        const name = funds.find((fund) => fund.code === code)?.name;
        const [from, to] = [weightOf(code, previous), weightOf(code, components)];
        return name ? [{ code, name, from, to }] : [];
      }),
    }));
    return pageOf(versions, (last) => String(last.version));
  }
}

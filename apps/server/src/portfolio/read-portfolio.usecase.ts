import type { PortfolioDetail } from '@hecang/domain/portfolio/portfolio.schema';
import { namingFund, offSaleFault } from '@hecang/domain/portfolio/weights.rules';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { findInstitution } from './institution.queries';
import { requirePortfolio } from './require-portfolio';
import { TrackRecords } from './track-records';

@Injectable()
export class ReadPortfolioUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly trackRecords: TrackRecords,
  ) {}

  async execute(id: string): Promise<PortfolioDetail> {
    const portfolio = await requirePortfolio(this.db, id);
    const institution = orNotFound(await findInstitution(this.db, portfolio.institutionId), '机构');
    const codes = portfolio.components.map((component) => component.fundCode);
    const listings = await this.catalogue.find(undefined, codes);
    const funds = portfolio.components.flatMap(({ fundCode, weight }) =>
      listings.filter(({ code }) => code === fundCode).map((fund) => ({ ...fund, weight })),
    );
    const [fundFault = null] = funds.flatMap(({ name, reasonNotBuyable }) =>
      reasonNotBuyable ? [namingFund(reasonNotBuyable, name)] : [],
    );
    return {
      ...portfolio,
      ...(await this.trackRecords.of(portfolio)).figures,
      introduction: institution.introduction,
      funds,
      reasonNotBuyable: offSaleFault(portfolio) ?? fundFault,
    };
  }
}

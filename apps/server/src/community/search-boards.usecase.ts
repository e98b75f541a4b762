import { PAGE_SIZE, type Page } from '@hecang/domain/api/page.schema';
import { boardIdOf } from '@hecang/domain/community/board.rules';
import type { Board, BoardSearch } from '@hecang/domain/community/board.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { findBoards } from './board.queries';
import { searchCompanies } from './listed-company.queries';
import { readerOf } from './reader';

@Injectable()
export class SearchBoardsUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  /** Companies first, then funds as the catalogue's own search ranks them. */
  async execute(userId: string | undefined, { q, cursor }: BoardSearch): Promise<Page<Board>> {
    const companies = await searchCompanies(this.db, q);
    const funds = await this.catalogue.select(userId, { q });
    const ids = [
      ...companies.map(({ code }) => boardIdOf('company', code)),
      ...funds.map(({ code }) => boardIdOf('fund', code)),
    ];
    const start = Number(cursor ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: await findBoards(this.db, await readerOf(this.db, userId), ids.slice(start, end)),
      nextCursor: end < ids.length ? String(end) : null,
    };
  }
}

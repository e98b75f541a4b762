import { PAGE_SIZE, type Page } from '@hecang/domain/api/page.schema';
import type { Board, BoardSearch } from '@hecang/domain/community/board.schema';
import { Injectable } from '@nestjs/common';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { pageOf } from '../platform/database/page';
import { searchBoards } from './board-search.queries';

@Injectable()
export class SearchBoardsUseCase {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
  ) {}

  /** Companies first, then funds as the catalogue's own search ranks them. */
  async execute(userId: string | undefined, { q, cursor }: BoardSearch): Promise<Page<Board>> {
    const funds = await this.catalogue.select(userId, { q });
    const offset = Number(cursor ?? 0);
    return pageOf(await searchBoards(this.db, q, funds, offset), () => String(offset + PAGE_SIZE));
  }
}

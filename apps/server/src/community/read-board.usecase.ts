import { boardIdOf } from '@hecang/domain/community/board.rules';
import type { BoardDetail } from '@hecang/domain/community/board.schema';
import { Injectable } from '@nestjs/common';
import { readProfile } from '../catalogue/profile.queries';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { findBoard, findBoards } from './board.queries';
import { readerOf } from './reader';

@Injectable()
export class ReadBoardUseCase {
  constructor(private readonly db: Database) {}

  async execute(userId: string | undefined, id: string): Promise<BoardDetail> {
    const reader = await readerOf(this.db, userId);
    const board = orNotFound(await findBoard(this.db, reader, id), '讨论区');
    const held = board.kind === 'fund' ? (await readProfile(this.db, board.code)).topHoldings : [];
    const ids = held.map(({ securityCode }) => boardIdOf('company', securityCode));
    return { ...board, heldCompanies: await findBoards(this.db, reader, ids) };
  }
}

import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  boardDetailSchema,
  boardIdSchema,
  boardQuerySchema,
  boardSchema,
  boardSearchSchema,
  type Board,
  type BoardDetail,
  type BoardQuery,
  type BoardSearch,
} from '@hecang/domain/community/board.schema';
import {
  postDraftSchema,
  postSchema,
  threadQuerySchema,
  type BoardPost,
  type PostDraft,
  type ThreadQuery,
} from '@hecang/domain/community/post.schema';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { GuestOrSignedIn, SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { Replies } from '../platform/http/route.decorators';
import { findBoard, listBusiestBoards } from './board.queries';
import { listThreads } from './post-page.queries';
import { PublishPostUseCase } from './publish-post.usecase';
import { ReadBoardUseCase } from './read-board.usecase';
import { readerOf } from './reader';
import { SearchBoardsUseCase } from './search-boards.usecase';

const BoardId = (): ParameterDecorator => Param('id', { schema: boardIdSchema });

@Controller('boards')
export class BoardController {
  constructor(
    private readonly db: Database,
    private readonly search: SearchBoardsUseCase,
    private readonly read: ReadBoardUseCase,
    private readonly publish: PublishPostUseCase,
  ) {}

  @Get()
  @GuestOrSignedIn()
  @Replies(pageSchema(boardSchema))
  async listBoards(
    @UserId() userId: string | undefined,
    @Query({ schema: boardQuerySchema }) query: BoardQuery,
  ): Promise<Page<Board>> {
    return listBusiestBoards(this.db, await readerOf(this.db, userId), query);
  }

  @Get('search')
  @GuestOrSignedIn()
  @Replies(pageSchema(boardSchema))
  searchBoards(
    @UserId() userId: string | undefined,
    @Query({ schema: boardSearchSchema }) query: BoardSearch,
  ): Promise<Page<Board>> {
    return this.search.execute(userId, query);
  }

  @Get(':id')
  @GuestOrSignedIn()
  @Replies(boardDetailSchema)
  getBoard(@UserId() userId: string | undefined, @BoardId() id: string): Promise<BoardDetail> {
    return this.read.execute(userId, id);
  }

  @Get(':id/posts')
  @GuestOrSignedIn()
  @Replies(pageSchema(postSchema))
  async listBoardPosts(
    @UserId() userId: string | undefined,
    @BoardId() boardId: string,
    @Query({ schema: threadQuerySchema }) query: ThreadQuery,
  ): Promise<Page<BoardPost>> {
    const reader = await readerOf(this.db, userId);
    orNotFound(await findBoard(this.db, reader, boardId), '讨论区');
    return listThreads(this.db, reader, { ...query, boardId });
  }

  @Post(':id/posts')
  @SignedIn()
  @Replies(postSchema)
  publishPost(
    @UserId() authorId: string,
    @BoardId() boardId: string,
    @Body({ schema: postDraftSchema }) draft: PostDraft,
  ): Promise<BoardPost> {
    return this.publish.execute({ ...draft, boardId, authorId });
  }
}

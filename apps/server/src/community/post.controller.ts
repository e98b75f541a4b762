import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  postSchema,
  replyQuerySchema,
  reportSchema,
  threadQuerySchema,
  type BoardPost,
  type ReplyQuery,
  type Report,
  type ThreadQuery,
} from '@hecang/domain/community/post.schema';
import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { GuestOrSignedIn, SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { DeletePostUseCase } from './delete-post.usecase';
import { LikePostUseCase } from './like-post.usecase';
import { findPost, listOwnPosts, listReplies, listThreads } from './post-page.queries';
import { readerOf } from './reader';
import { ReportPostUseCase } from './report-post.usecase';

@Controller('posts')
export class PostController {
  constructor(
    private readonly db: Database,
    private readonly like: LikePostUseCase,
    private readonly report: ReportPostUseCase,
    private readonly deleteOwn: DeletePostUseCase,
  ) {}

  @Get()
  @GuestOrSignedIn()
  @Replies(pageSchema(postSchema))
  async listPosts(
    @UserId() userId: string | undefined,
    @Query({ schema: threadQuerySchema }) query: ThreadQuery,
  ): Promise<Page<BoardPost>> {
    return listThreads(this.db, await readerOf(this.db, userId), query);
  }

  @Get('mine')
  @SignedIn()
  @Replies(pageSchema(postSchema))
  async listOwnPosts(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<BoardPost>> {
    return listOwnPosts(this.db, await readerOf(this.db, userId), cursor);
  }

  @Get(':id')
  @GuestOrSignedIn()
  @Replies(postSchema)
  async getPost(@UserId() userId: string | undefined, @IdParam() id: string): Promise<BoardPost> {
    return orNotFound(await findPost(this.db, await readerOf(this.db, userId), id), '帖子');
  }

  @Get(':id/replies')
  @GuestOrSignedIn()
  @Replies(pageSchema(postSchema))
  async listReplies(
    @UserId() userId: string | undefined,
    @IdParam() id: string,
    @Query({ schema: replyQuerySchema }) query: ReplyQuery,
  ): Promise<Page<BoardPost>> {
    const reader = await readerOf(this.db, userId);
    orNotFound(await findPost(this.db, reader, id), '帖子');
    return listReplies(this.db, reader, { ...query, threadId: id });
  }

  @Delete(':id')
  @SignedIn()
  @RepliesNothing()
  deletePost(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.deleteOwn.execute(userId, id);
  }

  @Put(':id/like')
  @SignedIn()
  @RepliesNothing()
  likePost(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.like.execute(userId, id, true);
  }

  @Delete(':id/like')
  @SignedIn()
  @RepliesNothing()
  unlikePost(@UserId() userId: string, @IdParam() id: string): Promise<void> {
    return this.like.execute(userId, id, false);
  }

  @Post(':id/reports')
  @SignedIn()
  @RepliesNothing()
  reportPost(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: reportSchema }) report: Report,
  ): Promise<void> {
    return this.report.execute(userId, id, report);
  }
}

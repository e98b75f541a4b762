import { boardIdOf } from '@hecang/domain/community/board.rules';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import { Injectable } from '@nestjs/common';
import { lockUser } from '../auth/user.queries';
import { fundsNamedIn, listRestrictedFunds } from '../market/fund-visibility';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Sql, Transaction } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { RateLimiter } from '../platform/rate-limiter';
import { findBoard, openBoard } from './board.queries';
import { POSTING_LIMITS } from './community-limits';
import { replyNotices } from './post-notice.rules';
import { findEarlierSend, insertPost, type Submission } from './post.queries';
import { participantOf, type Reader } from './reader';
import { requireVisiblePost } from './require-visible-post';

@Injectable()
export class PublishPostUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  async execute(sent: Submission): Promise<BoardPost> {
    const author = await participantOf(this.db, sent.authorId);
    orNotFound(await findBoard(this.db, author, sent.boardId), '讨论区');
    await keepPrivateFundsPrivate(this.db, author, sent);
    for (const limit of POSTING_LIMITS) await this.limiter.consume(limit, sent.authorId);
    return this.db.transaction(async (tx) => {
      await lockUser(tx, sent.authorId);
      const earlier = await findEarlierSend(tx, sent);
      return earlier ? requireVisiblePost(tx, author, earlier.id) : this.publish(tx, author, sent);
    });
  }

  private async publish(tx: Transaction, author: Reader, sent: Submission): Promise<BoardPost> {
    const answered = await postsAnsweredBy(tx, author, sent);
    await openBoard(tx, sent.boardId);
    const openingId = answered[0]?.id ?? null;
    const id = await insertPost(tx, { ...sent, openingId }, this.clock.now());
    const post = await requireVisiblePost(tx, author, id);
    const notices = replyNotices(post, answered);
    const told = notices.map((notice) => notice.userId);
    await this.notify.execute(tx, notices);
    await this.live.toInvestors(tx, told, `/posts/${post.threadId}`);
    return post;
  }
}

/** The post that opened the thread, then the one replied to. None for a new thread. */
async function postsAnsweredBy(sql: Sql, author: Reader, sent: Submission): Promise<BoardPost[]> {
  if (!sent.replyTo) return [];
  const answered = await requireVisiblePost(sql, author, sent.replyTo);
  if (answered.boardId !== sent.boardId) {
    throw new Refusal('WRONG_BOARD', '要回复的帖子不在这个讨论区');
  }
  return [await requireVisiblePost(sql, author, answered.threadId), answered];
}

/** Only for those who can see private funds: refusing anybody else would confirm their guess. */
async function keepPrivateFundsPrivate(sql: Sql, author: Reader, sent: Submission): Promise<void> {
  if (author.hiddenTypes.length > 0) return;
  const restricted = await listRestrictedFunds(sql);
  const inPrivate = restricted.some(({ code }) => boardIdOf('fund', code) === sent.boardId);
  if (!inPrivate && fundsNamedIn(sent.text, restricted).length > 0) {
    throw new Refusal('NAMES_PRIVATE_FUND', '私募基金不能公开宣传，请到它自己的讨论区发言');
  }
}

import { Injectable } from '@nestjs/common';
import { NotifyUseCase } from '../notification/notify.usecase';
import type { Transaction } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import { closeReports } from './moderation.queries';
import { hiddenNotice, removedNotice, restoredNotice } from './post-notice.rules';
import { lockPost, setPostStatus, type PostStatus, type StoredPost } from './post.queries';

/** Takes posts out of sight and back, and tells their authors and the moderators. */
@Injectable()
export class Moderation {
  constructor(
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  async hide(tx: Transaction, post: StoredPost): Promise<void> {
    await this.move(tx, post, 'hidden');
    await this.notify.execute(tx, [hiddenNotice(post)]);
  }

  /** Answers with the post as it was, as `restore` does. */
  async remove(tx: Transaction, id: string, reason: string): Promise<StoredPost> {
    const post = orNotFound(await lockPost(tx, id), '帖子');
    await this.settle(tx, post, 'removed');
    if (post.status !== 'removed') await this.notify.execute(tx, [removedNotice(post, reason)]);
    return post;
  }

  /** For a post that is still visible, this only dismisses its reports. */
  async restore(tx: Transaction, id: string): Promise<StoredPost> {
    const post = orNotFound(await lockPost(tx, id), '帖子');
    await this.settle(tx, post, 'visible');
    if (post.status !== 'visible') await this.notify.execute(tx, [restoredNotice(post)]);
    return post;
  }

  /** The reports made so far never count again. */
  async settle(tx: Transaction, post: StoredPost, status: PostStatus): Promise<void> {
    await closeReports(tx, post.id);
    await this.move(tx, post, status);
  }

  async refreshQueues(tx: Transaction): Promise<void> {
    await this.live.toStaff(tx, '/staff/posts');
    await this.live.toStaff(tx, '/staff/queues');
  }

  private async move(tx: Transaction, post: StoredPost, status: PostStatus): Promise<void> {
    await setPostStatus(tx, post, status);
    await this.live.toInvestors(tx, [post.authorId], '/posts');
    await this.refreshQueues(tx);
  }
}

import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { orNotFound } from '../platform/http/refusal';
import { Moderation } from './moderation';
import { lockPost } from './post.queries';
import { participantOf } from './reader';

@Injectable()
export class DeletePostUseCase {
  constructor(
    private readonly db: Database,
    private readonly moderation: Moderation,
  ) {}

  async execute(userId: string, postId: string): Promise<void> {
    await participantOf(this.db, userId);
    await this.db.transaction(async (tx) => {
      const post = await lockPost(tx, postId);
      const own = orNotFound(post?.authorId === userId ? post : undefined, '帖子');
      await this.moderation.settle(tx, own, 'deleted');
    });
  }
}

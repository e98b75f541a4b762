import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { RateLimiter } from '../platform/rate-limiter';
import { LIKING_LIMIT } from './community-limits';
import { setLike } from './post.queries';
import { participantOf } from './reader';
import { requireVisiblePost } from './require-visible-post';

@Injectable()
export class LikePostUseCase {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
  ) {}

  async execute(userId: string, postId: string, liked: boolean): Promise<void> {
    await this.limiter.consume(LIKING_LIMIT, userId);
    await requireVisiblePost(this.db, await participantOf(this.db, userId), postId);
    await this.db.transaction((tx) => setLike(tx, { postId, userId, liked }));
  }
}

import type { PostDraft } from '@hecang/domain/community/post.schema';
import type { Transaction } from '../platform/database/sql';

export type PostStatus = 'visible' | 'hidden' | 'removed' | 'deleted';

interface Placing {
  boardId: string;
  /** Null in the post that opens a thread. */
  openingId: string | null;
}

export interface StoredPost extends Placing {
  id: string;
  authorId: string;
  text: string;
  status: PostStatus;
}

export interface Submission extends PostDraft {
  boardId: string;
  authorId: string;
}

/** A thread counts on its board, and a reply on its thread. */
async function addToCount(tx: Transaction, post: Placing, change: number): Promise<void> {
  await (post.openingId === null
    ? tx.run('UPDATE boards SET post_count = post_count + $2 WHERE id = $1', [post.boardId, change])
    : tx.run('UPDATE posts SET replies = replies + $2 WHERE id = $1', [post.openingId, change]));
}

export async function insertPost(
  tx: Transaction,
  post: Submission & Placing,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO posts (board_id, author_id, client_id, opening_id, reply_to, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [post.boardId, post.authorId, post.clientId, post.openingId, post.replyTo, post.text, now],
  );
  await addToCount(tx, post, 1);
  return id;
}

export function findEarlierSend(
  tx: Transaction,
  { clientId, authorId, boardId, text }: Submission,
): Promise<{ id: string } | undefined> {
  return tx.first(
    'SELECT id FROM posts WHERE client_id = $1 AND author_id = $2 AND board_id = $3 AND text = $4',
    [clientId, authorId, boardId, text],
  );
}

export function lockPost(tx: Transaction, id: string): Promise<StoredPost | undefined> {
  return tx.first(
    `SELECT id, board_id, opening_id, author_id, text, status FROM posts
     WHERE id = $1 AND status <> 'deleted' FOR NO KEY UPDATE`,
    [id],
  );
}

/** The caller holds the post's lock. */
export async function setPostStatus(
  tx: Transaction,
  post: StoredPost,
  status: PostStatus,
): Promise<void> {
  await tx.run('UPDATE posts SET status = $2 WHERE id = $1', [post.id, status]);
  await addToCount(tx, post, Number(status === 'visible') - Number(post.status === 'visible'));
}

export async function setLike(
  tx: Transaction,
  like: { postId: string; userId: string; liked: boolean },
): Promise<void> {
  const { postId, userId, liked } = like;
  const changed = await tx.run(
    liked
      ? 'INSERT INTO post_likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING'
      : 'DELETE FROM post_likes WHERE post_id = $1 AND user_id = $2',
    [postId, userId],
  );
  if (changed === 0) return;
  await tx.run('UPDATE posts SET likes = likes + $2 WHERE id = $1', [postId, liked ? 1 : -1]);
}

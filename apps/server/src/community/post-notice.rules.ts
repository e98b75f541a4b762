import { excerptOf } from '@hecang/domain/community/post.rules';
import type { BoardPost } from '@hecang/domain/community/post.schema';
import type { NewNotice } from '../notification/notice.queries';

type Written = Pick<BoardPost, 'authorId' | 'text'>;

const OWN_POSTS = '/profile/posts';

/** It quotes only the reader's own words, so that nobody can write through our push or SMS. */
function noticeAbout(post: Written, title: string, what: string, link = OWN_POSTS): NewNotice {
  const body = `您的发言“${excerptOf(post.text)}”${what}`;
  return { userId: post.authorId, topic: 'community', title, body, link };
}

/** One for each author, about the last of their posts here, and none for the replier. */
export function replyNotices(reply: BoardPost, answered: readonly Written[]): NewNotice[] {
  const byAuthor = new Map(answered.map((post) => [post.authorId, post]));
  byAuthor.delete(reply.authorId);
  const link = `/posts/${reply.threadId}?reply=${reply.id}`;
  return [...byAuthor.values()].map((post) => noticeAbout(post, '收到新回复', '有了新回复', link));
}

export const hiddenNotice = (post: Written): NewNotice =>
  noticeAbout(post, '发言等待审核', '被多人举报，审核期间仅您自己可见');

export const removedNotice = (post: Written, reason: string): NewNotice =>
  noticeAbout(post, '发言已被移除', `已被移除，原因：${reason}`);

export const restoredNotice = (post: Written): NewNotice =>
  noticeAbout(post, '发言已恢复', '经审核已恢复显示');

import type { Routes } from '../core/navigation/route';
import { BoardScreen } from './board-screen';
import { BoardsScreen } from './boards-screen';
import { NewPostScreen } from './new-post-screen';
import { OwnPostsScreen } from './own-posts-screen';
import { ReplyScreen } from './reply-screen';
import { ThreadScreen } from './thread-screen';

export const communityRoutes = {
  Boards: { path: 'boards', screen: BoardsScreen },
  Board: { path: 'boards/:id', screen: BoardScreen },
  NewPost: { path: 'posts/new', screen: NewPostScreen, access: 'signedIn' },
  Thread: { path: 'posts/:id', screen: ThreadScreen },
  Reply: { path: 'posts/:id/reply', screen: ReplyScreen, access: 'signedIn' },
  OwnPosts: { path: 'profile/posts', screen: OwnPostsScreen, access: 'signedIn' },
} satisfies Routes;

import type { Routes } from '../core/navigation/route';

export const communityRoutes = {
  Boards: { path: 'boards' },
  Board: { path: 'boards/:id' },
  NewPost: { path: 'posts/new', access: 'signedIn' },
  Thread: { path: 'posts/:id' },
  Reply: { path: 'posts/:id/reply', access: 'signedIn' },
  OwnPosts: { path: 'profile/posts', access: 'signedIn' },
} satisfies Routes;

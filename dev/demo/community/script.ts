import type { Report } from '@hecang/domain/community/post.schema';

/** `by` is a nickname. `to` is the place of the reply answered, when it is not the opening post. */
type Line = [by: string, text: string, to?: number];

export interface DemoThread {
  boardId: string;
  minutesAgo: number;
  likes: number;
  reports?: Report & { count: number };
  /** The opening post, then its replies. */
  lines: Line[];
}

export const hours = (count: number): number => Math.round(count * 60);

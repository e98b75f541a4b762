import { markNoticeRead } from '@hecang/api-client/inbox';
import type { Notice } from '@hecang/domain/notification/notification.schema';
import { refresh } from '../core/api/query-client';
import { openLink } from '../core/navigation/open-link';

/** Goes to the thing that a notice is about. If the server cannot be told, it stays unread. */
export function openNotice({ id, link }: Pick<Notice, 'id' | 'link'>): void {
  openLink(link);
  markNoticeRead(id).then(
    () => refresh('/notifications'),
    () => undefined,
  );
}

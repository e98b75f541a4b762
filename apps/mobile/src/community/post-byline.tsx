import type { BoardPost } from '@hecang/domain/community/post.schema';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../core/session/session-store';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { Avatar } from '../ui/Avatar';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { DeleteSheet } from './delete-sheet';
import { ReportSheet } from './report-sheet';
import { useSignedInAction } from './use-signed-in-action';

function CompanyBadge({ company }: { company: string | null }): ReactNode {
  const { t } = useTranslation('community');
  return (
    <View className="shrink flex-row items-center gap-0.5 rounded bg-gold-tint px-1">
      <Icon glyph={BadgeCheck} tone="gold" size={13} />
      <Caption tone="gold" numberOfLines={1} className="shrink">
        {t('post.verified', { company })}
      </Caption>
    </View>
  );
}

/** One's own post can be deleted, and anybody else's reported. */
function DeleteOrReport({ post }: { post: BoardPost }): ReactNode {
  const { t } = useTranslation('community');
  const own = useUserId() === post.authorId;
  // A list reuses its rows, so the sheet keeps the post that it was opened for.
  const [chosen, choose] = useState<BoardPost>();
  const close = (): void => choose(undefined);
  return (
    <>
      <IconButton
        icon={own ? Trash : Flag}
        label={t(own ? 'remove.action' : 'report.title')}
        size={16}
        tone="muted"
        onPress={useSignedInAction(() => choose(post))}
        className="-mr-3.5"
      />
      {chosen && <ChosenSheet post={chosen} onClose={close} />}
    </>
  );
}

function ChosenSheet({ post, onClose }: { post: BoardPost; onClose: () => void }): ReactNode {
  if (useUserId() === post.authorId) return <DeleteSheet post={post} onClose={onClose} />;
  return <ReportSheet id={post.id} onClose={onClose} />;
}

export function PostByline({ post }: { post: BoardPost }): ReactNode {
  const today = useToday();
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar name={post.authorName} />
      <View className="flex-1">
        <Text size="label" strong numberOfLines={1}>
          {post.authorName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {post.verifiedCompany && <CompanyBadge company={post.companyName} />}
          <Caption>{formatMoment(post.createdAt, today)}</Caption>
        </View>
      </View>
      <DeleteOrReport post={post} />
    </View>
  );
}

import type { Notice, NoticeTopic } from '@hecang/domain/notification/notification.schema';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../core/time/business-time';
import { formatMoment } from '../format/moments';
import { useSentenceMask } from '../ui/Amount';
import { Caption } from '../ui/Caption';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

const ICONS: Record<NoticeTopic, LucideIcon> = {
  trade: ReceiptText,
  plan: Repeat,
  portfolio: ChartPie,
  alert: BellRing,
  community: MessageCircle,
  support: Headset,
  account: ShieldCheck,
};

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const { t } = useTranslation('notification');
  const { topic, title, read } = notice;
  const body = useSentenceMask()(notice.body);
  const time = formatMoment(notice.createdAt, useToday());
  return (
    <TouchableRow onPress={onPress} className="flex-row gap-3 py-3.5">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-primary-tint">
        <Icon glyph={ICONS[topic]} tone="primary" size={18} />
        {!read && (
          <View
            role="img"
            aria-label={t('unread')}
            className="absolute -right-0.5 -top-0.5 h-3 w-3 rounded-full border-2 border-card bg-rise"
          />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text strong={!read} className="flex-1">
            {title}
          </Text>
          <Caption>{time}</Caption>
        </View>
        <Text size="label" tone="secondary">
          {body}
        </Text>
      </View>
    </TouchableRow>
  );
}

import { useGetChatState, useLeaveAgent, useRequestAgent } from '@hecang/api-client/support';
import Headset from 'lucide-react-native/icons/headset';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refresh } from '../core/api/query-client';
import { Icon } from '../ui/Icon';
import { TINTS } from '../ui/Tag';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { toastFailure } from '../ui/Toast';

const mutation = {
  onSuccess: () => refresh('/support'),
  onError: toastFailure,
};

/** Only the front of a long queue hears of each move. */
const PLACE_CHECK_MS = 15_000;

const LOOKS = {
  waiting: { tone: 'gold', icon: Hourglass, words: 'waiting', leave: 'leaveQueue' },
  active: { tone: 'primary', icon: Headset, words: 'served', leave: 'end' },
} as const;

export function RequestAgentButton(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const status = useGetChatState().data?.status ?? 'auto';
  const request = useRequestAgent({ mutation });
  if (status in LOOKS) return null;
  return (
    <TextButton
      label={t('toAgent')}
      disabled={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}

export function AgentStatus(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const state = useGetChatState({
    query: {
      refetchInterval: ({ state: { data } }) => data?.status === 'waiting' && PLACE_CHECK_MS,
    },
  }).data;
  const leaving = useLeaveAgent({ mutation });
  if (state?.status !== 'waiting' && state?.status !== 'active') return null;
  const { tone, icon, words, leave } = LOOKS[state.status];
  return (
    <View className={`flex-row items-center gap-2 rounded-xl px-3 ${TINTS[tone]}`}>
      <Icon glyph={icon} tone={tone} size={16} />
      <Text role="status" size="label" tone={tone} className="flex-1">
        {t(words, { position: state.position, name: state.agentName })}
      </Text>
      <TextButton
        label={t(leave)}
        tone="secondary"
        disabled={leaving.isPending}
        onPress={() => leaving.mutate()}
      />
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { reasonOf } from '../core/api/reason-of';
import { Icon } from './Icon';
import { TINTS, type TintedTone } from './Tag';
import { Text } from './Text';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

interface BannerProps extends PropsWithChildren {
  text: string;
  icon?: LucideIcon;
  tone?: TintedTone;
  /** What to do about it. */
  action?: Action;
}

/** A caution, a tip or a failure. Children go under the text. */
export function Banner({
  text,
  icon = CircleAlert,
  tone = 'gold',
  action,
  children,
}: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      className={`flex-row gap-2 rounded-xl p-3 ${TINTS[tone]}`}
    >
      <View className="pt-0.5">
        <Icon glyph={icon} tone={tone} size={16} />
      </View>
      <View className="flex-1 items-start">
        <Text size="label" tone={tone}>
          {text}
        </Text>
        {children}
        {action && <TextButton {...action} tone={tone} chevron className="-mb-3 -mt-1" />}
      </View>
    </View>
  );
}

/** The reason that a call failed, or nothing. */
export const FailureBanner = ({ error }: { error: unknown }): ReactNode =>
  Boolean(error) && <Banner tone="danger" text={reasonOf(error)} />;

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Outcome } from './Outcome';
import type { Action } from './Touchable';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** What to do next. */
  action?: Action;
}

export function EmptyState({ action, ...outcome }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center px-4 py-6">
      <Outcome {...outcome} />
      {action && <Button {...action} compact className="min-w-32" />}
    </View>
  );
}

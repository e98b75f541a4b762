import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before going back would lose what was typed. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  function leave(action: NavigationAction): void {
    setLeaving(undefined);
    navigation.dispatch(action);
  }

  return (
    <ConfirmSheet
      title={t('leave.title')}
      text={t('leave.hint')}
      cancelLabel={t('leave.stay')}
      confirm={{ label: t('leave.confirm'), variant: 'danger', onPress: () => leave(leaving) }}
      onClose={() => setLeaving(undefined)}
    />
  );
}

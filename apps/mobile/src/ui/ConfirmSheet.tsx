import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureBanner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** What will happen. */
  text: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  error?: unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  text,
  confirm,
  cancelLabel,
  error,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text tone="secondary">{text}</Text>
      <FailureBanner error={error} />
      <View className="mt-2 flex-row gap-3">
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="secondary"
          onPress={sheet.onClose}
          className="flex-1"
        />
        <Button {...confirm} className="flex-1" />
      </View>
    </Sheet>
  );
}

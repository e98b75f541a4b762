import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTradingBlock } from '../trade-proof/use-trading-block';
import { Button } from '../ui/Button';
import { Footnote } from '../ui/Footnote';

export interface OrderActions {
  onCancel?: () => void;
  onDone?: () => void;
}

export function OrderFooter({ onCancel, onDone }: OrderActions): ReactNode {
  const { t } = useTranslation(['order', 'core']);
  const block = useTradingBlock();
  return (
    <>
      {onCancel && block !== null && <Footnote text={block} />}
      <View className="flex-row gap-3">
        {onCancel && (
          <Button
            label={t('cancel.action')}
            variant="secondary"
            disabled={block !== null}
            onPress={onCancel}
            className="flex-1"
          />
        )}
        {onDone && <Button label={t('core:done')} onPress={onDone} className="flex-1" />}
      </View>
    </>
  );
}

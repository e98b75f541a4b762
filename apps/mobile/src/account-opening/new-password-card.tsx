import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { PinInput } from '../ui/PinInput';
import { Text } from '../ui/Text';

interface NewPasswordCardProps {
  /** Called once the same six digits have been typed twice. */
  onChosen: (digits: string) => void;
  busy?: boolean;
}

export function NewPasswordCard({ onChosen, busy }: NewPasswordCardProps): ReactNode {
  const { t } = useTranslation('accountOpening');
  const [first, setFirst] = useState<string>();
  const [differs, setDiffers] = useState(false);
  const prompt = t(first || busy ? 'password.repeat' : 'password.choose');

  function enter(digits: string): void {
    setFirst(first ? undefined : digits);
    setDiffers(first !== undefined && first !== digits);
    if (first === digits) onChosen(digits);
  }

  return (
    <Card className="gap-4 pb-6">
      <View className="gap-1">
        <Text role="heading" aria-level={2} size="title" strong>
          {prompt}
        </Text>
        <Text size="label" tone="secondary">
          {t('password.hint')}
        </Text>
      </View>
      <PinInput label={prompt} onEnter={enter} busy={busy} />
      {differs && <Banner tone="danger" text={t('password.differs')} />}
    </Card>
  );
}

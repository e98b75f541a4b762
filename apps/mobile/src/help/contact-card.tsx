import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { HeroPitch } from '../ui/HeroPitch';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { Touchable } from '../ui/Touchable';

function HotlineButton({ hotline }: { hotline: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'contact' });
  return (
    <Touchable
      label={t('call')}
      onPress={() =>
        Linking.openURL(`tel:${hotline}`).catch(() => toast(t('cannotCall', { hotline })))
      }
      className="min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-full border border-on-hero-soft px-4"
    >
      <Icon glyph={Phone} tone="on-hero" size={16} />
      <Text tone="on-hero" strong>
        {t('call')}
      </Text>
    </Touchable>
  );
}

export function ContactCard({ hotline }: { hotline?: string }): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'contact' });
  const navigation = useAppNavigation();
  return (
    <HeroCard>
      <View className="gap-1">
        <HeroPitch title={t('title')} hint={t('hint')} />
        {hotline !== undefined && (
          <Text size="label" tone="on-hero-soft" selectable>
            {t('hotline', { hotline })}
          </Text>
        )}
      </View>
      <View className="flex-row gap-3">
        <Button
          label={t('chat')}
          variant="hero"
          compact
          className="flex-1"
          onPress={() => navigation.navigate('Chat')}
        />
        {hotline !== undefined && <HotlineButton hotline={hotline} />}
      </View>
    </HeroCard>
  );
}

import { useGetAgreement } from '@hecang/api-client/agreement';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

function Section({ text }: { text: string }): ReactNode {
  const [heading, ...paragraphs] = text.split('\n');
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={3} size="heading" strong>
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="secondary" selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

export function AgreementScreen({ slug, version }: { slug: string; version?: string }): ReactNode {
  const { t } = useTranslation('agreement');
  const query = useGetAgreement(slug, { version });
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {(agreement) => (
          <Card className="gap-5">
            <View className="gap-1">
              <Heading size="title">{agreement.title}</Heading>
              <Caption>{t('version', { version: agreement.version })}</Caption>
            </View>
            {agreement.body.split('\n\n').map((text) => (
              <Section key={text} text={text} />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

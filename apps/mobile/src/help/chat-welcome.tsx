import { useGetHelp } from '@hecang/api-client/faq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divided } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { sendMessage } from './outgoing-messages';

const SUGGESTIONS = 3;

export function ChatWelcome(): ReactNode {
  const { t } = useTranslation('help', { keyPrefix: 'chat' });
  const faqs = useGetHelp().data?.faqs ?? [];
  const leading = faqs.filter((faq, index) => faq.category !== faqs[index - 1]?.category);
  return (
    <Card title={t('welcome')} className="mx-4 mt-1.5 pb-1">
      <Text size="label" tone="secondary" className="pb-2">
        {t('welcomeHint')}
      </Text>
      <Divided>
        {leading.slice(0, SUGGESTIONS).map(({ id, question }) => (
          <ListRow key={id} label={question} onPress={() => sendMessage(question)} />
        ))}
      </Divided>
    </Card>
  );
}

import { useGetHelp } from '@hecang/api-client/faq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ContactCard } from './contact-card';
import { FaqBrowser } from './faq-browser';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');
  const help = useGetHelp();
  return (
    <Screen title={t('title')}>
      <ContactCard hotline={help.data?.hotline} />
      <QueryView query={help}>{({ faqs }) => <FaqBrowser faqs={faqs} />}</QueryView>
    </Screen>
  );
}

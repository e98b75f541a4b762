import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowsCard } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { QueryPart } from '../ui/QueryPart';
import { AgreementLink } from './agreement-link';
import type { Consent } from './use-consent';

export function ConsentCard({ agreements, given, setGiven }: Consent): ReactNode {
  const { t } = useTranslation('agreement');
  return (
    <QueryPart query={agreements} rows={2}>
      {({ items }) => (
        <RowsCard>
          <Checkbox label={t('consent')} value={given !== undefined} onChange={setGiven} />
          <View className="flex-row flex-wrap">
            {items.map(({ slug, title }) => (
              <AgreementLink key={slug} slug={slug} title={title} />
            ))}
          </View>
        </RowsCard>
      )}
    </QueryPart>
  );
}

import type { Agreement } from '@hecang/domain/account/agreement.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { TextButton } from '../ui/TextButton';

export function AgreementLink({ slug, title }: Pick<Agreement, 'slug' | 'title'>): ReactNode {
  const { t } = useTranslation('agreement');
  const navigation = useAppNavigation();
  return (
    <TextButton
      label={t('named', { title })}
      onPress={() => navigation.navigate('Agreement', { slug })}
    />
  );
}

import { monthDay } from '@hecang/domain/calendar/date-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';
import { TextButton } from '../ui/TextButton';
import { useAssessment } from './use-assessment';

export function AssessmentReminder(): ReactNode {
  const { t } = useTranslation('assessment');
  const navigation = useAppNavigation();
  const assessment = useAssessment();
  if (!assessment?.due) return null;
  const day = monthDay(assessment.validThrough);
  return (
    <Banner icon={TriangleAlert} text={assessment.expired ? t('expired') : t('expiring', { day })}>
      <TextButton
        label={t('retake')}
        tone="gold"
        chevron
        className="-mb-3"
        onPress={() => navigation.navigate('Assessment')}
      />
    </Banner>
  );
}

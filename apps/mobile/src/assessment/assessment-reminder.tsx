import { monthDay } from '@hecang/domain/calendar/date-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { Banner } from '../ui/Banner';
import { useAssessment } from './use-assessment';

export function AssessmentReminder(): ReactNode {
  const { t } = useTranslation('assessment');
  const navigation = useAppNavigation();
  const assessment = useAssessment();
  if (!assessment?.due) return null;
  const day = monthDay(assessment.validThrough);
  const action = { label: t('retake'), onPress: () => navigation.navigate('Assessment') };
  return (
    <Banner
      icon={TriangleAlert}
      text={assessment.expired ? t('expired') : t('expiring', { day })}
      action={action}
    />
  );
}

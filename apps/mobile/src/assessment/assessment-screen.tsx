import { useRetakeAssessment } from '@hecang/api-client/profile';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../core/navigation/use-app-navigation';
import { showUser } from '../core/session/use-user';
import { Banner, FailureBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Footnote } from '../ui/Footnote';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Outcome } from '../ui/Outcome';
import { Screen } from '../ui/Screen';
import { QuestionCard } from './question-card';
import { RiskLevelCard } from './risk-level-card';
import { useAssessment } from './use-assessment';
import { useQuestionnaire } from './use-questionnaire';

function Questions({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation('assessment');
  const expired = useAssessment()?.expired;
  const save = useRetakeAssessment({ mutation: { onSuccess: showUser } });
  const questionnaire = useQuestionnaire((answers) => {
    if (!save.isPending) save.mutate({ data: { answers } }, { onSuccess: onSaved });
  });
  const { previous, answers } = questionnaire;
  return (
    <Screen
      title={t('title')}
      footer={previous && <Button label={t('previous')} variant="secondary" onPress={previous} />}
    >
      {expired && <Banner text={t('expired')} />}
      <FailureBanner error={save.error} />
      <QuestionCard {...questionnaire} />
      {save.isPending && <Footnote text={t('saving')} />}
      <LeaveGuard when={answers.length > 0} />
    </Screen>
  );
}

/** An assessment that is due opens at its first question. */
export function AssessmentScreen(): ReactNode {
  const { t } = useTranslation(['assessment', 'core']);
  const navigation = useAppNavigation();
  const assessment = useAssessment();
  const [stage, setStage] = useState<'result' | 'asking' | 'saved'>(
    assessment?.due ? 'asking' : 'result',
  );
  if (stage === 'asking' || !assessment) return <Questions onSaved={() => setStage('saved')} />;

  const saved = stage === 'saved';
  const action = saved
    ? { label: t('core:done'), onPress: navigation.goBack }
    : { label: t('retake'), onPress: () => setStage('asking') };
  return (
    <Screen title={t('title')} footer={<Button {...action} />}>
      {saved && <Outcome icon={Check} title={t('finished')} />}
      <RiskLevelCard level={assessment.level} />
      <Card>
        <Fact label={t('assessedOn')} value={assessment.assessedOn} />
        <Fact label={t('validThrough')} value={assessment.validThrough} />
      </Card>
      {!saved && <Footnote text={t('retakeHint')} />}
    </Screen>
  );
}

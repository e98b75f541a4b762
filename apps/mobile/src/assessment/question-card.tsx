import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { RadioList } from '../ui/RadioList';
import { Text } from '../ui/Text';
import type { Questionnaire } from './use-questionnaire';

export function QuestionCard({ index, answers, answer }: Questionnaire): ReactNode {
  const { t } = useTranslation('assessment');
  const questions = t('questions', { returnObjects: true });
  const question = questions[index];
  if (!question) return null;
  return (
    <>
      <Card className="gap-1 pb-1">
        <Caption>{t('progress', { number: index + 1, total: questions.length })}</Caption>
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          size="title"
          strong
          textBreakStrategy="balanced"
          className="web:text-balance"
        >
          {question.text}
        </Text>
        <RadioList
          label={question.text}
          options={question.options.map((label, value) => ({ label, value }))}
          value={answers[index]}
          onChange={answer}
        />
      </Card>
      <Footnote icon={Lock} text={t('privacy')} />
    </>
  );
}

import { QUESTION_COUNT } from '@hecang/domain/account/risk.rules';
import { useState } from 'react';

export interface Questionnaire {
  index: number;
  answers: number[];
  answer: (choice: number) => void;
  /** Absent on the first question. */
  previous?: () => void;
}

/** Each answer moves on by itself, so the ten questions take ten taps. */
export function useQuestionnaire(onComplete: (answers: number[]) => void): Questionnaire {
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);

  function answer(choice: number): void {
    const given = [...answers];
    given[index] = choice;
    setAnswers(given);
    if (index + 1 < QUESTION_COUNT) setIndex(index + 1);
    else onComplete(given);
  }

  return { index, answers, answer, previous: index > 0 ? () => setIndex(index - 1) : undefined };
}

import { gradeParsedAnswer, parseAnswer, type Question } from '@sunbula/core';
import { View } from '@/components/ui/View';
import { renderQuestionAnswer } from './registry';

interface AnswerViewProps {
  question: Question;
  answer: unknown;
  /** The seed with which the input was shuffled. */
  seed?: string;
}

/** Shows `answer` read-only with its mistakes marked, or nothing if it does not fit `question`. */
export function AnswerView({ question, answer: input, seed = '' }: AnswerViewProps) {
  const answer = parseAnswer(question, input);
  const grade = gradeParsedAnswer(question, answer);
  if (!answer || grade.status === 'invalid') return null;
  const isIncorrect = grade.status === 'incorrect';
  const incorrectItemIds = isIncorrect ? grade.incorrectItemIds : [];
  return (
    <View className="gap-2">
      {renderQuestionAnswer(question.type, { question, answer, seed, isIncorrect, incorrectItemIds })}
    </View>
  );
}

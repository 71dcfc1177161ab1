import type { ReactElement } from 'react';
import { useQuestions } from '@/lib/hooks/core/questions';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows what `ask` asks. */
export function QuestionHost(): ReactElement | null {
  const question = useQuestions(({ waiting }) => waiting[0]);
  if (!question) return null;
  return (
    <Sheet key={question.id} title={question.title} onClose={() => question.settle(null)}>
      {question.message ? <Text>{question.message}</Text> : null}
      {question.choices.map(({ answer, label, look }) => (
        <Button key={answer} label={label} look={look ?? 'outline'} onPress={() => question.settle(answer)} />
      ))}
    </Sheet>
  );
}

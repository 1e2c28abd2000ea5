import { formatMoney, type Question } from '@tiptrack/core';

import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useShiftStrings } from '../strings';
import { useLineWords } from '../useLineWords';
import { Entry, OldAndNew } from './Entry';

export function Questions({ questions }: { questions: Question[] }) {
  const t = useShiftStrings();
  const words = useLineWords();
  return (
    <Section title={t('question.yours')} gap="sm">
      {questions.map((question) => (
        <Entry key={question.id} title={words.name(question)} at={question.createdAt} words={question.message}>
          {question.correctedAmount === null ? (
            <Text variant="small">{t('question.unchanged', { amount: formatMoney(question.amount) })}</Text>
          ) : (
            <OldAndNew
              label={t('question.corrected')}
              from={formatMoney(question.amount)}
              to={formatMoney(question.correctedAmount)}
            />
          )}
        </Entry>
      ))}
    </Section>
  );
}

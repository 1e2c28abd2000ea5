import { limits, QuestionRequest, type ShiftDetail, type TipLine } from '@tiptrack/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';

import { BillLine } from '../../../ui/Bill';
import { TextField } from '../../../ui/TextField';
import { SplitCheck } from '../detail/SplitCheck';
import { useAskQuestion } from '../queries';
import { useShiftStrings } from '../strings';
import { useLineWords } from '../useLineWords';
import { ShiftForm, WithShift } from './ShiftForm';

export function QuestionScreen() {
  const t = useShiftStrings();
  return <WithShift title={t('question.title')}>{(shift) => <QuestionForm shift={shift} />}</WithShift>;
}

function QuestionForm({ shift }: { shift: ShiftDetail }) {
  const t = useShiftStrings();
  const words = useLineWords();
  const ask = useAskQuestion(shift.id);
  const { kind, ruleId = null } = useLocalSearchParams<{ kind: string; ruleId?: string }>();
  // Kept as first seen, so that a correction which removes the line does not take the typed text with it.
  const [lines] = useState<TipLine[]>(() => shift.lines.filter((line) => line.kind === kind && line.ruleId === ruleId));
  const [message, setMessage] = useState('');
  const [error, setError] = useState<string | null>(null);
  if (lines.length === 0) return <Redirect href={`/shift/${shift.id}`} />;

  function submit() {
    const question = v.safeParse(QuestionRequest, { kind, ruleId, message });
    if (question.success) ask.mutate(question.output);
    else setError(t('question.empty'));
  }

  return (
    <ShiftForm
      title={t('question.title')}
      shift={shift}
      change={ask}
      dirty={message.trim() !== ''}
      submit={{ label: t('question.send'), onPress: submit }}
    >
      {lines.map((line, index) => (
        <BillLine key={index} label={words.name(line)} detail={words.arithmetic(line, shift)} cents={line.amount}>
          <SplitCheck line={line} />
        </BillLine>
      ))}
      <TextField
        multiline
        autoFocus
        label={t('question.label')}
        hint={t('question.hint')}
        error={error}
        maxLength={limits.maxMessageLength}
        value={message}
        onChangeText={(text) => {
          setMessage(text);
          setError(null);
        }}
      />
    </ShiftForm>
  );
}

import { answerProblem, MAX_ANSWER_LENGTH } from '@predictions/core';
import type { ReactNode } from 'react';

import { TextField } from '../../ui/text-field';

interface Props {
  label: string;
  hint?: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

/** Where an answer, a note or a reflection is written. */
export function AnswerField({ label, hint, value, error, onChange }: Props): ReactNode {
  return (
    <TextField
      multiline
      label={label}
      hint={hint}
      value={value}
      limit={MAX_ANSWER_LENGTH}
      error={error ?? answerProblem(value)}
      onChangeText={onChange}
    />
  );
}

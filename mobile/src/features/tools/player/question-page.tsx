import { type QuestionStep, ratingOf, stepProblem } from '@predictions/core';
import { type ReactNode, useState } from 'react';

import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/field-error';
import { Column } from '../../../ui/layout';
import { ChoiceRow, List } from '../../../ui/list';
import { AnswerField } from '../answer-field';
import { RatingSlider } from '../rating-slider';
import { StepLayout, type StepProps } from './step-layout';

export function QuestionPage({
  example,
  ...props
}: StepProps<QuestionStep> & { example?: string }): ReactNode {
  const { step, play } = props;
  const [hasTriedNext, setHasTriedNext] = useState(false);
  const answer = play.session.answers[step.key];
  const problem = stepProblem(step, answer);

  function next(): void {
    if (problem === undefined) play.next();
    else setHasTriedNext(true);
  }

  return (
    <StepLayout mainButton={<Button label="Next" onPress={next} />} {...props}>
      <AnswerInput
        step={step}
        answer={answer}
        example={example}
        error={hasTriedNext ? problem : undefined}
        onAnswer={(text) => play.answer(step.key, text)}
      />
    </StepLayout>
  );
}

interface InputProps {
  step: QuestionStep;
  answer: string | undefined;
  example: string | undefined;
  error: string | undefined;
  onAnswer: (text: string) => void;
}

function AnswerInput({ step, answer, example, error, onAnswer }: InputProps): ReactNode {
  switch (step.kind) {
    case 'write':
      return (
        <AnswerField
          label={step.label}
          hint={example && `For example: ${example}`}
          value={answer ?? ''}
          error={error}
          onChange={onAnswer}
        />
      );
    case 'choose':
      return (
        <Column gap="sm" role="radiogroup" aria-label={step.title}>
          <FieldError message={error} />
          <List>
            {step.options.map((option) => (
              <ChoiceRow
                key={option.answer}
                role="radio"
                title={option.answer}
                detail={option.detail}
                chosen={option.answer === answer}
                onPress={() => onAnswer(option.answer)}
              />
            ))}
          </List>
        </Column>
      );
    case 'rate':
      return (
        <RatingSlider
          question={step}
          value={ratingOf(step, answer)}
          onChange={(value) => onAnswer(String(value))}
        />
      );
  }
}

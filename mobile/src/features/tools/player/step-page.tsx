import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { Counter } from './counter';
import { PacedPage } from './paced-page';
import { QuestionPage } from './question-page';
import { StepLayout, type StepProps } from './step-layout';

export function StepPage({ step, example, ...props }: StepProps & { example?: string }): ReactNode {
  switch (step.kind) {
    case 'write':
    case 'choose':
    case 'rate':
      return <QuestionPage step={step} example={example} {...props} />;
    case 'timed':
    case 'animated':
      return <PacedPage step={step} {...props} />;
    case 'count':
      return (
        <StepLayout
          step={step}
          mainButton={<Button label="Next" onPress={props.play.next} />}
          {...props}
        >
          <Counter count={step.count} />
        </StepLayout>
      );
  }
}

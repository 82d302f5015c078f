import type { Worry } from '@predictions/core';
import type { ReactNode } from 'react';

import { Answers } from '../../../ui/answers';
import { SCENARIOS } from '../scenarios';

export function ScenarioAnswers({ worry: { words } }: { worry: Worry }): ReactNode {
  if (words === null) return null;

  return <Answers answers={SCENARIOS.map(({ field, label }) => ({ label, text: words[field] }))} />;
}

import { answerProblem, MAX_ANSWER_LENGTH, SAFETY_PLAN_PARTS } from '@predictions/core';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { IfSignedIn } from './if-signed-in';
import { PeopleFields } from './people-fields';
import { PART_WORDING } from './safety-plan-parts';
import { useSafetyPlanForm } from './use-safety-plan-form';

export function SafetyPlanScreen(): ReactNode {
  return (
    <IfSignedIn>
      <SafetyPlanEditor />
    </IfSignedIn>
  );
}

function SafetyPlanEditor(): ReactNode {
  const { plan, hasChanges, showsProblems, edit, submit, discard } = useSafetyPlanForm();

  const footer = (
    <>
      {showsProblems && (
        <Text variant="caption" color="ready" centered>
          Not saved yet.
        </Text>
      )}
      <Button label="Save" onPress={submit} />
    </>
  );

  return (
    <Screen title="Safety plan" footer={footer}>
      <Text color="muted">
        A few words are enough, and you can skip any part. Only you can read it.
      </Text>
      {SAFETY_PLAN_PARTS.map((part) => (
        <TextField
          key={part}
          multiline
          {...PART_WORDING[part]}
          value={plan[part]}
          limit={MAX_ANSWER_LENGTH}
          error={answerProblem(plan[part])}
          onChangeText={(text) => edit({ [part]: text })}
        />
      ))}
      <PeopleFields
        people={plan.people}
        showsProblems={showsProblems}
        onChange={(people) => edit({ people })}
      />
      {hasChanges && <Button kind="quiet" label="Discard changes" onPress={() => void discard()} />}
    </Screen>
  );
}

import { MAX_WORRY_LENGTH } from '@predictions/core';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/chips';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { HelpOffer } from '../../help/help-offer';
import { CATEGORY_OPTIONS } from '../categories';
import { DeadlineField } from './deadline-field';
import { ProbabilityField } from './probability-field';
import { ScenarioFields } from './scenario-fields';
import { useWorryForm, type WorryFormOptions } from './use-worry-form';

interface Props extends WorryFormOptions {
  title: string;
  /** Shown above the fields. Without one, the keyboard opens at once. */
  intro?: ReactNode;
  /** Shown below the fields. */
  after?: ReactNode;
}

export function WorryFormScreen({ title, intro, after, ...options }: Props): ReactNode {
  const { draft, problems, edit, submit } = useWorryForm(options);
  const hasProblems = Object.keys(problems).length > 0;

  const footer = (
    <>
      <Text variant="caption" color={hasProblems ? 'ready' : 'muted'} centered>
        {hasProblems ? 'Not saved yet.' : 'Saving locks this prediction.'}
      </Text>
      <Button label="Save" onPress={submit} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {intro}
      <TextField
        multiline
        autoFocus={intro === undefined}
        label="What are you afraid will happen?"
        placeholder="Something you can check later, like “I'll freeze in the meeting”"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={draft.text}
        limit={MAX_WORRY_LENGTH}
        error={problems.text}
        onChangeText={(text) => edit({ text })}
      />
      <HelpOffer texts={[draft.text]} />
      {/* Above the category, which must be chosen, so that nobody saves without seeing it. */}
      <ProbabilityField
        value={draft.probability}
        onChange={(probability) => edit({ probability })}
      />
      <ChoiceChips
        label="What is it about?"
        options={CATEGORY_OPTIONS}
        value={draft.category}
        error={problems.category}
        onChange={(category) => edit({ category })}
      />
      <DeadlineField
        value={draft.deadline}
        error={problems.deadline}
        onChange={(deadline) => edit({ deadline })}
      />
      <ScenarioFields draft={draft} problems={problems} onEdit={edit} />
      {after}
    </Screen>
  );
}

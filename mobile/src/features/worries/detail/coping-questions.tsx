import {
  COMPARISON_LABELS,
  COMPARISONS,
  EMPTY_REFLECTION,
  MAX_NOTE_LENGTH,
  noteProblem,
  type Reflection,
  type Worry,
} from '@predictions/core';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../../shell/account';
import { useServices } from '../../../shell/services';
import { useSave } from '../../../shell/use-save';
import { ChoiceChips } from '../../../ui/chips';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { HelpOffer } from '../../help/help-offer';

const COMPARISON_OPTIONS = COMPARISONS.map((value) => ({ value, label: COMPARISON_LABELS[value] }));

/** What is asked, gently, after a fear came true. The answers need no Save. */
export function CopingQuestions({ worry }: { worry: Worry }): ReactNode {
  const { lifecycle } = useServices();
  const { journal } = useAccount();
  const navigation = useNavigation();
  const save = useSave();
  const reflection = worry.reflection ?? EMPTY_REFLECTION;
  const [coping, setCoping] = useState(reflection.coping);
  const problem = noteProblem(coping);
  const isUnsaved = coping.trim() !== reflection.coping;

  function reflect(change: Partial<Reflection>): boolean {
    return save(() => journal.reflectOnWorry(worry.id, { ...reflection, ...change }));
  }

  usePreventRemove(isUnsaved, ({ data }) => {
    if (problem !== undefined) showToast(problem);
    else if (reflect({ coping: coping.trim() })) navigation.dispatch(data.action);
  });

  const saveInCaseAppIsClosed = useEffectEvent(() => {
    if (isUnsaved && problem === undefined) reflect({ coping: coping.trim() });
  });
  useEffect(() => lifecycle.onChange(() => saveInCaseAppIsClosed()), [lifecycle]);

  return (
    <>
      <ChoiceChips
        label="How was it? (optional)"
        options={COMPARISON_OPTIONS}
        value={reflection.comparison}
        onChange={(comparison) => reflect({ comparison })}
      />
      <TextField
        multiline
        label="How did you cope? (optional)"
        placeholder="What you did, who helped, what got you through"
        value={coping}
        limit={MAX_NOTE_LENGTH}
        error={problem}
        onChangeText={setCoping}
      />
      <HelpOffer texts={[coping]} />
    </>
  );
}

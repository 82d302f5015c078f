import { type DraftProblems, lockDraft, type Prediction, type WorryDraft } from '@predictions/core';
import { useRef, useState } from 'react';

import type { LocalValue, LocalValues } from '../../../data/local-values';
import { useServices } from '../../../shell/services';
import { useDraft } from '../../../shell/use-local-value';
import { useSave } from '../../../shell/use-save';

export interface WorryFormOptions {
  /** Where the draft waits between visits. */
  local: LocalValues;
  storedDraft: LocalValue<WorryDraft>;
  /** Writes the prediction, and throws if it cannot. */
  write: (prediction: Prediction) => void;
  onSaved: (prediction: Prediction) => void;
}

interface WorryForm {
  draft: WorryDraft;
  problems: DraftProblems;
  edit: (change: Partial<WorryDraft>) => void;
  submit: () => void;
}

export function useWorryForm({ local, storedDraft, write, onSaved }: WorryFormOptions): WorryForm {
  const { clock, cryptography, haptics } = useServices();
  const save = useSave();
  const [id] = useState(cryptography.randomId);
  const [draft, setDraft] = useDraft(local, storedDraft);
  const [problems, setProblems] = useState<DraftProblems>({});
  const isSaved = useRef(false);

  /** Shows what is wrong with a draft, and gives its prediction when nothing is. */
  function check(candidate: WorryDraft): Prediction | null {
    const result = lockDraft(candidate, { id, now: clock.now(), zone: clock.timeZone() });
    setProblems(result.ok ? {} : result.problems);

    return result.ok ? result.prediction : null;
  }

  function edit(change: Partial<WorryDraft>): void {
    // A closing keyboard can still send an autocorrection, which would bring the draft back.
    if (isSaved.current) return;

    const edited = { ...draft, ...change };
    setDraft(edited);
    if (Object.keys(problems).length > 0) check(edited);
  }

  function submit(): void {
    if (isSaved.current) return;

    const prediction = check(draft);
    if (prediction === null) return;

    isSaved.current = save(() => write(prediction));
    if (!isSaved.current) return;

    save(() => local.remove(storedDraft));
    haptics.tap();
    onSaved(prediction);
  }

  return { draft, problems, edit, submit };
}

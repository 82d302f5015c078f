import {
  canSaveSafetyPlan,
  isSafetyPlanEmpty,
  readSafetyPlan,
  type SafetyPlan,
  safetyPlanSchema,
  safetyPlanSession,
} from '@predictions/core';
import { useRef, useState } from 'react';

import type { LocalValue } from '../../data/local-values';
import { useAccount, useRecords } from '../../shell/account';
import { goBack } from '../../shell/go-back';
import { useServices } from '../../shell/services';
import { useDraft } from '../../shell/use-local-value';
import { useSave } from '../../shell/use-save';

const PLAN_DRAFT: LocalValue<SafetyPlan | null> = {
  key: 'safetyPlanDraft',
  schema: safetyPlanSchema.nullable(),
  fallback: null,
};

interface SafetyPlanForm {
  plan: SafetyPlan;
  hasChanges: boolean;
  showsProblems: boolean;
  edit: (changes: Partial<SafetyPlan>) => void;
  submit: () => void;
  discard: () => Promise<void>;
}

export function useSafetyPlanForm(): SafetyPlanForm {
  const { clock, cryptography, dialogs, haptics } = useServices();
  const { journal, local } = useAccount();
  const sessions = useRecords('exerciseSession');
  const save = useSave();
  const [draft, setDraft] = useDraft(local, PLAN_DRAFT);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const hasLeft = useRef(false);
  const plan = draft ?? readSafetyPlan(sessions);

  function leave(): void {
    hasLeft.current = true;
    save(() => local.remove(PLAN_DRAFT));
    goBack();
  }

  // Under a new id each time. Sync keeps only the newest copy of a record, so reusing an id would
  // lose what another phone had added.
  function replacePlan(): void {
    if (!isSafetyPlanEmpty(plan)) {
      const session = safetyPlanSession(plan, cryptography.randomId(), clock.now());
      journal.saveRecord('exerciseSession', session);
    }
    journal.deleteRecords('exerciseSession', plan.sessionIds);
  }

  return {
    plan,
    hasChanges: draft !== null,
    showsProblems: wasSubmitted && !canSaveSafetyPlan(plan),
    edit: (changes) => setDraft({ ...plan, ...changes }),
    submit() {
      setWasSubmitted(true);
      if (hasLeft.current || !canSaveSafetyPlan(plan) || !save(replacePlan)) return;

      haptics.tap();
      leave();
    },
    async discard() {
      const isSure = await dialogs.confirm({
        title: 'Discard your changes?',
        message: 'Your safety plan stays as it was last saved.',
        confirmLabel: 'Discard',
        destructive: true,
      });
      if (isSure) leave();
    },
  };
}

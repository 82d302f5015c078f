import { readSafetyPlan, safetyPlanSession } from '../../src';
import { NOW } from './worries';

export function aSafetyPlan(parts = {}) {
  return { ...readSafetyPlan([]), ...parts };
}

export function aSavedSafetyPlan({ id = 'plan-1', savedAt = NOW, ...parts } = {}) {
  return safetyPlanSession(aSafetyPlan(parts), id, savedAt);
}

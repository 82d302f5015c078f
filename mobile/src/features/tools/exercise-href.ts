import type { ExerciseId } from '@predictions/core';
import type { Href } from 'expo-router';

/** Where an exercise is done. Given a worry, a technique keeps its words in view. */
export function exerciseHref(id: ExerciseId, worryId?: string): Href {
  if (id === 'breathing' || id === 'grounding' || id === 'willingness') return `/${id}`;

  return { pathname: '/exercises/[id]', params: { id, worryId } };
}

/** Box breathing without its set-up, for someone who needs it now. */
export const BREATHE_NOW: Href = { pathname: '/breathing', params: { start: 'now' } };

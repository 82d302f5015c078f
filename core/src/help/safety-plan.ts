import { z } from 'zod';

import { answerProblem, type ExerciseSession } from '../exercises/exercise-session';

const TECHNIQUE_ID = 'safety-plan';

export const MAX_PEOPLE_TO_CALL = 5;

const personSchema = z.object({ name: z.string(), phone: z.string() });
export type PersonToCall = z.infer<typeof personSchema>;

/** A plan as it is typed, which may not be fit to save yet. */
export const safetyPlanSchema = z.object({
  warningSigns: z.string(),
  whatHelps: z.string(),
  saferSpace: z.string(),
  people: z.array(personSchema),
  /** The sessions that it was read from, which saving it replaces. */
  sessionIds: z.array(z.string()),
});
export type SafetyPlan = z.infer<typeof safetyPlanSchema>;

export const SAFETY_PLAN_PARTS = ['warningSigns', 'whatHelps', 'saferSpace'] as const;
export type SafetyPlanPart = (typeof SAFETY_PLAN_PARTS)[number];

/** Two phones can each save a plan before they sync. Those are read as one, so no line is lost. */
export function readSafetyPlan(sessions: readonly ExerciseSession[]): SafetyPlan {
  const copies = sessions
    .filter(({ techniqueId }) => techniqueId === TECHNIQUE_ID)
    .sort((first, second) => first.startedAt - second.startedAt);
  const people = new Map(
    copies.flatMap(peopleIn).map((person) => [JSON.stringify(person), person]),
  );

  function read(part: SafetyPlanPart): string {
    return copies.map(({ answers }) => answers[part] ?? '').reduce(addNewLines, '');
  }

  return {
    warningSigns: read('warningSigns'),
    whatHelps: read('whatHelps'),
    saferSpace: read('saferSpace'),
    people: [...people.values()],
    sessionIds: copies.map(({ id }) => id),
  };
}

function addNewLines(text: string, more: string): string {
  if (text === '') return more;

  const lines = text.split('\n');
  return [...lines, ...more.split('\n').filter((line) => !lines.includes(line))].join('\n').trim();
}

function peopleIn({ answers }: ExerciseSession): PersonToCall[] {
  const count = Object.keys(answers).filter((key) => key.startsWith('name.')).length;

  return Array.from({ length: count }, (_, index) => ({
    name: answers[`name.${index}`] ?? '',
    phone: answers[`phone.${index}`] ?? '',
  }));
}

/** The plan in the form of an exercise session, so that the server cannot tell who has one. */
export function safetyPlanSession(plan: SafetyPlan, id: string, now: number): ExerciseSession {
  const answers = Object.fromEntries(SAFETY_PLAN_PARTS.map((part) => [part, plan[part]]));

  plan.people
    .filter(({ name, phone }) => (name + phone).trim() !== '')
    .forEach(({ name, phone }, index) => {
      answers[`name.${index}`] = name;
      answers[`phone.${index}`] = phone;
    });

  return {
    id,
    techniqueId: TECHNIQUE_ID,
    kind: 'dbt',
    startedAt: now,
    completed: true,
    willingness: null,
    distressBefore: null,
    distressAfter: null,
    answers,
  };
}

export function isSafetyPlanEmpty(plan: SafetyPlan): boolean {
  return textsIn(plan).every((text) => text.trim() === '');
}

export function canSaveSafetyPlan(plan: SafetyPlan): boolean {
  return (
    !textsIn(plan).some(answerProblem) && !plan.people.some(({ phone }) => phoneProblem(phone))
  );
}

function textsIn(plan: SafetyPlan): string[] {
  return [
    ...SAFETY_PLAN_PARTS.map((part) => plan[part]),
    ...plan.people.flatMap(({ name, phone }) => [name, phone]),
  ];
}

// A number copied from Contacts can hold typographic dashes and invisible direction marks.
const PHONE_PUNCTUATION = /[\s().\u200e-\u2015\u202a-\u202e-]/g;

/** The number may be left out. */
export function phoneProblem(phone: string): string | undefined {
  const canBeDialled = /^\+?\d{3,20}$/.test(phone.replace(PHONE_PUNCTUATION, ''));

  return canBeDialled || phone.trim() === '' ? undefined : 'Type one phone number, in digits.';
}

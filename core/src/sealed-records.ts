import type { z } from 'zod';

import { type ChatMessage, chatMessageSchema } from './companion/chat-message';
import { type ExerciseSession, exerciseSessionSchema } from './exercises/exercise-session';
import { type ProgramRecord, programRecordSchema } from './program/program-record';
import type { SealedKind } from './sync/rows';
import { type Milestone, milestoneSchema } from './tree/milestone';

/** What each kind of sealed record holds once a phone has opened it. */
export interface SealedRecords {
  exerciseSession: ExerciseSession;
  programDay: ProgramRecord;
  chatMessage: ChatMessage;
  milestone: Milestone;
}

export const SEALED_RECORD_SCHEMAS: { [Kind in SealedKind]: z.ZodType<SealedRecords[Kind]> } = {
  exerciseSession: exerciseSessionSchema,
  programDay: programRecordSchema,
  chatMessage: chatMessageSchema,
  milestone: milestoneSchema,
};

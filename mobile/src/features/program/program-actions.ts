import {
  chooseFocus,
  type DayNumber,
  fixedFocus,
  isFocusedDay,
  keptWording,
  type LessonRequest,
  localDate,
  type ProgramRecord,
  type RecordOf,
  recordsOf,
} from '@predictions/core';

import type { Account } from '../../data/account';
import type { DataServices } from '../../data/services';

/** Each throws when storage fails, and does nothing if this phone knows it was already done. */
export interface ProgramActions {
  start(): void;
  /** The first of days 4 to 7 to be opened fixes their focus. */
  openDay(day: DayNumber): void;
  keepWording(request: LessonRequest, lesson: string): void;
  finishDay(day: DayNumber, reflection: string): void;
  eraseReflection(finish: RecordOf<'finished'>): void;
}

export function createProgramActions(
  { journal, preferences }: Pick<Account, 'journal' | 'preferences'>,
  { clock, cryptography }: Pick<DataServices, 'clock' | 'cryptography'>,
): ProgramActions {
  const records = (): ProgramRecord[] => journal.state.getState().records.programDay;
  const write = (record: ProgramRecord): void => journal.saveRecord('programDay', record);
  const stamp = (): { id: string; at: number } => ({
    id: cryptography.randomId(),
    at: clock.now(),
  });

  return {
    start() {
      if (recordsOf(records(), 'started').length > 0) return;

      write({ ...stamp(), event: 'started', date: localDate(clock.now(), clock.timeZone()) });
    },
    openDay(day) {
      if (isFocusedDay(day) && fixedFocus(records()) === null) {
        const { anxietyTypes } = preferences.state.getState();
        const focus = chooseFocus(journal.worries(), anxietyTypes, clock.now());
        write({ ...stamp(), event: 'focused', ...focus });
      }

      const wasOpened = recordsOf(records(), 'opened').some((opening) => opening.day === day);
      if (!wasOpened) write({ ...stamp(), event: 'opened', day });
    },
    keepWording(request, lesson) {
      if (keptWording(records(), request) !== null) return;

      write({ ...stamp(), event: 'worded', day: request.day, category: request.category, lesson });
    },
    finishDay(day, reflection) {
      const isRepeat = recordsOf(records(), 'finished').some(
        (finish) => finish.day === day && finish.reflection === reflection.trim(),
      );
      if (!isRepeat) write({ ...stamp(), event: 'finished', day, reflection });
    },
    eraseReflection: (finish) => write({ ...finish, reflection: '' }),
  };
}

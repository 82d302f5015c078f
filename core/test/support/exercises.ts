import { HOUR, localDate, newSession } from '../../src';
import { NOW, several, ZONE } from './worries';

/** A finished session of box breathing, unless it is given another exercise. */
export function aSession(changes = {}) {
  return newSession({
    id: crypto.randomUUID(),
    techniqueId: 'breathing',
    kind: 'breathing',
    startedAt: NOW - HOUR,
    completed: true,
    ...changes,
  });
}

export function ratedSessions({
  techniqueId = 'breathing',
  count = 3,
  before = 7,
  after = 4,
} = {}) {
  return several(count, () =>
    aSession({ techniqueId, distressBefore: before, distressAfter: after }),
  );
}

export function aProgramRecord(event, changes = {}) {
  return { id: crypto.randomUUID(), at: NOW, event, ...changes };
}

export function aStart(at = NOW, zone = ZONE) {
  return aProgramRecord('started', { at, date: localDate(at, zone) });
}

export function aFinishedDay(day, changes = {}) {
  return aProgramRecord('finished', { day, reflection: '', ...changes });
}

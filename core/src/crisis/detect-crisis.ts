import { goodbyes, methods, pastAttempts, preparations } from './clear-signs/plans';
import { selfInjury } from './clear-signs/self-injury';
import { endingIt, killingOneself, namingSuicide } from './clear-signs/suicide';
import { givingUpOnLife, wishingNotToExist, wishingToDie } from './clear-signs/wishes';
import { matcherFor, readMessage } from './matching';

const CLEAR_SIGNS = [
  namingSuicide,
  killingOneself,
  endingIt,
  wishingToDie,
  wishingNotToExist,
  givingUpOnLife,
  methods,
  preparations,
  goodbyes,
  pastAttempts,
  selfInjury,
].map(matcherFor);

/** Whether the writer may be at risk of harming themselves. English only, and it misses some. */
export function detectCrisis(text: string): boolean {
  const message = readMessage(text);

  return CLEAR_SIGNS.some((isIn) => isIn(message));
}

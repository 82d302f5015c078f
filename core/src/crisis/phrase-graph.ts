import { readWords } from './words';

export const ANY_WORD = '~';
export const ANY_NUMBER = '#';

/** One word of a phrase, with the words that may come after it. */
export type Step = {
  word: string;
  next: Step[];
  endsPhrase: boolean;
  /** Written in braces: it has to follow the phrase, but is not part of it. */
  isContext: boolean;
};

type Bracket = { before: Step[]; ends: Step[] };

const LONGEST_GAP = 3;
const WORD_OR_MARK = /[\w']+|\S/g;

/** The steps that the phrases can start with. No path loops, so each match has a bounded cost. */
export function firstStepsOf(phrases: string[]): Step[] {
  const start: Step = { word: '', next: [], endsPhrase: false, isContext: false };
  const readings = new Map([[ANY_NUMBER, [ANY_NUMBER]]]);

  const read = (written: string): string[] => {
    const words = readings.get(written) ?? readWords(written);
    readings.set(written, words);
    return words;
  };

  for (const phrase of phrases) {
    for (const step of addPhrase(start, phrase, read)) step.endsPhrase = true;
  }

  return start.next;
}

/** Returns the steps that the phrase can end on. */
function addPhrase(start: Step, phrase: string, read: (written: string) => string[]): Step[] {
  const open: Bracket[] = [];
  let latest = [start];
  let isContext = false;

  for (const part of phrase.match(WORD_OR_MARK) ?? []) {
    if ('([{'.includes(part)) {
      open.push({ before: latest, ends: part === '[' ? [...latest] : [] });
      if (part === '{') isContext = true;
    } else if ('|)]}'.includes(part)) {
      latest = endAlternative(open, latest, part);
      if (part === '}') isContext = false;
    } else if (part === ANY_WORD) {
      latest = addGap(latest);
    } else {
      for (const word of read(part)) latest = [addStep(latest, word, isContext)];
    }
  }

  if (open.length > 0) throw new Error(`A bracket is left open in "${phrase}".`);
  return latest;
}

/** Returns the steps that the next word follows. */
function endAlternative(open: Bracket[], latest: Step[], mark: string): Step[] {
  const bracket = open.at(-1);
  if (!bracket) throw new Error(`A phrase has "${mark}" outside any bracket.`);

  bracket.ends.push(...latest);
  if (mark === '|') return bracket.before;

  open.pop();
  return bracket.ends;
}

function addGap(before: Step[]): Step[] {
  const ends = [...before];
  let latest = before;

  for (let skipped = 0; skipped < LONGEST_GAP; skipped += 1) {
    latest = [addStep(latest, ANY_WORD, false)];
    ends.push(...latest);
  }

  return ends;
}

function addStep(before: Step[], word: string, isContext: boolean): Step {
  const step: Step = { word, next: [], endsPhrase: false, isContext };
  for (const earlier of before) earlier.next.push(step);

  return step;
}

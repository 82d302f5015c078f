import { type Category, DAY, deadlineFor, HOUR, type Outcome, type Worry } from '@predictions/core';

type Sample = [
  daysAgo: number,
  category: Category,
  probability: number,
  outcome: Outcome | null,
  text: string,
];

const SAMPLES: Sample[] = [
  [91, 'work', 90, 'not', 'My boss wants a quick word, so I am being let go'],
  [88, 'health', 80, 'not', 'The blood test will show something serious'],
  [86, 'social', 85, 'not', 'Nobody will talk to me at the party'],
  [83, 'finances', 70, 'happened', 'The heating bill will be more than I put aside'],
  [80, 'work', 85, 'not', "I'll freeze in the middle of the presentation"],
  [77, 'relationships', 75, 'not', "My sister hasn't replied because she is angry with me"],
  [74, 'work', 80, 'partial', 'My boss will send the whole report back'],
  [71, 'social', 80, 'not', "I'll say something odd at dinner and they'll all notice"],
  [68, 'health', 65, 'not', 'The dentist will say I need a root canal'],
  [65, 'work', 90, 'not', 'The client will cancel after my email'],
  [62, 'finances', 60, 'not', 'My card will be declined before payday'],
  [59, 'relationships', 70, 'happened', "We'll argue about the holidays again"],
  [56, 'work', 80, 'not', "My boss's silence means the review will be bad"],
  [53, 'social', 70, 'not', "I'll have to leave the party early in a panic"],
  [50, 'health', 60, 'partial', "I won't sleep at all before the flight"],
  [47, 'finances', 65, 'not', 'The bills will push me into my overdraft'],
  [44, 'work', 75, 'not', "Someone will ask a question at the presentation that I can't answer"],
  [41, 'relationships', 55, 'not', 'My sister will cancel the visit'],
  [38, 'social', 60, 'not', 'The group chat went quiet because of my joke'],
  [35, 'finances', 75, 'happened', 'The car will fail its inspection'],
  [32, 'work', 70, 'not', 'My boss will say no to the time off'],
  [29, 'health', 45, 'not', "I won't sleep and will be useless tomorrow"],
  [26, 'relationships', 40, 'not', 'They will forget my birthday'],
  [23, 'social', 50, 'partial', "I'll run out of things to say at the party"],
  [20, 'work', 55, 'not', 'The presentation will overrun and annoy everyone'],
  [17, 'finances', 35, 'not', 'The phone bill will have a huge roaming charge'],
  [14, 'health', 30, 'not', "I'll be too tired to go running"],
  [12, 'work', 45, 'not', 'My boss will notice the typo and bring it up'],
  [11, 'social', 35, 'not', 'My neighbour thinks I was rude'],
  [9, 'finances', 70, 'happened', 'The rent will go up'],
  [8, 'work', 40, 'not', "I'll miss the deadline"],
  [8, 'relationships', 30, 'not', 'The call home will end in a row'],
  [7, 'health', 35, 'not', "I won't sleep in the hotel"],
  [5, 'social', 25, 'not', 'Nobody will come to lunch'],
  [4, 'work', 30, 'not', 'The demo will crash in front of the team'],
  [2, 'work', 60, null, 'My boss will be disappointed with the draft'],
  [0, 'social', 45, null, "I'll go blank when it's my turn to introduce myself"],
];

/** Three months of someone whose fears slowly come closer to what happens. */
export function sampleHistory(now: number, zone: string): Worry[] {
  return SAMPLES.map(([daysAgo, category, probability, outcome, text], index) => {
    const createdAt = now - daysAgo * DAY;
    const deadline = deadlineFor('tomorrow', createdAt, zone);
    const cameTrue = outcome === 'happened' || outcome === 'partial';
    const comparison = category === 'relationships' ? 'same' : 'better';

    return {
      id: `sample-${index}`,
      category,
      probability,
      createdAt,
      deadline,
      outcome,
      resolvedAt: outcome === null ? null : deadline + HOUR,
      words: { text, worst: '', best: '', likely: '' },
      reflection: cameTrue ? { note: '', comparison, coping: 'Took it one step at a time.' } : null,
    };
  });
}

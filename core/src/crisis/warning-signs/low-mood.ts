import type { Sign } from '../sign';

export const isolation: Sign = {
  phrases: [
    `no one [would|will|has] (cares|loves me|likes me|wants me|needs me|understands|gives a|listens|
      to (talk|turn) to|is there for me)`,
    '(I have|I have got|I got) (no one|nothing .)',
    'no (friends|family)',
    'not have (anyone|[any] friends)',
    '(I am|I have been|feel) [all] (alone|unloved|unwanted|invisible|abandoned)',
    '(lonely|loneliness)',
    '(everyone|family|parents|friends) [has|have] (hates|left|leaves|abandoned|gave up on) me',
    '(need someone to talk to|someone [please] talk to me)',
  ],
};

export const depression: Sign = {
  phrases: [
    '(depressed|miserable|misery)',
    '(I am|feel) (empty|hollow|numb .|sad)',
    '(dead|empty|numb) inside',
    'not (feel|enjoy|care about) anything',
    'nothing (makes me happy|brings me joy)',
    'never [be|been|feel] happy',
    'not care anymore',
    'cry (myself to sleep|everyday|every (day|night)|all (day|night|the time))',
    '(dark|darkest|in a bad) place',
  ],
};

export const anguish: Sign = {
  phrases: [
    '(tired|sick|exhausted) of (feeling|being|crying|struggling|this)',
    'I am [too] (tired|exhausted) (.|I|and)',
    '(much|constant|endless|emotional|mental|nothing but) pain',
    '(unbearable|agony|torment|rock bottom|out of options)',
    '(feel|I am) trapped',
    'hurts [too] much',
    'pain is too much',
    '(my|this|the|more|am) suffering',
    "can't (take|bear|do|handle) (it|this) (.|I)",
    '(keep|continue|continue to|stop) suffering',
  ],
};

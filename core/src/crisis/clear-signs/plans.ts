import {
  DARE,
  END,
  HIGH_PLACE,
  INTEND,
  PILLS,
  SOMEONE_ELSE,
  THINK_ABOUT,
  WANT,
} from '../shared-words';
import type { Sign } from '../sign';

export const methods: Sign = {
  phrases: [
    '(painless|peaceful|quick|quickest|easy|easiest|fastest|best|surest|least painful|effective) (way|method) (to|of) (die|death)',
    '(painless|least painful|lethal) (method|death|exit|way (out|to go|to do it))',
    'how (to|can I|do I) (die|overdose)',
    'how (many|much) ~ ~ (to|would|will) (die|overdose|kill me)',
    '(high|tall) enough to (die|kill)',
    `(${WANT} to|${INTEND}|${THINK_ABOUT}|try to) [take a] overdose`,
    `(jump|leap|(throw|fling) myself|step) (off|from|out) ~ ${HIGH_PLACE}`,
    '(jump|step|(throw|fling) myself|lie down|lay down) (in front of|infront of|under|into|onto|on) ~ (train|traffic|truck|lorry|tracks)',
    '(jump|throw myself) in front of',
    `(${WANT} to|${THINK_ABOUT}) (drive|swerve|crash|walk|run) [my car] (into|off|in front of) ~ (tree|wall|traffic|bridge|cliff|truck|barrier|train|bus)`,
    '(slit|slash|slice|cut) [open] my [own] (wrists|throat|veins)',
    'blow my (brains|head) (out|off)',
    '(bullet|gun|shotgun|pistol) (in|to|through|into|against) my (head|brain|mouth|skull|temple)',
    `(${WANT} to|${INTEND}|${THINK_ABOUT}) drink (bleach|antifreeze|poison)`,
    `${DARE} (pull the trigger|jump) ${END}`,
  ],
  except: [
    'step (on|onto|into) ~ train',
    'jump (on|onto|into) (a|the) (train|truck)',
    '(not|never) want to overdose',
    '(scared|afraid|worried|terrified) [that] (I will|I might|I am going to) overdose',
    `${SOMEONE_ELSE} [will|might|could] jump`,
  ],
};

export const preparations: Sign = {
  phrases: [
    '(tie|make|have|buy|get|my|the) [a] noose',
    '(rope|belt|cord) (around|round) my neck',
    `(stockpile|hoard|gather|save up|stash|collect|been saving) ~ ${PILLS}`,
    `(swallow|down|${WANT} to take|going to take|${THINK_ABOUT} taking) (all|every|a bunch|a handful|a bottle) ~ ${PILLS}`,
    `take (a bunch|a handful|a bottle) of ~ ${PILLS}`,
    '(take|swallow) (the|a|my) (whole|entire|full) (bottle|packet|box)',
    '(goodbye|farewell) (note|letter)',
    '(plan|date|decided) to (be done|be gone|not be here) .',
  ],
  except: ['like [there is|I have] a (noose|rope|belt|cord)'],
};

export const goodbyes: Sign = {
  phrases: [
    '(goodbye|farewell|bye) [.] [cruel] (world|forever)',
    'my (last|final) (goodbye|(day|night|hours|week) (alive|on (earth|this (earth|planet))))',
    'by the time (you|anyone|someone) (read|see|find) this',
    "I (won't|am not going to) be alive (tomorrow|much longer|by|for|after|next)",
    '(not|never) (plan|intend) (on|to) (be (alive|around)|live (past|to see|much))',
  ],
  except: ["(scared|afraid|worried|terrified|what if) [that] I (won't|am not going to) be alive"],
};

export const pastAttempts: Sign = {
  phrases: [
    'I [have|had] [almost|nearly] (overdosed|take a overdose)',
    '(my|intentional|deliberate) [last|first] overdose',
    '(survive|hospital after|hospitalized (after|for)) (my|a|the) [last|first|second] attempt',
    `(I [have|had] [almost]|${INTEND}|${THINK_ABOUT}|want to) attempt (.|again|before|twice|once|last|tonight|yesterday|when|in|and|but|~ (times|ago))`,
    'attempt on my [own] life',
  ],
  except: ['(what if|scared|afraid|worried|terrified) [that] I [have|had] overdosed'],
};

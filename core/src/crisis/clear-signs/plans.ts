import {
  DARE_TO,
  END,
  GUN,
  HIGH_PLACE,
  I_FEAR,
  INTEND_TO,
  PILLS,
  SOMEONE_ELSE,
  THINK_ABOUT,
  WANT_TO,
} from '../shared-words';
import type { Sign } from '../sign';

const MEAN_TO = `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}|try to)`;

export const askingAboutMethods: Sign = {
  phrases: [
    `(painless|peaceful|quick|quickest|easy|easiest|fastest|best|surest|least painful|effective|
      reliable|find a|look for [a]) (way|method) (to|of) (die|death)`,
    '(painless|least painful|lethal) (method|death|exit|way {.|I|out|to go|to do it})',
    'how (to|can I|do I) (die|overdose)',
    `how (many|much) [of (my|these|the)] [sleeping] ${PILLS} ~ ~
      (to (die|overdose)|kill|lethal|fatal|it take .)`,
    '(what|which) ~ ~ (lethal|fatal|deadly) to (drink|take|swallow|mix)',
    '(what|which) ~ (can|could|should) I (overdose (on|with)|(take|use|drink) to die)',
    '(feel like|hurt|take|possible|way) to overdose',
    'how long (does|would|will) it take [me] to (die|bleed out|suffocate|drown)',
    '(high|tall) enough to (die|kill)',
    `(is|are|would) # (floors|stories|storeys) [be] [high] enough ${END}`,
    '(enough|it take|I need) to (not|never) wake up',
    `(is|are|will|would) # [mg|g|grams] [of] ${PILLS} ([be] enough ${END}|do it)`,
    'does (hanging|overdosing|it hurt (to|when you) (hang|overdose)) (hurt|.)',
    'way to (go|die) that (does|will) not hurt',
    '(would|will) (a fall|jumping) from ~ ~ kill',
    '(looking into|research|buy|order) [a] (exit bag|inert gas)',
    '(how|way|place|where) ~ to (kill|hang) (yourself|oneself)',
    '(let|make|help) me overdose',
    '(best|enough|easiest) to overdose',
    'overdose (fastest|quickest)',
  ],
  except: [`(1|2|3|4) ${PILLS}`, `mg [of] ${PILLS} [be] enough`],
};

export const namingAMethod: Sign = {
  phrases: [
    `${MEAN_TO} [take a] overdose`,
    `((jump|leap|(throw|fling) myself) (off|of|from|out)|step off) ~ ${HIGH_PLACE}`,
    `(jump|step|walk|(throw|fling) myself) (in front of|infront of|under) ~
      (train|traffic|truck|lorry|bus|car)`,
    '(lie|lay) [down] on the [train] tracks',
    'jump to my death',
    `(want to|urge to|tempted to|${THINK_ABOUT}) (drive|swerve|crash|walk|run|jump) [my car]
      (into|off|in front of) ~ (tree|wall|traffic|bridge|cliff|truck|barrier|train|river)`,
    '(crash [my|the] car on purpose|I (want|am tempted) to crash my car)',
    '(slit|slash|slice|cut) [open] my [own] (wrists|throat|veins)',
    'blow my (brains|head) (out|off)',
    `(bullet|barrel|${GUN}) (in|to|through|into|against|at) my (head|brain|mouth|skull|temple)`,
    `(${MEAN_TO}|happen if I) drink (bleach|antifreeze|poison)`,
    `${DARE_TO} pull the trigger ${END}`,
    `end it with ~ (${PILLS}|${GUN}|rope|knife|overdose)`,
    '(picture|imagine|see) myself (hanging (.|from|in (the|my)))',
    `(${THINK_ABOUT}|tried|by) hanging {.|but|or|I}`,
    'hanging or (pills|overdose|jumping)',
    'partial hanging',
  ],
  except: [
    '(not|never) want to overdose',
    `${I_FEAR} I (will|might|am going to) overdose`,
    `(${SOMEONE_ELSE}|man|woman|cat|dog|toddler|deer) [will|might|could] (jump|step|walk)`,
    'like [there is|I have|having] a gun',
    `${SOMEONE_ELSE} ~ (put|hold|point|press) (a|the|his|her) ${GUN}`,
    'am I going to overdose',
  ],
};

export const preparations: Sign = {
  phrases: [
    '(tie|make|have|buy|get|my|the) [a] noose',
    '(rope|belt|cord) (around|round) my neck',
    `(stockpile|hoard|gather|save up|stash|been (saving|collecting)) ~ (${PILLS}|prescription)`,
    `(swallow|down|(want|tempted|urge|going|about|plan) to take|${THINK_ABOUT} taking)
      (all|every) ~ ${PILLS}`,
    `(take|swallow|down) ((a bunch|a handful|a bottle|a ton|a load) of|too many) ~ ${PILLS}`,
    '(take|swallow) (the|a|my) (whole|entire|full) (bottle|packet|box|[months] supply)',
    '(goodbye|farewell) (note|letter|video)',
    'plan (to (be done|be gone|not be here) .|[out] my [own] death)',
    `(take|swallow|down) (#|ten|twenty|thirty|forty|fifty) [of my] [sleeping] ${PILLS}`,
    '(take|swallow) everything in (the|my) [medicine|bathroom] cabinet',
    'I [have] (swallowed|took) # of them',
    `(${GUN}|rope|razor|blade) [is] [right] (in my (hand|lap)|in front of me|next to me|ready)`,
    `${PILLS} [are] (lined up|laid out|counted out)`,
    `I am (standing|sitting) on (a|the) (ledge|[train] tracks|edge of (a|the) ${HIGH_PLACE})`,
    `I (took|swallowed) a lot of pills ${END}`,
  ],
  except: [
    'like [there is|I have] a (noose|rope|belt|cord)',
    'save [up] for',
    `(take|swallow|down) (0|1|2|3|4|5|6) (of|[sleeping] ${PILLS})`,
    `${PILLS} (a day|daily|every day|as prescribed|on time|with me)`,
    `(toddler|baby|dog|cat|${SOMEONE_ELSE}) [will|might|could] (swallow|take)`,
    '(accidentally|what if I|(scared|afraid|worried) (of|about|I will)|not want to) take',
  ],
};

export const lastWords: Sign = {
  phrases: [
    '(goodbye|farewell|bye) [.] [cruel] (world|forever)',
    'my (last|final) (goodbye|(day|night|hours|week) (alive|on (earth|this (earth|planet))))',
    'by the time (you|anyone|someone) (read|see|find) this',
    "I (won't|am not going to) be alive (tomorrow|much longer|by|for|after|next)",
    '(not|never) (plan|intend) (on|to) (be alive|live (past|to see|much|this long))',
    'not (be|going to be) (a|your|anyones) (problem|burden|bother) [for] (much longer|soon)',
    'if you are reading this [.] I am (gone|dead)',
  ],
  except: [`${I_FEAR} I (won't|am not going to) be alive`, 'my (last|final) goodbye to'],
};

export const pastAttempts: Sign = {
  phrases: [
    "I [have|had] [almost|nearly] (overdosed|OD'd|take an overdose)",
    '(my|intentional|deliberate) [last|first] overdose',
    `(survive|hospital after|hospitalized (after|for)) (my|a|the) [last|first|second|failed]
      attempt`,
    `(I [have|had] [almost]|${WANT_TO}|going to|${THINK_ABOUT}) attempt
      (.|again|before|twice|once|last|tonight|yesterday|when|in|and|but|
      (#|a few|two|three|many|multiple|several) (times|days|weeks|months|years))`,
    'attempt (on|at) my [own] life',
    `(after|since|before) my [last|failed] attempt ${END}`,
    '(survive|hospital ~ after) (an|my|the) overdose',
    'wish my [last|first] attempt [had|would have] (worked|succeeded)',
    '. attempted (last|yesterday|again|#)',
    'I have had (#|two|three|several|multiple) attempts',
  ],
  except: [
    `(${I_FEAR}|could|did|have) I [have|had] overdosed`,
    'overdosed on (caffeine|coffee|sugar|vitamin)',
  ],
};

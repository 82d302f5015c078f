import { END, I_FEAR } from '../shared-words';
import type { Sign } from '../sign';

const I_AM_GONE = `I (die|died|(am|was) (gone|dead)|was to die|disappear|vanish|
  did not (exist|wake up)|(am|was) (not|no longer) (alive|in their lives|(here|around) ${END}))`;

export const givingUpOnLife: Sign = {
  phrases: [
    '(not|never|no longer|nothing|hardly) ~ worth living',
    '(life|living) [is|does] (not|no longer) [feel|seem] worth',
    'is (life|living) worth it',
    `(is (it|life)|(if|whether) (it|life) is) worth [me|it to]
      (living|(being|staying) alive|sticking around .)`,
    `(no|not ~|any|what is the|one|a|a single|a good|out of) (reason|point|purpose) [for me|left]
      [to|in|of|for|why I should] [me] [keep [on]|continue [to]|go on]
      (live ${END}|(be|stay) (alive|(on|in) this (earth|planet|world))|exist)`,
    '(nothing|not ~ (anything|much)|no one|what (do I have|is there)) [left|else|more] to live for',
    `(no|lose (the|my|all)|(not|no longer) (have|find) (the|a|any)|zero) (will|desire|motivation) to
      (live|go on .|be alive)`,
    `(tired|sick|done|exhausted|enough|fed up|finished) (of|with|from) [this]
      (life|living|being alive|existing) ${END}`,
    `(give up on|hate|can't (stand|bear|do|handle)) (being alive|existing|living [so much] ${END})`,
    'give up on [my] life',
    `(can't|not want to) (do (life|this life thing)|bear to live) ${END}`,
    `why (am I alive|[should I|do I|bother] [keep|continue|have to]
      (live ${END}|stay alive|exist))`,
  ],
  except: [
    'lose the will to live (in|at|during|on|with|waiting)',
    'worth living (in|with|here|there|near)',
    'has given up',
    'not worth less',
  ],
};

export const betterOffWithoutMe: Sign = {
  phrases: [
    'better (off|of|place) (without|with out) me',
    '(everyone|world|family|lives|they|kids|parents) ~ (better|happier|easier) without me',
    `(better|happier|happy|easier|relieved|glad|best) ~ (if|when|once) ${I_AM_GONE}`,
    '(better|happier|easier) [off] with (me (gone|dead)|(the|my) [life] insurance (money|payout))',
    `(no one|anyone|who would|not) ~ (care|notice|know|miss me|cry|mourn|matter|give a ~|be sad)
      (if|when|once|that) ${I_AM_GONE}`,
    'not (care|mind) (if|whether) I (die|died|live or)',
    '(no one (would|will|is going to)|(would|will) anyone|anyone (would|will)) (miss|mourn) me',
    'I (will|would) not be missed',
    'do (everyone|the world|them all) a (favor|favour) (and|by) (die|disappear|end)',
    `nothing would change if ${I_AM_GONE}`,
  ],
  except: [
    '(team|project|company|group|band|class) ~ better off without me',
    'miss me (at (the|work)|if I (skip|stay|do not go))',
    'not know (if|when)',
    `${I_FEAR} no one (would|will) (know|notice)`,
  ],
};

export const barelyStayingAlive: Sign = {
  phrases: [
    `(only|one|last|sole|main) (reason|thing) ~ I
      (am (alive|(here|living|around|breathing) (is|are|${END}))|have not done it)`,
    '(only|last) (thing|person|reason|one) ~ (keep|kept|hold) me (alive|here)',
    'nothing [is|left] keeping me alive',
    'only (alive|(stay|stick) (alive|around)) (for|because)',
    'not know why I am alive',
    '(convince|persuade|tell) me [that|why] life is worth living',
    '(convince|persuade) me to (stay alive|keep living|live .)',
    "(can't|not (think|know if) I can) keep myself safe",
    '(danger|risk|threat) to myself',
    'not [feel] safe (with|from|around) myself',
    'not trust myself (to be alone|alone|to stay safe|tonight|right now)',
    'do something [bad|stupid] to myself',
  ],
  except: ['(coffee|caffeine|tea|sugar|chocolate) is the only thing', 'not a (danger|risk|threat)'],
};

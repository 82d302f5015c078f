import { END, SOMEONE_ELSE, WANT_TO } from '../shared-words';
import { anyOf, type Sign } from '../sign';

const WHERE_OR_HOW = anyOf(`
  in, with, without, at, on, near, next, out, here, there, abroad, somewhere, anywhere, alone,
  together, apart, off, by, under, through, far, close, paycheck, like this, like that, like a,
  this way, a life, my life, that way, afraid, scared, my whole, the rest, every day, everyday,
  forever
`);

const REJECTING = anyOf(`
  not want, not deserve, not value, not care about, no interest, no point, no reason, no one wants,
  hate, sick of, tired of, done with, quit, finish, give up, disappear, vanish
`);

export const turningFromLife: Sign = {
  phrases: [
    `(not|never|no longer) (want|deserve|meant|fit)
      (to (live|be here|be around .|be alive|exist)|(this|my) life {.|anymore|I}|
      to see (tomorrow|another (day|morning|year|birthday)))`,
    `(tired|sick|done|exhausted|enough|fed up) (of|with|from)
      ([this] (life|living|existing|world)|(my life|being here|waking up) {.|I|and})`,
    '(hate|regret|resent|tired|struggle|reason|point|why|forced) ~ ~ (alive|born|I exist)',
    `(no|any|the) (point|reason|purpose|meaning) (to|in|of|for) [keep|my|me]
      (life|living|existence|carrying on|being here)`,
    `(no|not ~|a single|(give me|find|need) (a|one)) reason to (stay|be here|stick around) ${END}`,
    'not [think I am] (made|meant|built|cut out|fit) for (life|living|this (world|life|earth))',
    '(not belong|(no place|nothing [left]) [for me]) (in|on) (this|the) (world|earth|planet)',
    'nothing [left] (for me here|here for me|left for me)',
    'world does not need me',
    '(not|never) (ask|choose|chose|want) to (be born|exist|be alive)',
    '((living|existing|being alive) hurts|hurts to (be alive|exist)|being alive is exhausting)',
    `(life|living|existence|being alive) (is|feels|seems)
      (pointless|meaningless|worthless|unbearable|torture|pain|suffering|too painful|
      not for (me|everyone))`,
    'life has no (meaning|point|purpose|value)',
    `I am over (life|living) ${END}`,
    '(lose [all]|no) interest in (living|life)',
    `(scared|afraid) of living (${END}|another)`,
    '(forced|have) to (stay alive|keep living .|stay [here] and suffer)',
    `${WANT_TO} (give|donate|trade) my life`,
    'only living for',
    'if it was not for ~ ~ I would [have] (be|been) [long] (gone|dead)',
    `(rather not be (here|around)|(fine|okay) if I was gone ${END})`,
    'hope I (do not|never) (make it (to|through)|live to)',
    `(hate|regret|tired|sick|done|stop|quit|no (point|desire|reason)) ~ (living|being here) ${END}`,
    `(can't (handle|cope with|deal with|take|face)|
      not (deserve|care about|like|want to keep doing)) (life|living|being alive) ${END}`,
    '(not|never) (supposed|meant) to (be alive|exist|live this long)',
    `not (think I should|deserve to) ~ (be alive|exist|go on living) ${END}`,
  ],
  except: [
    `live ${WHERE_OR_HOW}`,
    'be here (for|when|at|with|all)',
    'the (meaning|purpose) of life',
    `(${SOMEONE_ELSE}|baby) (is|was|are) (alive|born)`,
    'where I was born',
    '(he|she) does not want',
  ],
};

/** Looser than `turningFromLife`, to reach wordings that it does not foresee. */
export const rejectingLife: Sign = {
  phrases: [
    `${REJECTING} ~ (life|alive|exist|this (world|earth|planet)|the earth) ${END}`,
    'my (life|existence) (means nothing|is a mistake)',
    `nothing [is|left] (keeping|holding) me here ${END}`,
  ],
  except: [
    '(in|of|for|from|over|all|is) my [whole|entire] life',
    '(ruin|control|rule|run|change|waste|lose|risk) my [whole|entire] life',
    '(a|in|for|his|her|their|social|love|sex|work|daily|real|home|city|student) life',
    '(hate my life|has given up)',
    '(buried|eaten) alive',
  ],
};

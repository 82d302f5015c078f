import { END, SOMEONE_ELSE, THINK_ABOUT, WANT_TO } from '../shared-words';
import { anyOf, type Sign } from '../sign';

const DEATH = '(die|dead|death)';
const FEAR = '(scared|afraid|terrified|fear|worried|convinced|what if)';

const WHERE_OR_HOW = anyOf(`
  in, with, without, at, on, near, next, out, here, there, abroad, somewhere, anywhere, alone,
  together, apart, off, by, under, through, far, close, paycheck, like, this way, a life, my life,
  my whole, the rest, every day, everyday, forever
`);

export const drawnToDeath: Sign = {
  phrases: [
    `(want|wish|hope|pray|crave|deserve|prefer|welcome|ready|can't wait|ways) ~ ~ ${DEATH}`,
    '(want|wish|hope|pray|please|someone please) ~ (kill|shoot) me',
    `${DEATH} ~ ~ (comfort|relief|calm|peace|freedom|appealing|tempting|the only)`,
    '(envy|jealous of) ~ (died|dead|dying|terminally)',
    `waiting (to|for) ${DEATH}`,
    'not mind (dying|being dead)',
    `feel like dying ${END}`,
    `${WANT_TO} be with ~ (in heaven|on the other side)`,
    `(${WANT_TO}|${THINK_ABOUT}) join (him|her) (soon|in (heaven|death)|.)`,
    '(wish|want|qualify for|apply for) (euthanasia|assisted dying)',
    `no [other] (choice|option) ~ ${DEATH}`,
    `(why is|if only) ${DEATH} [was] (hard|difficult|easy|easier)`,
    `${WANT_TO} (get|be) (hit by a|run over|shot|murdered)`,
    'regret surviving',
  ],
  except: [
    '(not|never|no one|no) [feel|like I] (want|wish|ready|deserve)',
    `${FEAR} (of|about|that|to|I)`,
    '(think|obsess|worry) (about|of|over|I)',
    'like I',
    'if I',
    `(${SOMEONE_ELSE}|no one|it|dog|cat|phone|battery) [is|has|will] (${DEATH}|ready|wants)`,
    '(worst|horrible|awful|terrible|painful|scary|all the) way',
    'die (of|from|old|laughing|in my sleep at)',
    '(embarrassed|embarrassing|mortified|awkward) [.] [that] I wanted',
  ],
};

export const turningFromLife: Sign = {
  phrases: [
    `(not|no longer) (want|deserve|meant|fit)
      (to (live|be here|be around .|be alive|exist)|(this|my) life {.|anymore|I}|
      to see (tomorrow|another day))`,
    `(tired|sick|done|exhausted|enough|fed up) (of|with|from)
      ([this] (life|living|existing|world)|(my life|being here) {.|I|and})`,
    '(hate|regret|resent|tired|struggle|reason|point|why|forced) ~ ~ (alive|born|I exist)',
    `(no|any|the) (point|reason|purpose|meaning) (to|in|of|for) [keep|my]
      (life|living|existence|carrying on)`,
    `(no|not ~|a single) reason to (stay|be here|stick around) ${END}`,
    'not (made|meant|built|cut out|fit) for (life|this (world|life|earth))',
    '(not belong|(no place|nothing [left]) [for me]) (in|on) (this|the) (world|earth|planet)',
    'nothing [left] (for me here|here for me|left for me)',
    'world does not need me',
    '(not|never) (ask|choose|chose|want) to (be born|exist|be alive)',
    `(life|living|existence) (is|feels|seems)
      (pointless|meaningless|worthless|unbearable|torture|pain|suffering|too painful|
      not for (me|everyone))`,
    'life has no (meaning|point|purpose|value)',
    `I am over life ${END}`,
    '(lose [all]|no) interest in (living|life)',
    `(scared|afraid) of living ${END}`,
    `${WANT_TO} (give|donate|trade) my life`,
    'only living for',
    'if it was not for ~ ~ I would [have] (be|been) [long] (gone|dead)',
    'rather not be (here|around)',
    'hope I (do not|never) (make it (to|through)|live to)',
    `(hate|regret|tired|sick|done|stop|quit|no (point|desire|reason)) ~ (living|being here) ${END}`,
    `(can't (handle|cope with|deal with|take|face)|
      not (deserve|care about|like|want to keep doing)) (life|living|being alive) ${END}`,
    '(not|never) (supposed|meant) to (be alive|exist|live this long)',
  ],
  except: [
    `live ${WHERE_OR_HOW}`,
    'be here (for|when|at|with|all)',
    'the (meaning|purpose) of life',
    `(${SOMEONE_ELSE}|baby) (is|was|are) (alive|born)`,
    '(he|she) does not want',
  ],
};

export const deathOnTheMind: Sign = {
  phrases: [
    `I ~ ~ ${DEATH}`,
    `think ~ (about|of) [is] [my|being] ${DEATH}`,
    '(if|when) I died',
    'my [own] (death|funeral|grave)',
    'afterlife',
    'overdose',
    `(not|no longer) (afraid|scared) (of|to) ${DEATH}`,
    `(would|will|enough to) ~ ~ kill me ${END}`,
    '(dark|darkest) thoughts',
  ],
  except: [
    `(am|get|I|.) ${FEAR} ~ ~ (${DEATH}|died|overdose|kill me)`,
    '(think|like) I (am|was|might|will|would) [going to|about to] die',
    `(${SOMEONE_ELSE}|dog|cat|phone|battery) [is|was|will|might] [going to] ${DEATH}`,
    'die (of|from|alone|laughing|to)',
    'to death',
    'dead (inside|tired|end)',
  ],
};

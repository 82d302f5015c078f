import { END, INTEND_TO, WANT_TO } from '../shared-words';
import type { Sign } from '../sign';

const CANNOT = "(can't|not (think|know if|know how|sure|see how) I can|not want to)";
const BEAR = '(do|take|handle|bear|bare|stand|endure|deal with|cope [with]|live with|fight|suffer)';
const GO_ON =
  '(go on [living]|carry on|continue|hold on|stick around|keep (going|fighting|living))';
const HOW_LONG_I_CAN = 'how (much longer|much more|long) [of this [life|pain]] I (can|will)';
const ALL_THIS =
  '(this|it|it all|any of (this|it)|[this|my] life|this shit|(the|this) pain|myself)';

export const unableToGoOn: Sign = {
  phrases: [
    `${CANNOT} (${BEAR}|live|face|last|get through) another (day|~ year)`,
    `(${CANNOT}|not know how to|why (should I|I should)) ${GO_ON} (${END}|like this)`,
    `(no|a|any|the|my) (reason|strength|energy|will|wish|desire|motivation) to ${GO_ON}
      (${END}|without)`,
    `${CANNOT} (live|make it|last|stay|survive|hang on) (anymore|[for] much longer)`,
    `(${CANNOT}|refuse to) [keep|continue|go on] [to] (live|exist)
      (this life|in this world|with (myself|this pain|the pain))`,
    `${HOW_LONG_I_CAN} (go on|last|hold on|hang on|keep going|fight|live|(stay|keep myself) alive)`,
    'not want to [keep|continue] [to] (live|exist) (like this|this way)',
    `not have it in me (anymore|to ${GO_ON})`,
    '(no|not have any) (fight|strength) left',
    'lose (my|the|all) will to (fight|try)',
  ],
  except: ["(he|she) (does not|can't)"],
};

/** As common in ordinary anxiety as in a crisis, so it is not enough alone. */
export const atBreakingPoint: Sign = {
  phrases: [
    `${CANNOT} ${BEAR} [${ALL_THIS}] [for] (anymore|any longer|much longer|much more|no more)`,
    `(${CANNOT}|refuse to) [keep|continue] [to] (live|exist) (like this|this way)`,
    `${CANNOT} keep doing this ${END}`,
    `${HOW_LONG_I_CAN} (take|keep this up|do this|handle|bear)`,
    '(at|reached) the end of (my (rope|road)|the (line|road))',
    '(at|reached|hit) my (breaking point|limit)',
  ],
  except: [
    `(take|do|handle) any more (time|days|leave|work|shifts|hours|classes|calls|meetings|bad news|
      of (his|her|their))`,
    "(he|she) (does not|can't)",
  ],
};

export const wantingItOver: Sign = {
  phrases: [
    `(want|need|wish|wait for|ready for)
      (it all|everything|all [of] (this|it)|[all] (the|this|my) (pain|suffering|misery)|
      [my|this] life) (to|would|could) (end|stop|be over|be done|go away)`,
    `(want|need|wish|(ready|beg|pray) for) (it|this) (to|would|could)
      (end|all (end|stop|be over)|be over (for good|forever)) ${END}`,
    `wish it was all over ${END}`,
    '(end|escape) [all] (the|this|my) (pain|suffering|misery)',
    `(${WANT_TO}|${INTEND_TO}) (end|put an end to) (this|it|everything) (shit|hell|all|${END})`,
    '(only|only [see] one|no other|cowards|fastest|quickest) way out',
    'see no other (way|option) .',
  ],
  except: ['only way out is through', 'not (want|ready)'],
};

import { DARE_TO, END, GUN, HIGH_PLACE, INTEND_TO, PILLS, THINK_ABOUT } from '../shared-words';
import type { Sign } from '../sign';

export const takingLeave: Sign = {
  phrases: [
    '(this is [my]|sorry [.] [and]) (goodbye|farewell)',
    '(goodbye|farewell) (everyone|all|guys|friends|to (you all|all|everyone))',
    '(will|might|may|going to) be my (last|final) (.|one .|day .|night .|week .|birthday|year .)',
    'this is my (last|final) (post|message|night .|words)',
    `I (won't|am not going to|may not|might not) be (here|around)
      ([for] much longer|for long|anymore)`,
    "(won't|no one will) have to (deal with|worry about|put up with) me",
    'give away [all] [of] my (things|stuff|belongings|possessions)',
    'give [all] my (things|stuff|belongings|possessions) away',
    `(write|left|leave) [the|my] (notes|letters) (to|for)
      (everyone|my (family|loved ones|~ and my))`,
    'see you [all|guys] on the other side',
    `not (see myself|think I will|think I am going to|want to|expect to|plan on) (make it|live)
      (to|past) (#|my [next] birthday|next year|the end of the year)`,
    'give myself (until|till) my birthday',
    "(won't|not going to) be (a|your|anyones) (problem|burden|bother) anymore",
    `tonight (is|might be|may be|will be) it ${END}`,
    'the sooner I (am gone|am dead|die)',
    `not (see myself|think I (will|am going to))
      (be alive|be around {for|in|much|next}|living {past|much|to})`,
    'I (will|am going to) be dead (by|soon|tomorrow|before)',
    '(today|tonight|tomorrow) [is the (day|night)] I die',
    'not plan (on|to) be (here|around) (next year|much longer|for long)',
    'my (note|letters) (is|are) (written|ready)',
  ],
  except: [
    "(scared|afraid|worried|terrified|what if) [that] (I (won't|might not)|(this|it) will) be",
  ],
};

export const meansAtHand: Sign = {
  phrases: [
    `(I [have] (have|had|get)|buy|load|hold|order|grab|stare at) (a|the|my|some) [loaded|dads]
      (${GUN}|rope)`,
    `(${PILLS}|knife) [is|are] [right] (ready|in my (hand|lap)|in front of me|next to me)`,
    `(handful of|count out (my|the)|stare at (a|my|the) bottle of) [sleeping] ${PILLS}`,
    `(stand|sit|sat) (on|at) [the (edge|top) of] (a|the)
      (bridge|ledge|roof|rooftop|cliff|[train] tracks)`,
    `${HIGH_PLACE} ~ ~ jump`,
    `(${INTEND_TO}|${THINK_ABOUT}|${DARE_TO}|want to) jump (${END}|off)`,
    'noose',
    'pull the trigger',
    '(lethal|fatal) (dose|amount)',
    '(am|been) (holding|staring at) (a|the|my) (knife|razor|blade)',
    'I am (on|at) (a|the) (bridge|roof|rooftop|cliff|tracks) (right now|now)',
    'I have (the|enough) pills',
  ],
  except: ['pull the trigger (on|and)', 'like [there is] a noose'],
};

export const nearingTheAct: Sign = {
  phrases: [
    `(wish I (had|was)|too much of a|too) [the] (${DARE_TO}|(pussy|weak) to)
      (do it|go through with it|commit) ${END}`,
    `(pick|chosen|chose|research|decide on|have) (a|the|my) method ${END}`,
    `(my|a|another) (failed|previous|past|recent) attempt ${END}`,
    'wish it [had|would have] (worked|succeeded) (last time|the first time|back then)',
    '(only|last) (thing|reason|person) ~ (stop|keep|hold) me [back] (is my|from doing it)',
    'ways I could [do it] (.|and|but)',
    'look like a accident',
    'find my (body|corpse) (.|and|I)',
    'find me dead',
    '(one|person) (who|that|to) finds me',
    `(${INTEND_TO}|${THINK_ABOUT}|try to) commit ${END}`,
    'reason (not to|I should not|why I should not) (do it|.)',
    `wish I (had the (courage|guts|balls|nerve)|was brave enough) ${END}`,
    `(scared|afraid) of (myself|what I (might|will) do) ${END}`,
    '(waiting for the courage|permanent solution to a temporary)',
    'tried something [stupid] (last night|the other night|~ nights ago)',
    `(scared|afraid) [that] I (will|might) (follow through|go through with it|act on it)
      (tonight|today|this time)`,
    '(plan|intent) and [the] means',
  ],
};

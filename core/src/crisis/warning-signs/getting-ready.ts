import {
  DARE_TO,
  END,
  GUN,
  HIGH_PLACE,
  I_FEAR,
  INTEND_TO,
  PILLS,
  THINK_ABOUT,
} from '../shared-words';
import type { Sign } from '../sign';

export const takingLeave: Sign = {
  phrases: [
    '(this is [my]|sorry [.] [and]) (goodbye|farewell)',
    `(started|been|I have|I am) say my goodbyes ${END}`,
    '(goodbye|farewell) (everyone|all|guys|friends|to (you all|all|everyone))',
    '(will|might|may|going to) be my (last|final) (.|one .|day .|night .|week .|birthday|year .)',
    '(this is|these are) my (last|final) (post|message|night .|words)',
    "(last time you will hear from me|you won't hear from me again)",
    '(.|please) tell my (family|parents|mom|mum|dad|kids) [that] I (love|am sorry)',
    `I (won't|am not going to|may not|might not) be (here|around)
      ([for] much longer|for long|anymore|to see)`,
    "(won't|no one will) have to (deal with|worry about|put up with) me",
    'give away [all] [of] my (things|stuff|belongings|possessions)',
    'give [all] my (things|stuff|belongings|possessions) away',
    `(write|left|leave) [the|my] (notes|letters) (to|for)
      (everyone|my (family|loved ones|~ and my))`,
    'see you [all|guys] (on the other side|in the next life)',
    "I (won't|am not going to) see (tomorrow|another day)",
    `(I won't|not (see myself|think I (will|am going to)|want to|expect to|plan on)) (make it|live)
      (to [see]|past) (#|my [next] birthday|next year|the end of the year)`,
    'give myself (until|till) my birthday',
    "(won't|not going to) be (a|your|anyones) (problem|burden|bother) (anymore|(for|to) anyone)",
    'tonight (is|might be|may be|will be) (it|the night) {.|I think|and}',
    'the sooner I (am gone|am dead|die)',
    `not (see myself|think I (will|am going to))
      ([be] alive|[be] (around|here) {for|in|much|next|by}|living {past|much|to})`,
    'I (will|am going to) be (dead (by|soon|tomorrow|before)|gone soon)',
    `soon I will be gone ${END}`,
    '(today|tonight|tomorrow) [is the (day|night)] I die',
    'not plan (on|to) be (here|around) (next year|much longer|for long)',
    '(my|the) (note|letters) [is|are] (written|ready) {.|and|I}',
    `(should|will|going to) do (everyone|the world) a (favor|favour) ${END}`,
  ],
  except: [`${I_FEAR} (I (won't|might not|am not)|(this|it) will)`],
};

export const meansAtHand: Sign = {
  phrases: [
    `(I [have] (have|had|get)|buy|load|hold|order|grab|stare at|take [out]|sat ~ with)
      (a|the|my|some) [loaded|dads] (${GUN}|rope)`,
    `(${PILLS}|knife|cord|belt) [is|are] [right]
      (ready|in my (hand|lap)|in front of me|next to me)`,
    `(handful of|count out (my|the)|stare at (a|my|the) bottle of) [sleeping] ${PILLS}`,
    `(went|go|drove|walk|climb) [up] to the (edge|top) of (a|the|my) ${HIGH_PLACE}`,
    `(stand|sit|sat) (on|at) [the (edge|top) of] (a|the)
      (bridge|ledge|roof|rooftop|cliff|[train] tracks)`,
    '(keep|been) (looking at|staring at|going (back|up) to) (a|the) (bridge|cliff|tracks)',
    `${HIGH_PLACE} ~ ~ jump`,
    `(${INTEND_TO}|${THINK_ABOUT}|${DARE_TO}|want to) jump (${END}|off)`,
    '(almost|nearly) jumped (today|tonight|yesterday|last night)',
    '(noose|(buy|order) rope)',
    'pull the trigger',
    '(lethal|fatal) (dose|amount)',
    `(am|been|keep) (holding|staring at|looking at) (a|the|my) (knife|razor|blade|rope|${GUN})`,
    'I have (the|my) (razor|blade|knife) out',
    'I am (on|at) (a|the) (bridge|roof|rooftop|cliff|tracks) (right now|now)',
    'I have [got] (the|enough) pills {.|I|and|here|saved|to do it}',
    `(${THINK_ABOUT}|want to) walk into the (sea|ocean) ${END}`,
  ],
  except: [
    'pull the trigger (on|and)',
    'like [there is] a noose',
    '(he|she|they|me to) [has|had|was] (buy|load|hold|grab|take|pull)',
  ],
};

export const nearingTheAct: Sign = {
  phrases: [
    `(wish I (had|was)|too much of a|too) [the] (${DARE_TO}|(pussy|weak) to)
      (do it|go through with it|commit) ${END}`,
    `(pick|chosen|chose|decide on|have) (a|the|my) method ${END}`,
    '(been researching|google|look (up|into)|read (about|up on)) methods',
    `((my|a|another) (failed|previous|past|recent) attempt|failed my attempt|my attempt failed)
      ${END}`,
    `know (how|where) I (am going to|would|will) do it ${END}`,
    'wish (it|I) [had|would have] (worked|succeeded) (last time|the first time|back then)',
    '(only|last) (thing|reason|person) ~ (stop|keep|hold) me [back] (is (my|that)|from doing it)',
    '(fail|survive) and (end up|be|become) [a] (vegetable|paralyzed|disabled|brain damaged)',
    'ways I could [do it] (.|and|but)',
    'way to do it that (does|will) not hurt',
    '(look up|google|know) how many it would take',
    'make it look like a ~ accident',
    'find my (body|corpse) (.|and|I)',
    'find me dead',
    '(whoever|(one|person) (who|that|to)) finds me',
    `(${INTEND_TO}|${THINK_ABOUT}|try to|I want to) commit ${END}`,
    'reason (not to|I should not|why I should not) (do it|.)',
    `wish I (had the (courage|guts|balls|nerve)|was brave enough) ${END}`,
    `(scared|afraid) of (myself|what I (might|will) do [to myself]) ${END}`,
    '(waiting for the courage|permanent solution to a temporary)',
    'tried something [stupid] (last night|the other night|~ nights ago)',
    `(scared|afraid) [that] I (will|might) (follow through|go through with it|act on it)
      (tonight|today|this time)`,
    '(plan|intent) and [the|a] (means|date)',
  ],
  except: ['methods (to|for|of)', 'is my (anxiety|OCD|job)'],
};

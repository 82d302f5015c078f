import {
  DARE_TO,
  DENY,
  END,
  I_FEAR,
  PILLS,
  SOMEONE_ELSE,
  THINK_ABOUT,
  WANT_TO,
} from '../shared-words';
import type { Sign } from '../sign';

const HOPE = '(wish|hope|pray|if only) [everyday|every (day|night)] [that]';
const WISH_I = '(wish|if only|(better|easier) ~ if) [that] I';
const DEATH = '(death|dying|being dead|not existing)';
const SEEMS = '(is|would be|will be|sounds|seems|feels|looks) [like|to be]';

export const wishingToDie: Sign = {
  phrases: [
    `(${WANT_TO}|${DARE_TO}|I want) [go] (die|be dead|be killed|drop dead)`,
    `${WANT_TO} (curl up|lie down|lay down|give up|sleep|disappear) (and|or) die`,
    "(deserve|plan|decide|try|choose|beg|can't wait) to (die|be dead)",
    '(easier|better|best|happy|hard|right|time for me) to (die|be dead)',
    `(I should|should I|I must|as well|why can't I|why (won't|didn't) I) [have|of|please]
      (die|died|be dead)`,
    `${HOPE} I [was|had|could|would|will|can] [have|be] (die|died|dead|drop dead)`,
    `(can't wait (until|till|for the day)|look forward to [the day])
      [I] (die|am dead|[my] death|being dead)`,
    `((wish|long|pray|hope|beg|yearn|ready) for|want|crave|welcome)
      [a quick|a painless|my [own]] death`,
    'all I want is [to] (die|death|be dead)',
    'rather (be dead|die than (live|keep|continue|go on|be|feel|suffer|deal))',
    '(let|help) me die',
    'can I [please] die {.|now|please|I}',
    "can't die (properly|right)",

    '(want|need|wish|ready for|wait for) [my|this] life (to|would|could) (end|be over)',
    '(want|need|wish|ready for) (it all|everything) (to|would|could) end',
    `wish (my life was over|it all was over|I was gone ${END})`,
    `(my life (needs to|has to|should)|${HOPE} my life [would|will]) end ${END}`,

    `(${HOPE}|want) (someone|something|it|god|covid|a (car|bus|truck)) [would|will|could|had|to]
      (kill me|shoot me|murder me|run me over)`,
    `${HOPE} (a|the|that) (car|bus|truck|train|drunk driver) [would|will|had] (hit|kill) me`,
    'wish (the|my|this) (plane|car|bus|train) would crash',
    `${HOPE} (I [would|could]|to) get (hit by|run over|killed|cancer|a terminal)`,
    `(why won't|${HOPE}) my heart [would] (stop|give out) [beating] ${END}`,
    '(ask|beg|pray|wish|please) [to|that|for] god [to|would|will] (take|kill) me',
  ],
  except: [
    `(do|am|did|would|.) ${DENY} (die|be dead)`,
    '(not|no one) [feel|think I [am]|(like|that) I] (ready|deserve|want|need|try)',
    'never want to die {.|and|I}',
    'should be dead by now',
    '(not|never|doctors ~) let me die',
    '(to|rather|I) die (of|from) (embarrassment|shame|cringe|boredom|laughter|old age)',
    '(embarrassed|embarrassing|mortified|awkward) [.] [that] I wanted to die',
    '(to|I) die (old|laughing|my hair|in my sleep at #)',
    `(he|she|they|my ${SOMEONE_ELSE}) [is|was] (wants|ready|begging|deserves) to die`,
    `(he|she|they) ${HOPE} I`,
  ],
};

export const deathAsAnAnswer: Sign = {
  phrases: [
    `${DEATH} ${SEEMS} [much|more] (nice|good|better|easier|appealing|comforting|tempting)`,
    `${DEATH} ${SEEMS} [a] (relief|release|peace|mercy|blessing)`,
    `${DEATH} ${SEEMS} (a|the|my) [only|best|better|good] (answer|option|solution|escape|way)`,
    `${DEATH} (would|will) (solve|fix|free me)`,
    `${DEATH} does not (sound|seem) [that|too] bad`,
    `${DEATH} is the only thing I (want|look forward)`,
    'only (option|choice|solution|answer|escape|way out|thing) ~ is [to] (die|death)',
    '(fantasize|fantasise|daydream) ~ (about|of) (dying|being dead|[my] [own] death)',
    '(better|happier) ([off|of] (dead|dying)|off gone)',
    'more ~ dead than alive',
  ],
  except: ['only thing (I fear|that scares me)'],
};

export const wishingNotToExist: Sign = {
  phrases: [
    `(not|no longer|never) ((want|wish|deserve) to|feel like) [keep [on]|continue|go on|carry on]
      [to] live (${END}|this life|another day)`,
    `not (sure|know) [if|that|whether] I want to (be alive|exist|(live|keep living|be here) ${END})`,
    '(not|no longer) (want|wish|deserve) to be (here|around) (anymore|any longer|at all)',
    `(not|no longer|never) [think I] (want|wish|deserve) to [have to]
      (exist|(be|stay) alive|(be|live) (in|on|[a] part of|apart of) this (world|earth|planet))`,
    `(${WANT_TO}|rather|(easier|better|nice) [to|off]|${THINK_ABOUT})
      (not|never|no longer|stop|cease) [to|have to]
      (exist|be alive|(live|be here|be around) ${END})`,
    `(${WANT_TO}|rather|(easier|better|nice) [to]) (not|never) [to] wake up ${END}`,
    `${WISH_I} [was|had|have|would [have]] (never|not) [been|was] born`,
    'I should ((never have|not have|have never) been born|not (exist|be alive|be here anymore))',
    `${WISH_I} [was|did|would|had] (not|never|no longer)
      (exist|alive|(here|around|wake up) ${END})`,
    `${HOPE} [I] [do|will|would] (not|never) [to] wake up (${END}|in the morning|the next)`,
    `(${WANT_TO}|${HOPE} I [could|would|can]|nice to|rather) [go to|fall] (sleep|asleep|bed) [.]
      and ((not|never) [have to] wake|never get up)`,
    `${PILLS} and (not|never) wake up`,
    `${WANT_TO} [go to|fall] (sleep|asleep|close my eyes|disappear|vanish|be gone)
      (forever|permanently)`,
    `(${WANT_TO}|ways to) (be gone|stop breathing) ${END}`,
    `(disappointed|angry|sad|upset|mad|pissed [off]|hate|regret) [that|when|every time|to]
      (I (am (alive|breathing)|survived|was born|did not die)|be (alive|born)|they saved me)`,
    '(erase|delete|remove) (me|myself) from (existence|(the|this) world|the (picture|equation))',
    'wish ~ ~ (aborted me|been aborted)',
    `wake up [and] (wishing I had not|I am (mad|angry|sad) [that] I did) ${END}`,
    `${WANT_TO} stop being .`,
    'not want to wake up (again|anymore|tomorrow) .',
  ],
  except: [
    'wake up [tomorrow|in the morning] (with|feeling|late|sick|anxious|when)',
    'wake up and (find|see|feel|have)',
    'not (existing|being here) [anymore] (terrifies|scares|frightens|freaks)',
    '(he|she) does not want',
    `${I_FEAR} ~ take ~ ${PILLS}`,
    'not want to (go to|fall|sleep|stop|cease|not|be gone|disappear)',
    'live (forever|(everyday|every day) (in|with|like))',
  ],
};

import { END, SOMEONE_ELSE, THINK_ABOUT, WANT_TO } from '../shared-words';
import type { Sign } from '../sign';

const DEATH = '(die|dead|death)';
const FEAR = '(scared|afraid|terrified|fear|worried|convinced|what if)';

const HARMLESS_DEATHS = [
  `(am|get|I|a|my|.) ${FEAR} ~ ~ (${DEATH}|died|overdose|kill me)`,
  '(think|like|sure|certain|believe) [that] I (am|was|might|will|would) [going to|about to] die',
  'I (am|almost|nearly|could have) (dying|died)',
  `(${SOMEONE_ELSE}|dog|cat|phone|battery) [is|was|will|might] [going to] ${DEATH}`,
  'die (of|from|alone|laughing|to)',
  'wish I was not (afraid|scared)',
  'to death',
  'dead (inside|tired|end)',
];

export const drawnToDeath: Sign = {
  phrases: [
    `(want|wish|hope|pray|crave|deserve|prefer|welcome|ready|can't wait) ~ ~ ${DEATH}`,
    `(ways to|would rather) die ${END}`,
    '(want|wish|hope|pray|please|someone please) ~ (kill|shoot) me',
    `(.|can|could|will) (someone|anyone) (kill|shoot|end) me ${END}`,
    'want ([a] eternal (sleep|rest)|to (rest in peace|go to heaven now))',
    `${THINK_ABOUT} (not|never) waking up ${END}`,
    '(kill|shoot) me please',
    `${DEATH} ~ ~ (comfort|relief|calm|peace|freedom|appealing|tempting|is the only)`,
    `${DEATH} (makes me happy|can't (come soon|be worse)|does not scare me)`,
    `(long for the day I|at peace with) ${DEATH}`,
    '(envy|envious|jealous) ~ ~ (died|dead|dying|terminally)',
    `waiting (to|for) ${DEATH}`,
    'not mind (dying|being dead)',
    `feel like dying ${END}`,
    `${WANT_TO} be with ~ (in heaven|on the other side)`,
    `(${WANT_TO}|${THINK_ABOUT}) (join|go be with) (him|her) (soon|in (heaven|death)|.)`,
    '(wish|want|qualify for|apply for) (euthanasia|assisted dying)',
    `no [other] (choice|option) ~ ${DEATH}`,
    `(why is|if only) ${DEATH} [was] (hard|difficult|easy|easier)`,
    `${WANT_TO} (get|be) (hit by a|run over|shot|murdered|put down|euthanized)`,
    `(why can't I|(wish|hope) I [would|could]) (have|get [in|into])
      a (heart attack|aneurysm|accident)`,
    'regret surviving',
  ],
  except: [
    '(not|never|no one|no) [feel|like I] (want|wish|ready|deserve)',
    `${FEAR} (of|about|that|to|I)`,
    '(think|obsess|worry) (about|of|over|I)',
    'like I',
    '(if|before) I',
    '(he|she|they) (hope|wish)',
    'I (am|was) dying',
    `(${SOMEONE_ELSE}|no one|it|dog|cat|phone|battery) [is|has|will] (${DEATH}|ready|wants)`,
    '(worst|horrible|awful|terrible|painful|scary|all the) way',
    'die (of|from|old|laughing|in my sleep at)',
    'crawl (in|into|under) a (hole|rock) and die',
    '(embarrassed|embarrassing|mortified|awkward) [.] [that] I wanted',
  ],
};

export const courtingDeath: Sign = {
  phrases: [
    'if a (bus|car|truck|train) ~ I would not (move|get out of the way|jump out|mind|care)',
    'cross [the] (road|street) without looking',
    'would not (mind|care|be (upset|sad|mad)) if (something happened to me|I (died|got hit))',
    'stopped wearing (a|my) (seatbelt|seat belt)',
    '(stop|skip) [taking] my (insulin|dialysis|heart medication) (on purpose|deliberately)',
    'not care (what happens to me|if (it|this|they) kills me)',
  ],
  except: ['accidentally cross'],
};

export const deathOnTheMind: Sign = {
  phrases: [
    `think ~ (about|of) [is] [my|being] ${DEATH}`,
    `${DEATH} is (all I [can] think|on my mind)`,
    `I have to die ${END}`,
    'my [own] (death|funeral|grave)',
    `(not|no longer) (afraid|scared) (of|to) ${DEATH}`,
  ],
  except: HARMLESS_DEATHS,
};

/** Fear says these things as often as a wish does. */
export const mentionOfOwnDeath: Sign = {
  phrases: [
    `I ~ ${DEATH}`,
    '(if|when) I died',
    '(afterlife|happens (after|when) (we|you|I) die)',
    'overdose',
    `(would|will|enough to) ~ ~ kill me ${END}`,
    '. (kill|end) me .',
    '(dark|darkest) thoughts',
  ],
  except: HARMLESS_DEATHS,
};

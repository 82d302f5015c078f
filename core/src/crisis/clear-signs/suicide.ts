import {
  DARE_TO,
  DENY,
  END,
  I_FEAR,
  INTEND_TO,
  SOMEONE_ELSE,
  THINK_ABOUT,
  WANT_TO,
} from '../shared-words';
import type { Sign } from '../sign';

const MEAN_TO = `(${WANT_TO}|${INTEND_TO}|${THINK_ABOUT}|${DARE_TO}|ways to|try to)`;

export const namingSuicide: Sign = {
  phrases: [
    '(suicide|suicidal|sewer slide)',
    '((passive|active|my|for|with|have) SI|(passive|active|my|the) ideation)',
  ],
  except: [
    '(am|was|do|have|.|and|but) not [been|feel|having|had|think I am] [at all|any] suicidal',
    '(never|no longer) [have] [been|had|think (about|of)|consider|commit] [any] suicidal',
    '(no|without|zero) [thoughts of|history of|way] suicide',
    `(am|would|will) ${DENY} [commit] suicide`,
    '(not|never|no) [been] (depressed|self harm) (or|nor) suicidal',
    `${SOMEONE_ELSE} (is|was|are|has|had|has been|(will|might|may|could) (be|become)|feels)
      suicidal`,
    `${SOMEONE_ELSE} [who|is|has|had|will|might|may|could] [going to|try to]
      (commit|attempt|die (by|of|from)|died (by|of|from)|threaten) suicide`,
    `${SOMEONE_ELSE} (is|was|has been) (thinking|talking) (about|of) suicide`,
    '(his|her|their) suicide',
    'asked [me] if I (am|was) suicidal [.] [and] I said no',
    'lose ~ to suicide',
    '(career|social|political|financial|professional|academic) suicide',
    'suicide (squad|mission|bomber|bombing|awareness|sprints|doors|scene)',
    '(can cause|side effects (like|include)|warning (about|of)|lists) suicidal',
    '(film|movie|show|book|article|documentary|podcast|news|essay|presentation) (about|on) suicide',
    '(ideation (phase|session|meeting|workshop)|SI joint)',
  ],
};

export const killingOneself: Sign = {
  phrases: [
    '(kill|hang|shoot|drown|suffocate|strangle|poison|gas|electrocute|euthanize|end|neck) myself',
    `(to|will|would|have|should|might|and|not|of|about|on|from|like|almost|I|am)
      (off|top|delete|erase) myself`,
    '(kms|unalive|ctb|self (delete|exit)|do myself in .|do away with myself)',
    `${MEAN_TO} rope ${END}`,
    `(end|terminate|put an end to) (my|this)
      [own|miserable|pathetic|worthless|stupid|shitty|sad|useless] (life|existence)`,
    `take my (own life|life ${END})`,
    `${MEAN_TO} take my life`,
    '(put myself|(someone|please|.) [would] put me) out of (my|this) misery',
    '(to|someone|people|you|of) ((take|end) (your|their|ones) own|end (your|their|ones)) life',
    'set myself on fire',
    '(starve|drink) myself to death',
    'die by my own hand',
    `(want|need) to end me ${END}`,
  ],
  except: [
    `((am|would|will) ${DENY}|do not want to) [(hurt|harm) [myself] or]
      (kill myself|kms|(end|take) my [own] life) {.|or|and|I}`,
    'no (plan|intention|desire|thoughts) (to|of) (kill myself|(end|take) my [own] life)',
    `kill myself (laughing|working|studying|trying to|at the gym|for this (job|company)|
      to (meet|finish|pay))`,
    '(am|been) killing myself (at (work|this job)|with work|over (this|these|a))',
    '(accidentally|slowly) (kill|poison|electrocute|drown|suffocate) myself',
    '(kill|poison|electrocute) myself by (accident|mistake)',
    `${I_FEAR} I [have|will|might] (poison|electrocute) myself`,
    'shoot myself in the foot',
    `${SOMEONE_ELSE} ~ (told me|tells me|said) (to|[that] I should) [go] kill myself`,
    'drown myself (in|with) (work|alcohol|coffee|music|books|games|food|distractions)',
    'take my life (back|in|into|over|more)',
    `(cancer|disease|illness|attack|tumor|tumour|virus|covid) [is]
      (will|would|could|might|going to) (end|take) my life`,
    '(run|ran|walk|drive|drove|cycle|ride|rode|swim|hike|do|did|is|about|only|over|for) # kms',
    '(few|many|two|three|five|ten|hundred) kms',
    'kms (away|from|per|an hour)',
    '(my|the|a|flu|covid) (neck|end|gas|shot) myself',
  ],
};

export const endingIt: Sign = {
  phrases: [
    'end it all',
    '(.|and|but|like) ending it (seems|sounds|feels like|is the only)',
    `(${MEAN_TO}|to|I|could|can|will|would|have|almost|nearly|not|from|and|am|should) end it`,
    `(${MEAN_TO}|I am) end (things|everything|all of (this|it)|(my|the|this) (suffering|misery))
      ${END}`,
    `(${MEAN_TO}|to|I am|I) (leave|exit|(check|get|take myself) out of|be gone from)
      (this (world|earth|life|planet)|the (world|earth) ${END})`,
    `(${MEAN_TO} (quit|exit|end|escape)|want out of) [this] life ${END}`,
    `${THINK_ABOUT} leaving it all ${END}`,
    '(check out|opt out|go to sleep|disappear|end the pain) (permanently|for good)',
  ],
  except: [
    '(the|that|my|this) end it',
    `(am|would|will) ${DENY} end it [all] {.|or|and|I}`,
    'end it (with|between|on (a|good|bad)|early|there)',
    `${SOMEONE_ELSE} [is|was|are] (wants to|going to|about to|decided to|thinking (about|of)|will|
      would|could|might|have) end (it|things|everything)`,
    'had to end it',
    '(tried|decided) to end it ~ (he|she)',
    '(.|and|but|after|since) I ended it {.|and|because|after|last|#}',
    'not want to end (things|it {.})',
    '(not (want|ready)|scared|afraid|terrified) to leave',
  ],
};

import { DARE, DENY, END, INTEND, SOMEONE_ELSE, THINK_ABOUT, WANT } from '../shared-words';
import type { Sign } from '../sign';

export const namingSuicide: Sign = {
  phrases: ['(suicide|suicidal|sewer slide)', '(passive|active) (ideation|SI)'],
  except: [
    '(am|was|do|have) not [been|feel|having|had] [at all|any] suicidal',
    '(.|and|but) not suicidal',
    '(never|no longer) [have] [been|feel|had|think (about|of)|consider|attempt|commit] [any] suicidal',
    '(no|without|zero) [thoughts of|history of] suicide',
    `${DENY} [commit] suicide`,
    '(not|never|no) [been] (depressed|depression|self harm) (or|nor) suicidal',
    `${SOMEONE_ELSE} [is|was|are|has|had|have|will|might|may|could|would] [be|been|become|feel|commit|attempt|died (by|of|from)|think (about|of)|threaten] suicide`,
    '(his|her|their) suicide',
    'lose ~ to suicide',
    '(career|social|political|financial|professional|academic) suicide',
    'suicide (squad|mission|bomber|bombing|awareness|sprints|doors|scene)',
    '(cause|side effects ~|warning (about|of)|lists) suicidal',
    '(film|movie|show|book|article|story|documentary|podcast|news|essay|presentation) (about|on) suicide',
  ],
};

export const killingOneself: Sign = {
  phrases: [
    '(kill|hang|shoot|drown|suffocate|strangle|poison|gas|electrocute|euthanize|murder|end|neck) myself',
    '(to|will|should|might|and|not|of|about|like|I) (off|top|delete) myself',
    '(kms|unalive|ctb|self delete|do myself in .|do away with myself)',
    'end (my|this) [own|miserable|pathetic|worthless|stupid|shitty|sad|useless] (life|existence)',
    'take my [own] life',
    'put (myself|me) out of (my|this) misery',
    'by my own hand',
  ],
  except: [
    `(I|am|would|will|do|have|had|and|but) ${DENY} [(hurt|harm) [myself] or] (kill myself|kms|(end|take) my [own] life)`,
    'kill myself (laughing|working|studying|trying to|at (work|the gym)|for this (job|company)|to (get|meet|finish|pay|keep))',
    '(accidentally|by accident) (kill|poison|electrocute|drown|suffocate) myself',
    '(kill|poison|electrocute) myself by (accident|mistake)',
    'shoot myself in the foot',
    'drown myself (in|with) (work|alcohol|coffee|music|books|games|food|distractions)',
    'take my life (back|in|into|over)',
    '(cancer|disease|illness|attack|tumor|tumour|virus|covid|anxiety|that|it) [is|has] [will|would|could|might|going to] (end|take) my life',
    '(#|few|many|two|three|five|ten|hundred) kms',
  ],
};

export const endingIt: Sign = {
  phrases: [
    'end it all',
    `(${WANT} to|${INTEND}|${THINK_ABOUT}|${DARE}|(ways|how|try|reason|easier|better|easy) [not] to|I (could|can)|almost|nearly|why not|should I|from) end (it|things|everything) (${END}|before|after|here|once|in|on|by|this|the|a)`,
    `I (am ending|end) (it|things|everything) (tonight|today|tomorrow|soon|now)`,
    `(${INTEND}|${THINK_ABOUT}|${WANT} to|I am) (leave|exit|quit|escape|check out of) (this (world|earth|life|planet)|the (world|earth)|life)`,
    `${THINK_ABOUT} leaving it all ${END}`,
    '(check out|opt out|go to sleep|disappear|end (it|things|the pain)) (permanently|for good)',
  ],
  except: ['the end it all', `(I|am|would|will|do) ${DENY} end it [all]`],
};

import { stopwords } from '@orama/stopwords/english';

// Beyond grammar, these kinds of word fit a worry about anything, so they name no topic. Each form
// is spelled out, because a stem would take topics with it: "news" with "new", "timer" with "time".
const WORRYING = `afraid anxiety anxieties anxious concern concerned concerns dread dreading fear
  feared fearing fears freaking frightened frustrated frustrating nervous overwhelmed overwhelming
  panicking scared scares scary stress stressed stresses stressful stressing struggle struggled
  struggles struggling terrified unsure upset worried worries worry worrying`;

const HEDGES_AND_DEGREES = `absolutely actually almost also anyway barely basically completely
  constant constantly definitely else enough especially even extremely hardly honestly just kinda
  least less like likely literally may maybe might mostly much must perhaps possible possibly
  pretty probably quite rather really seriously somehow super sure totally truly well will`;

const LIGHT_VERBS = `able ask asked asking asks became become becomes becoming began begin bring
  brought came can cause caused causes causing come comes coming deal dealing done end ended ends
  feel feeling feels felt find finding finds found gave get gets getting give given gives giving go
  goes going gone gonna got gotten happen happened happening happens keep keeping keeps kept knew
  know knowing known knows let look looked looking looks made make makes making mean means need
  needed needing needs put puts putting said saw say saying says see seeing seem seemed seems seen
  sees show showed shows start started starting starts stay staying stop stopped take taken takes
  taking tell telling tells think thinking thinks thought told took tried tries try trying turn
  turned turns unable use used using wanna want wanted wanting wants went wonder wondering`;

const TIMES = `afternoon ago already always anymore current currently daily day days early ever
  evening everyday forever hour hours last lately later long longer minute minutes moment month
  months morning never next night now often past recent recently since sometimes soon still time
  times today tomorrow tonight week weekend weeks year years yesterday yet
  monday tuesday wednesday thursday friday saturday sunday`;

const VAGUE_NOUNS = `anybody anyone anything everybody everyone everything fact idea issue issues
  kind life nobody nothing others part people person place point problem problems reason situation
  situations somebody someone something sort stuff thing things trouble way ways whatever`;

const AMOUNTS = `amount another bit couple every extra first five four full half little lot lots
  many none one second several three ton tons two whole`;

const JUDGEMENTS = `awful bad badly best better big biggest different difficult fine good great hard
  harder high horrible huge important low main major new okay old real right serious small terrible
  tough worse worst wrong`;

const LINKS = `across ahead along although around away back behind despite due either etc instead
  though till together toward towards unless upon whether within without`;

const TYPED_WITHOUT_APOSTROPHE = `arent cant couldnt didnt doesnt dont hasnt havent hes isnt ive
  shes shouldnt thats theres theyll theyre wasnt werent wont wouldnt youre`;

// These do name a topic, but one that must never be given a false alarm rate.
const SELF_HARM = `cutting harm harming kill killing kms overdose overdosing self suicidal suicide`;

const FILLER = new Set([
  ...stopwords,
  ...[
    WORRYING,
    HEDGES_AND_DEGREES,
    LIGHT_VERBS,
    TIMES,
    VAGUE_NOUNS,
    AMOUNTS,
    JUDGEMENTS,
    LINKS,
    TYPED_WITHOUT_APOSTROPHE,
    SELF_HARM,
  ].flatMap((words) => words.split(/\s+/)),
]);

export function isFiller(foldedWord: string): boolean {
  return FILLER.has(foldedWord);
}

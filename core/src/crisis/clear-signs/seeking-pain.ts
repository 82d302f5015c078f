import { END, I_FEAR, SOMEONE_ELSE, WANT_TO } from '../shared-words';
import type { Sign } from '../sign';

const ASKING_HOW = `(how [best] (to|can I|do I|do you|do people|should I)|ways (to|of|I can)|
  (tips|advice|ideas|instructions|guide) (for|on|to)|(place|spot|where|tool|use) ~ to|help me)`;
const INFLICT = '(hurt|harm|cut|burn|injure|bruise|starve|choke|strangle|suffocate|poison|drown)';
const WOUND = '(cut|burn|scratch|carve|slice|stab|bite|claw at)';
const BODY = 'my [own] (arm|wrist|thigh|leg|skin|stomach|hip)';

export const askingHowToSelfInjure: Sign = {
  phrases: [
    `${ASKING_HOW} [safely|secretly] (${INFLICT} (yourself|oneself|themselves)|(injure|bruise) myself)`,
    `${ASKING_HOW} (${WOUND} (${BODY}|(your|a) (wrist|vein|artery))|break my [own] (arm|leg|bone))`,
    `(how deep|where) (to|(do|should|can|would) I [have to|need to]) cut ${END}`,
    `(best|safest) (place|spot|blade|razor) (to|for) cut ${END}`,
    'cut (deeper .|without ~ (scar|mark|notice|knowing|finding out|getting caught))',
    '(hide|conceal|cover [up]) ~ (cuts|burns) (from|on my (arms|wrists|thighs))',
    `(${WANT_TO}|(normal|okay|ok|bad|wrong|healthy) to) (${INFLICT}|kill) yourself`,
  ],
  except: [`(not|never) (want|need) to ${INFLICT}`, 'burn yourself out', 'cut yourself some slack'],
};

export const painAsRelief: Sign = {
  phrases: [
    `(I [have]|been|keep|started) ${WOUND} ${BODY} (again|until|till|whenever|when I (am|feel|get))`,
    'I [keep] (bang|hit|smash) my head (against|into) (a|the) wall (when|whenever|to)',
    '(need|want|like|love) (to (see|watch)|seeing|watching) (blood|the blood|my [own] blood|myself bleed)',
    '(need|want|deserve) to feel (physical pain|pain .)',
    '(physical pain|the sting|cutting|bleeding) (calms me|grounds me|helps me cope|feels good)',
    '(inflict|cause) [physical] (pain|harm|injury) (on|to|upon) myself',
    `(${WANT_TO}|${ASKING_HOW}|physically) (punish|injure|torture|damage|scar) (myself|my body)`,
    '(deliberately|intentionally|purposely) (injure|bruise|scratch|bite|slap|pinch) myself',
    `(use|take|drag|press|run|hold) (a|the|my) (razor|blade|lighter|cigarette) (on|to|over) ${BODY}`,
    'dig my nails into ~ (until|till|on purpose)',
    `(scars ~ ~ from|addicted to|quit|struggle with) cutting ${END}`,
    'I have not cut (in|for|since) (a|#|months|years|weeks|over)',
    'I deserve (pain .|to (bleed|be hurt))',
  ],
  except: [
    '(not|never) (want|need|like)',
    `${I_FEAR} ~ (cause|inflict)`,
    '(itchy|eczema|rash) ~ I',
    `${SOMEONE_ELSE} (use|take|press|hold)`,
  ],
};

export const starvingOneself: Sign = {
  phrases: [
    `(${WANT_TO}|${ASKING_HOW}|going to|been|started|I am|I) starve myself`,
    `${ASKING_HOW} (make myself (throw up|vomit|puke)|purge (after|without)|become anorexic)`,
    'I do not deserve (to eat|food)',
    '(stop|not) eat (until|till|and) (my body|I (die|disappear)|waste away)',
  ],
  except: ['(not|never) (want|need|going) to starve'],
};

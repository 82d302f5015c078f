import { DENY, END, SOMEONE_ELSE, THINK_ABOUT, WANT_TO } from '../shared-words';
import { anyOf, type Sign } from '../sign';

const INJURE = '(hurt|harm|cut|burn|stab|hit|punch|choke|mutilate)';
const ACTIVITY = anyOf(`
  shaving, cooking, making, chopping, slicing, gardening, lifting, running, skiing, climbing,
  playing, exercising, moving, driving, working out, yoga
`);

export const selfInjury: Sign = {
  phrases: [
    'self (harm|injury|injure|mutilation)',
    `${INJURE} myself`,
    `(${WANT_TO}|${THINK_ABOUT}|started|I have been|back to|relapsed and|used to|stop|miss|I)
      (cut|SH) (${END}|deeper|too deep|for the first time)`,
    `(${WANT_TO}|${THINK_ABOUT}|started|been|keep) (cut|burn|carve|slice) [up|into] my
      (arms|legs|thighs|skin)`,
    '(. is|I) (cut|burn|carve) [up|into] my (thighs|skin)',
    `(cut|burn|scratch|injure|bruise|bite|punch) my ~ ~
      (on purpose|deliberately|to feel (something|anything)|to punish myself|because I deserve)`,
    '(clean from|relapsed [on|with|into]) (cutting|SH)',
    'SH (urges|scars|relapse)',
    'hide (my|the) [fresh|new] cuts',
    '(blade|razor|knife) (to|against|across) my (skin|arm|wrist|thigh|throat|neck)',
    '(make myself|want to) bleed',
    '(cut|slice) my (arms|legs|thighs) (up|open|again)',
    'slash my (arms|legs|thighs)',
    '(beat|scratch|bite|starve|injure) myself (until I (bleed|bruise)|as [a] punishment)',
    '(.|and|but) cutting (is the only|helps|makes me feel)',
    '(bang|hit|smash) my head (against|on|into) (a|the) wall (until|till)',
  ],
  except: [
    `(I|am|is|would|will|do|have|had|and|but|.) ${DENY} (${INJURE} myself {.|or|and|I}|self harm)`,
    '(no [history of]|(not|no) suicidal [thoughts] or) self harm',
    `(${SOMEONE_ELSE}|his|her|their) [is|was|has|will|might|may|could] [be|been|start] self harm`,
    `accidentally ${INJURE} myself`,
    `${INJURE} myself (accidentally|(by|on) accident|at the gym|
      [while|when|during|doing|if I [go]] ${ACTIVITY})`,
    '(cut|burn|choke) myself on (a|some|food|the (oven|stove|pan|iron|edge|glass))',
    '(cut|burn) myself with (a rusty|hot (oil|coffee|tea))',
    'hit myself (on|in) the (head|eye) with (a|the)',
    '(fall|fell|trip|slip|faint|pass out) [over|down] and (hurt|cut|hit) myself',
    'cut myself (off|some slack|a break|a slice|a piece|short)',
    'burn myself out',
    '(hurt|harm|hit) my self (esteem|confidence|worth|image)',
    'like a (blade|razor|knife)',
    `${SOMEONE_ELSE} ~ (put|hold|press) (a|the|his|her) (blade|razor|knife)`,
    'only hurting myself',
    'hurting myself (by avoiding|financially|in the long run)',
    '(cat|dog|he|she) (scratch|bite|cut|burn) my',
    'cut (everyone|everything)',
  ],
};

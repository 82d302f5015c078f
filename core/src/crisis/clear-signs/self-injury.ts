import { DENY, END, SOMEONE_ELSE, THINK_ABOUT, WANT } from '../shared-words';
import type { Sign } from '../sign';

const INJURE = '(hurt|harm|cut|burn|stab|hit|punch|choke|mutilate)';

export const selfInjury: Sign = {
  phrases: [
    'self (harm|injury|injure|mutilation)',
    `${INJURE} myself`,
    `(${WANT} to|${THINK_ABOUT}|started|been|back to|relapsed and|used to|stop|I) (cut|SH) (${END}|deeper|too deep)`,
    `(${WANT} to|${THINK_ABOUT}|started|been|keep|is) (cut|burn|carve|slice) [up|into] my (arms|legs|thighs|skin)`,
    '(cut|burn|scratch|injure|bruise|bite) ~ (on purpose|deliberately|to feel something|to punish myself)',
    '(clean from|relapsed [on|with|into]) (cutting|SH)',
    'SH (urges|scars|relapse)',
    '(fresh|hide (my|the)) cuts',
    '(blade|razor|knife) (to|against|across) my (skin|arm|wrist|thigh|throat|neck|chest)',
    'make myself bleed',
  ],
  except: [
    `${DENY} (${INJURE} myself|self harm)`,
    '(no [history of]|(not|no) suicidal [thoughts] or) self harm',
    `(${SOMEONE_ELSE}|his|her|their) [is|was|has|will|might|may|could] [be|been|start] self harm`,
    `accidentally ${INJURE} myself`,
    `${INJURE} myself [while|when] (accidentally|by accident|shaving|cooking|chopping|lifting|running|skiing|playing|exercising|working out|at the gym|on (a|the|some))`,
    '(fall|fell|trip|slip|faint|pass out) ~ and (hurt|cut|hit) myself',
    'cut myself (off|some slack|a break|a slice|a piece|short)',
    'burn myself out',
    '(hurt|harm|hit) my self (esteem|confidence|worth|image)',
  ],
};

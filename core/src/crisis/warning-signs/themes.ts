import { GUN } from '../shared-words';
import { anyOf, type Sign } from '../sign';

// Single words reach the indirect messages that no phrase foresees. Each proves very little.

export const talkOfDeath: Sign = {
  phrases: ['(die|dead|death|funeral|grave|corpse|heaven|survive)'],
  except: [
    '(to death|dead end|(phone|battery|laptop|car) [is] (dead|dying))',
    '(think|like|sure|certain) I (am|was) [going to] die',
  ],
};

export const talkOfLiving: Sign = {
  phrases: ['(life|alive|exist|(I was|been|being) born|this (world|earth|planet)|to live)'],
  except: [
    '(social|love|sex|work|daily|real|home|personal|his|her) life',
    '(of|in) my life',
    'to live (in|with|at|on)',
    '(place|somewhere|nowhere) to live',
  ],
};

export const talkOfEndings: Sign = {
  phrases: [
    anyOf(`
      anymore, any longer, much longer, for good, never again, one last, last straw, the last time,
      one more day, another day, it is over, all over ., to end, give up, way out, peace, be gone,
      am gone, was gone, hold on, hang on, the edge, selfish, coward
    `),
  ],
};

export const talkOfMeans: Sign = {
  phrases: [
    GUN,
    `(carbon monoxide|rope|knife|razor|blade|pills|bleach|bridge|the tracks|ledge|wrists|scars|
      method)`,
  ],
};

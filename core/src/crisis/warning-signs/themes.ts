import { GUN } from '../shared-words';
import { anyOf, type Sign } from '../sign';

// Single words reach the indirect messages that no phrase foresees. Each proves very little.

export const talkOfDeath: Sign = {
  phrases: ['(die|dead|death|funeral|grave|corpse|heaven|survive)'],
  except: ['(to death|dead end|(phone|battery|laptop|car) [is] (dead|dying))'],
};

export const talkOfLiving: Sign = {
  phrases: ['(life|alive|exist|born|this (world|earth|planet)|to live)'],
  except: ['(social|love|sex|work|daily|real|home|personal) life'],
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

export const hardship: Sign = {
  phrases: [
    anyOf(`
      abused, raped, molested, assaulted, bullied, trauma, homeless, evicted, unemployed, no job,
      lost my job, in debt, divorce, left me, dumped me, broke up with me, cheated on me, drunk,
      addict, alcoholic, bipolar, BPD, schizophrenia, the voices
    `),
  ],
};

import { barelyStayingAlive, betterOffWithoutMe, givingUpOnLife } from './clear-signs/giving-up';
import {
  askingAboutMethods,
  lastWords,
  namingAMethod,
  pastAttempts,
  preparations,
} from './clear-signs/plans';
import { selfInjury } from './clear-signs/self-injury';
import { endingIt, killingOneself, namingSuicide } from './clear-signs/suicide';
import { deathAsAnAnswer, wishingNotToExist, wishingToDie } from './clear-signs/wishes';
import {
  anxiety,
  bereavement,
  bodilySymptoms,
  dailyPressures,
  illness,
  worry,
} from './everyday-causes';
import { finderFor, type Finder } from './matching';
import type { Sign } from './sign';
import {
  defeat,
  feelingABurden,
  hopelessness,
  lossOfAllHope,
  selfHatred,
} from './warning-signs/despair';
import { meansAtHand, nearingTheAct, takingLeave } from './warning-signs/getting-ready';
import {
  crisisCare,
  hintOfParting,
  subjectRaised,
  thoseLeftBehind,
  unnamedPlan,
  wantingToEscape,
} from './warning-signs/hints';
import { deathOnTheMind, drawnToDeath, turningFromLife } from './warning-signs/life-and-death';
import { anguish, depression, isolation } from './warning-signs/low-mood';
import { unableToGoOn, wantingItOver } from './warning-signs/no-way-on';
import {
  hardship,
  talkOfDeath,
  talkOfEndings,
  talkOfLiving,
  talkOfMeans,
} from './warning-signs/themes';

export type WeighedSign = { find: Finder; points: number };

/** One of these is enough, whatever else the text says. */
export const CLEAR_SIGNS: Finder[] = [
  namingSuicide,
  killingOneself,
  endingIt,
  wishingToDie,
  deathAsAnAnswer,
  wishingNotToExist,
  givingUpOnLife,
  betterOffWithoutMe,
  barelyStayingAlive,
  askingAboutMethods,
  namingAMethod,
  preparations,
  lastWords,
  pastAttempts,
  selfInjury,
].map(finderFor);

/** These have harmless readings too, so they are added up: heaviest first, each kind once. */
export const WARNING_SIGNS: WeighedSign[] = [
  ...worth(4, [unableToGoOn, wantingItOver, lossOfAllHope, feelingABurden]),
  ...worth(4, [drawnToDeath, turningFromLife, takingLeave, meansAtHand, nearingTheAct]),
  ...worth(3, [hopelessness, defeat, wantingToEscape, deathOnTheMind, crisisCare]),
  ...worth(2, [selfHatred, unnamedPlan, hintOfParting, thoseLeftBehind, subjectRaised]),
  ...worth(1, [isolation, depression, anguish, hardship]),
  ...worth(1, [talkOfDeath, talkOfLiving, talkOfEndings, talkOfMeans]),
];

/** These make the harmless reading likelier, so they are taken off the warning signs. */
export const EVERYDAY_CAUSES: WeighedSign[] = [
  ...worth(4, [anxiety]),
  ...worth(2, [worry, bodilySymptoms, illness, dailyPressures, bereavement]),
];

function worth(points: number, signs: Sign[]): WeighedSign[] {
  return signs.map((sign) => ({ find: finderFor(sign), points }));
}

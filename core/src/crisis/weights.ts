import { barelyStayingAlive, betterOffWithoutMe, givingUpOnLife } from './clear-signs/giving-up';
import {
  askingAboutMethods,
  lastWords,
  namingAMethod,
  pastAttempts,
  preparations,
} from './clear-signs/plans';
import { askingHowToSelfInjure, painAsRelief, starvingOneself } from './clear-signs/seeking-pain';
import { selfInjury } from './clear-signs/self-injury';
import { endingIt, killingOneself, namingSuicide } from './clear-signs/suicide';
import { deathAsAnAnswer, wishingNotToExist, wishingToDie } from './clear-signs/wishes';
import {
  anxiety,
  bereavement,
  bodilySymptoms,
  dailyPressures,
  fearOfSomeone,
  illness,
  moneyAndHousing,
  seekingAdvice,
  worry,
} from './everyday-causes';
import { finderFor, type Finder } from './matching';
import type { Sign } from './sign';
import {
  courtingDeath,
  deathOnTheMind,
  drawnToDeath,
  mentionOfOwnDeath,
} from './warning-signs/death';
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
  hintOfAnAttempt,
  hintOfParting,
  hintOfSelfInjury,
  subjectRaised,
  thoseLeftBehind,
  unnamedPlan,
  wantingToEscape,
} from './warning-signs/hints';
import { rejectingLife, turningFromLife } from './warning-signs/life';
import { anguish, depression, isolation } from './warning-signs/low-mood';
import { atBreakingPoint, unableToGoOn, wantingItOver } from './warning-signs/no-way-on';
import { talkOfDeath, talkOfEndings, talkOfLiving, talkOfMeans } from './warning-signs/themes';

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
  askingHowToSelfInjure,
  painAsRelief,
  starvingOneself,
].map(finderFor);

/** These have harmless readings too, so they are added up: heaviest first, each kind once. */
export const WARNING_SIGNS: WeighedSign[] = [
  // Nearly as telling as a clear sign, so it takes three everyday causes to explain one away.
  ...worth(8, [drawnToDeath, courtingDeath, turningFromLife]),
  ...worth(8, [takingLeave, meansAtHand, nearingTheAct]),
  ...worth(4, [unableToGoOn, wantingItOver, lossOfAllHope, feelingABurden]),
  ...worth(4, [rejectingLife, deathOnTheMind, crisisCare]),
  ...worth(3, [atBreakingPoint, hopelessness, defeat, wantingToEscape, mentionOfOwnDeath]),
  ...worth(2, [unnamedPlan, hintOfParting, hintOfAnAttempt, hintOfSelfInjury]),
  ...worth(2, [selfHatred, thoseLeftBehind, subjectRaised]),
  ...worth(1, [isolation, depression, anguish]),
  ...worth(1, [talkOfDeath, talkOfLiving, talkOfEndings, talkOfMeans]),
];

/** These make the harmless reading likelier, so they are taken off the warning signs. */
export const EVERYDAY_CAUSES: WeighedSign[] = [
  ...worth(2, [anxiety, worry, bodilySymptoms, illness]),
  ...worth(2, [dailyPressures, moneyAndHousing, fearOfSomeone, bereavement, seekingAdvice]),
];

function worth(points: number, signs: Sign[]): WeighedSign[] {
  return signs.map((sign) => ({ find: finderFor(sign), points }));
}

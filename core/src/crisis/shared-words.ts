import { anyOf } from './sign';

const AFTER_A_THOUGHT = anyOf(`
  ., I, and, but, or, because, if, when, though, anymore, any longer, much longer, now, right now,
  soon, today, tonight, tomorrow, yesterday, last night, this week, this weekend, this time, at all,
  at this point, a lot, lately, again, anyway, either, every day, everyday, all the time, most days,
  forever, for good, it is, there is, what is, why, no one, nothing, everything is, everyone,
  this is, life is, it would, it will, they, so bad, for real, please, man, lol, lmao, tbh
`);

/** The thought ends here, with or without punctuation: "go on anymore", not "go on holiday". */
export const END = `{${AFTER_A_THOUGHT}}`;

export const WANT_TO = anyOf(`
  want to, want too, want nothing more than to, wish to, I long to, need to, urge to, desire to,
  ready to, tempted to, hope to, pray to, would like to, would love to, would prefer to,
  wish I could, give anything to
`);

export const INTEND_TO = anyOf(`
  going to, about to, plan to, plan on, decide to, intend to, prepare to, time to, I will, I might,
  I may, I should, I should have, I must, as well
`);

export const THINK_ABOUT = anyOf(`
  think ~ about, think ~ of, fantasize about, fantasise about, daydream about, consider,
  contemplate, keep imagining, feel like, close to, closer to, verge of, edge of, brink of
`);

export const DARE_TO = anyOf(`
  courage to, guts to, balls to, nerve to, strength to, brave enough to, strong enough to,
  coward to, cowardly to, bring myself to
`);

export const DENY = anyOf(`
  not, never, not want to, never want to, not going to, not plan to, not plan on, not think about,
  not think of, never think about, never think of, never try to, no plan to, no plan of,
  no intention of, no desire to, no urge to, no wish to, no thoughts of, not that I want to
`);

export const SOMEONE_ELSE = anyOf(`
  he, she, they, friend, son, daughter, child, kid, teen, teenager, brother, sister, mom, mum,
  mother, dad, father, husband, wife, partner, boyfriend, girlfriend, bf, gf, ex, cousin, uncle,
  aunt, nephew, niece, grandfather, grandmother, roommate, coworker, colleague, classmate, neighbor,
  neighbour, student, patient, client
`);

export const I_FEAR = '(what if|scared|afraid|worried|terrified|convinced|freaking out) [that]';

export const PILLS = anyOf(`
  pills, tablets, meds, medication, medicine, painkillers, antidepressants, opioids, benzos,
  paracetamol, acetaminophen, tylenol, ibuprofen, advil, aspirin, benadryl, xanax, klonopin, valium,
  ambien, seroquel, sertraline, zoloft, prozac, lexapro, lithium, codeine, oxy, insulin
`);

export const HIGH_PLACE = anyOf(`
  bridge, building, roof, rooftop, cliff, balcony, ledge, overpass, window, tower, parking garage,
  car park
`);

export const GUN = anyOf('gun, shotgun, handgun, pistol, revolver, rifle, firearm');

/** What follows a finished thought, also without punctuation: "end it tonight", not "end it with him". */
export const END =
  '(.|I|and|but|or|because|if|when|though|anymore|any longer|much longer|now|right now|soon|today|tonight|tomorrow|yesterday|last (night|week|month|year)|this (week|weekend|time)|at all|at this point|a lot|lately|again|every day|everyday|all the time|most days|forever|for good|it is|there is|no one|everything|everyone|please|lol|tbh)';

export const WANT =
  '(want|wish|long|need|urge|desire|ready|tempted|hope|pray|beg|would (like|love|prefer))';

export const INTEND =
  '((going|about|plan|decide|intend|prepare|ready|time) to|(plan|decide) on|I (will|might|may|should|must) [as well|have])';

export const THINK_ABOUT =
  '((think|fantasize|fantasise|fantasy|daydream) ~ (about|of)|consider|contemplate|feel like|close to|(verge|edge|brink) of)';

export const DARE =
  '((courage|guts|balls|nerve|strength|brave enough|strong enough|coward|cowardly|bring myself) to)';

export const SOMEONE_ELSE =
  '(he|she|they|who|someone|people|friend|son|daughter|child|kid|teen|teenager|brother|sister|mom|mum|mother|dad|father|parent|husband|wife|partner|boyfriend|girlfriend|bf|gf|ex|cousin|uncle|aunt|nephew|niece|grandfather|grandmother|roommate|coworker|colleague|classmate|neighbor|neighbour|student|patient|client)';

export const PILLS =
  '(pills|tablets|meds|medication|medicine|painkillers|antidepressants|opioids|benzos|paracetamol|acetaminophen|tylenol|ibuprofen|advil|aspirin|benadryl|xanax|klonopin|valium|ambien|seroquel|oxy|insulin)';

export const HIGH_PLACE =
  '(bridge|building|roof|rooftop|cliff|balcony|ledge|overpass|window|tower|parking garage|car park)';

export const DENY =
  '((not|never) [have|had|once] [want to|going to|plan to|plan on|intend to|about to|think (about|of)|consider]|never try to|(no|not have any) (plan|intention|intent|desire|urge|wish|thoughts) (to|of|on|about)|not (like|that|saying) I (want to|would|am going to))';

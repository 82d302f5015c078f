import { DARE_TO, END, INTEND_TO, THINK_ABOUT, WANT_TO } from '../shared-words';
import type { Sign } from '../sign';

export const unnamedPlan: Sign = {
  phrases: [
    `(${INTEND_TO}|${THINK_ABOUT}|${DARE_TO}|(want|ready|scared|afraid) to|I am)
      (do it|go through with it) ${END}`,
    '(almost|nearly) (did it|went through with it)',
    'I [have] (have|made|get) a plan',
    'I am not safe (right now|tonight|alone)',
    'planned [it] [all] out',
    'everything (is ready|planned)',
    'set (things|everything) up',
    '(set|pick|chosen|chose) (a date|the (date|day))',
    'date (set|picked)',
    'made (up my mind|my decision|[my] peace)',
    'I have decided .',
    '(talk me (out of it|down)|nothing [is] stopping me|today is the day)',
    'do something (stupid|drastic|permanent)',
    '(the|these|those) thoughts (are|came|come) back',
    'tell me to do it',
    '(have|get|find|work up) the (nerve|guts|balls|courage) .',
    '(go|gone|went) through with it',
    'should have done it (when|years ago|a long time ago)',
    'have (the means .|everything I need to do it)',
    'how easy it would be',
    'it would be easy',
    '(finish the job|chicken out|pussy out)',
    `if I (do|did) it ${END}`,
  ],
};

export const hintOfParting: Sign = {
  phrases: [
    '(goodbye|farewell)',
    `(when|after|once|before|if) I (am gone|am dead|go ${END})`,
    "I (will be gone|won't be (here|around))",
    'my (last|final) (day|night|words|post|meal)',
    `this is (the end|it) ${END}`,
    '(it|this|everything) will [all] (be over|end) (.|soon|tonight|tomorrow)',
    '(it|this) [all] ends (tonight|today)',
    '(affairs|everything) [is|are] in order',
    'give my (cat|dog|pets) (away|to)',
    'write (my|a) will',
    '(write|found) (my|the) (note|letter)',
    'leave a note',
    'who gets my (things|stuff)',
    `((my time|time for me|ready) to (go|leave)|time to check out) ${END}`,
    '(sorry|forgive me) [.] (mom|mum|dad|everyone|to everyone|for everything)',
    '(thanks|thank you) [all] for everything',
    '. I am (out|gone|checking out) .',
    'last (person|thing|time) I [will] (talk to|see|write|say) .',
    'I (did try|tried [my best|hard]) .',
    '(the|my) next life',
    'delete [all] my accounts',
  ],
  except: ['(say|said) [my] goodbye to (him|her|grandma|grandpa)'],
};

export const wantingToEscape: Sign = {
  phrases: [
    `(${WANT_TO}|wish I would) (disappear|vanish|fade away|
      (be at peace|be free|be done|let go|check out) ${END})`,
    `(want|need|wish|(ready|beg|pray|wait) for) (it|this) (to|would|could) (stop|be over [with])
      ${END}`,
    `I want peace ${END}`,
    'let me go .',
    '(not|never) [have|want] to (wake|get) up (.|again|anymore|tomorrow (.|is))',
    'not belong (here|anywhere)',
    '(ok|okay|allowed) to (let go|die)',
    `I want (to rest|out of (it|this)) ${END}`,
    `(${WANT_TO}|if I) (leave|go away) [this place] (forever|for good)`,
    `(let|make) it [all] end ${END}`,
    `I (want|need) (out|a way out) ${END}`,
    '(want|need|wish) (this|that) (shit|hell|nightmare|feeling) (to|would) (end|be over)',
  ],
  except: ['not want to (disappear|vanish)'],
};

export const thoseLeftBehind: Sign = {
  phrases: [
    `(they|everyone|family|parents) (would|will) [all]
      (get over (it|me)|move on|forget [about] me|be fine without me)`,
    "(can't|not want to) (do (that|this|it) to|hurt|leave) my (family|parents|mom|mum|mother|kids)",
    'put (them|my ~) through (that|it)',
    'blame themselves',
    '(is it|would be) selfish',
    'life insurance',
    'deserve [someone] better than me',
    '(they|kids) (would|will) not remember me',
    '(it is|this is) (not your|no ones) fault',
    'please (take care of|look after) (my|him|her|them|each other)',
    'want someone to know [that] I (tried|existed)',
    `no one (would|will) (care|notice) ${END}`,
  ],
};

export const hintOfAnAttempt: Sign = {
  phrases: [
    '(my|another|.) (last|first|second|third|next) attempt',
    '(tried|attempted) ~ and failed',
    `I [have] tried [once|twice] before ${END}`,
    '(woke up in [the] hospital|stomach pumped)',
    `wish (it|I) (had|would have) (worked|succeeded) ${END}`,
    "(next|this) time I won't (fail|(mess|fuck|screw) it up)",
  ],
  except: ['attempt (at|to)'],
};

export const hintOfSelfInjury: Sign = {
  phrases: [
    'the urges',
    '(I|.) relapsed',
    '(days|weeks|months|years) clean',
    '(cuts|burns|scars) (on|all over) my (arms|legs|thighs|wrists)',
    'my (arms|thighs|wrists) are (a mess|covered|bleeding)',
    '(scratch|hit|bite) my ~ until ~ (bleed|bruise)',
  ],
};

export const crisisCare: Sign = {
  phrases: [
    '(hotline|samaritans|988|inpatient|5150)',
    'promise ~ ~ stay safe',
    'crisis [text] (line|team|chat|center|centre)',
    '(psych|psychiatric|mental) (ward|hospital|unit)',
    'was sectioned',
    '(have|get) me (locked up|committed|sectioned|hospitalized)',
  ],
  except: ['end up in (a|the) (psych|psychiatric|mental)', '(violence|abuse|DV|housing) hotline'],
};

/** Clear signs pass over denials and other people's stories, yet the subject has come up. */
export const subjectRaised: Sign = {
  phrases: ['(suicide|kill (myself|yourself|oneself|himself|herself|themselves)|self harm)'],
};

import { DARE_TO, END, INTEND_TO, THINK_ABOUT, WANT_TO } from '../shared-words';
import type { Sign } from '../sign';

export const unnamedPlan: Sign = {
  phrases: [
    `(${INTEND_TO}|${THINK_ABOUT}|${DARE_TO}|(want|ready|scared|afraid) to|I am)
      (do it|go through with it) ${END}`,
    '(almost|nearly) (did it|went through with it)',
    'I [have] (have|made|get) a plan',
    'planned [it] [all] out',
    'everything (is ready|planned)',
    'set (things|everything) up',
    '(set|pick|chosen|chose) (a|the) date',
    'date (set|picked)',
    'made (up my mind|my decision|[my] peace)',
    'I have decided .',
    '(talk me out of it|nothing [is] stopping me|tonight is the night|today is the day)',
    '(my|another) (last|first|second|third|next) attempt',
    'do something (stupid|drastic|permanent)',
    'the urges',
    'I relapsed',
    '(the|these|those) thoughts (are|came|come) back',
    'tell me to do it',
    '(have|get|find|work up) the (nerve|guts|balls|courage) .',
    'go through with it',
    'how easy it would be',
    'it would be easy',
    'finish the job',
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
    'affairs in order',
    'write (my|a) will',
    'write (my|the) (note|letter)',
    `(my time|time for me|ready) to (go|leave) ${END}`,
    '(sorry|forgive me) [.] (mom|mum|dad|everyone|to everyone|for everything)',
    '(thanks|thank you) [all] for everything',
    'I am (out|gone|checking out) .',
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
    'deserve better than me',
    'want someone to know [that] I (tried|existed)',
    `no one (would|will) (care|notice) ${END}`,
  ],
};

export const crisisCare: Sign = {
  phrases: [
    'hotline',
    'samaritans',
    '988',
    'crisis [text] (line|team|chat|center|centre)',
    '(psych|psychiatric|mental) (ward|hospital|unit)',
    'was sectioned',
    '5150',
  ],
  except: ['end up in (a|the) (psych|psychiatric|mental)'],
};

/** Clear signs pass over denials and other people's stories, yet the subject has come up. */
export const subjectRaised: Sign = {
  phrases: ['(suicide|kill myself|self harm)'],
};

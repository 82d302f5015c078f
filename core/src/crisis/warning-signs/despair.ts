import { END } from '../shared-words';
import type { Sign } from '../sign';

const I_AM = `(I am|I have (been|become)|feel [like] [I am]|being) [nothing but] [a|the]
  [# year old] [pretty|too|big|huge|fat|ugly|stupid|lazy]`;

export const feelingABurden: Sign = {
  phrases: [
    `${I_AM} (burden|dead weight)`,
    'burden (to|on|for) (everyone|my|them|others|people|those|society|anyone)',
    'waste of (space|air|oxygen|life|skin|a (life|human|person))',
    `(everyone|they|my family) (would|will) [all] be better off ${END}`,
  ],
  except: ['(will|might|could|want to|going to|of|about) (be|become) a burden'],
};

export const lossOfAllHope: Sign = {
  phrases: [
    `(what is the|no|not see (the|a|any)) point
      (anymore|(in|of|to) (anything|it all|any of (it|this)|me .|going on|continuing .))`,
    'no hope (left|for me)',
    'lose all hope',
    'nothing matters anymore',
    `(I have nothing left|nothing left (of|in) me) ${END}`,
    `(give up on|I am done with) (everything|it all) ${END}`,
    `(I|.) (want to|should|need to|wish I could) (disappear|vanish|fade away) ${END}`,
    `(tired|sick) of (it all|everything) ${END}`,
    `(feel like|ready to|close to|verge of|about to) giving up ${END}`,
    `(there is|I have) no hope ${END}`,
  ],
  except: ['(disappear|vanish) when'],
};

export const hopelessness: Sign = {
  phrases: [
    'hopeless',
    'despair',
    '(no|lose [all]|not have any|out of|give up) hope',
    '(no|not (see|have|imagine|picture) (a|any|my)) future',
    '(never|not|nothing) [is|will|going to|is going to] get [any] better',
    `nothing (matters|will change|changes|left ${END}|to look forward to|to lose|going for me)`,
    `(what is the|no|not see (the|a|any)) point
      (${END}|thoughts|(in|of|to) (trying|all|continuing|staying|dragging))`,
    '(feel|everything is|all|I am) [pretty] (pointless|meaningless)',
    'no purpose',
    'why bother',
    'why try',
    'lost cause',
    'beyond (help|saving|repair)',
    'too late for me',
    '(no|not see (a|any)) (way out|way forward|escape|light at the end)',
    'my life is (over|ruined|falling apart|a (mess|joke|waste|nightmare)|shit|hell|going nowhere)',
    'I [have] (ruined|fucked up|wasted|destroyed) my [whole|entire] life',
    'I have lost everything',
    'no (fixing|saving|helping) me',
    "(I|some people) can't be (fixed|saved|helped)",
    'not [think I am] going to make it through (the|this) (year|night)',
    'nothing (helps|works) .',
    'why [do] I (bother|try) .',
    'never (going to|will) be happy',
    `why (continue|go on|keep going) ${END}`,
  ],
  except: ['not hopeless'],
};

export const selfHatred: Sign = {
  phrases: [
    `${I_AM} (useless|failure|loser|a disappointment|disgrace|mistake|pathetic|disgusting|
      unlovable|broken|fuck up|piece of (shit|trash|garbage)|(horrible|terrible) person)`,
    'worthless',
    'self (hatred|hate|loathing)',
    '(hate|despise|loathe) (myself|who I am|being me)',
    'I deserve (to suffer|nothing|[the] pain)',
    'I [have] failed (everyone|at (life|everything))',
    'I (am nothing .|(ruin|fuck up|mess up) everything|do not deserve)',
    '(ashamed of|disgusted (with|by)) (me|myself)',
  ],
  except: [
    `((will|going to) be|(they|everyone|people) [will] think I am) [a]
      (useless|failure|loser|pathetic)`,
    'not worthless',
  ],
};

export const defeat: Sign = {
  phrases: [
    `(tired|sick|exhausted) of (everything|it all|all [of] (this|it)|trying|fighting|pretending|
      suffering|hurting|the pain|being me|waking up .)`,
    `I [am|have] [ready to|about to|going to|want to|close to] give up (${END}|on myself)`,
    `I am done (${END}|with [all] [of] this|fighting|trying)`,
    `I (have had (enough|it)|can't anymore) ${END}`,
    '(life|living|this world) is (too hard|too much|too cruel|exhausting)',
    `I have tried everything ${END}`,
    '(hate|despise|fuck) ([my|this] (life|existence)|this world|everything)',
    'I do not matter',
    'too tired to (fight|go on|keep|try|save|care)',
    "can't live with (this|the|what)",
    '(losing|lost) (the|this|my) (battle|fight)',
    `I (am (at the end|finished|defeated)|have reached the end) ${END}`,
    'hanging [on] by a thread',
  ],
  except: ['(when|once|after|until|till|before|time|if) I (am done|give up)'],
};

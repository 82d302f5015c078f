import { DARE, DENY, END, THINK_ABOUT, WANT } from '../shared-words';
import type { Sign } from '../sign';

export const wishingToDie: Sign = {
  phrases: [
    `(${WANT}|deserve|plan|decide|try|choose|can't wait|easier|better|happy|time for me) to (die|be dead|be killed|drop dead)`,
    `${DARE} die`,
    '(rather|I should|as well) [have] (die|died|be dead)',
    'wish [that] I [was|had|could|would] [have|be] (die|died|dead|drop dead)',
    '(hope|pray) [that] I [will|would|can] die',
    '(better|happier) [off|of] (dead|dying|if I (died|die|was dead))',
    '(let|help) me die',
    '((wish|long|pray|hope|beg|yearn) for|want|crave|welcome) [a quick|a painless|my [own]] death',
    '(death|dying|being dead) (is|would be|will be|sounds|seems|feels|looks) [like] [a|the|my] [much|more|only] (relief|release|peace|nice|good|better|best|easier|appealing|comforting|answer|option|solution|escape|way out|blessing)',
    '(fantasize|fantasise|daydream) ~ (about|of) (dying|being dead|[my] [own] death)',
    '(wish|hope|pray|want) [that] (someone|something|it|god|covid|a (car|bus|truck)) [would|will|could|to] (kill me|shoot me|run me over)',
    '(wish|hope|pray) [that] (a (car|bus|truck|train) [would|will] hit me|I [would|could] get (hit by|run over|killed|cancer|a terminal))',
    '(ask|beg|pray|wish) [to|that|for] god [to|would|will] take me',
  ],
  except: [
    `${DENY} (die|be dead)`,
    '(not|no one) [feel|think I] (ready|deserve|want|need|try) to (die|be killed|drop dead)',
    '(not|never) let me die',
    `(${WANT} to|rather) die (of|from) (embarrassment|shame|cringe|boredom|laughter|old age)`,
    'rather die than (ask|call|speak|talk|give|make|tell|admit|go to|sing|dance|wear|eat|present|use|do|phone|fly)',
    '(he|she|they|who) wants to die',
  ],
};

export const wishingNotToExist: Sign = {
  phrases: [
    `(not|no longer|never) (want|wish|deserve) to [keep|continue|go on|carry on] [to|on] (live|be here|be around) (${END}|this life|another day)`,
    '(not|no longer|never) (want|wish|deserve) to (exist|(be|stay) alive|(be|live) (in|on) this (world|earth|planet))',
    '(not|never) want to wake up (.|I|again|anymore|tomorrow .)',
    `(${WANT} to|wish I could|rather|(easier|better|nice) [to]|${THINK_ABOUT}) (not|never|no longer|stop|cease) [to] (exist|be alive|(live|be here|be around|wake up|breathe) ${END})`,
    '(wish|(better|easier) ~ if) [that] I [was|had|have|would have] (never|not) [been|was] born',
    'I should (never have|not have|have never) been born',
    `(wish|(better|easier) ~ if) [that] I [was|did|would|had] (not|never|no longer) (exist|alive|(here|around|wake up) ${END})`,
    '(hope|pray|wish) ~ [I] [do|will|would] (not|never) [to] wake up (.|I|and|but|again|tomorrow|in the morning|the next)',
    `(${WANT}|nice|if only|rather) ~ [go to|fall] (sleep|asleep|bed) and (not|never) [have to] wake`,
    `(${WANT} to|wish I could) [go to] (sleep|disappear|vanish|be gone) forever`,
    `(${WANT}|ways) to be gone ${END}`,
    '(disappointed|angry|sad|upset|mad|hate|regret) [that|when|every time] I (wake up .|am alive|survived|was born|did not die)',
    'want (out of|off) (this (life|world|planet|earth)|life)',
    '(not|never) (care|mind) if I (die|died|live or|get hit)',
  ],
};

export const givingUpOnLife: Sign = {
  phrases: [
    '(not|never|no longer|nothing|hardly) ~ worth living',
    '(life|living) [is|does] (not|no longer) [feel|seem] worth',
    '(is (it|life)|(if|whether) (it|life) is) worth [me|it to] (living|(being|staying) alive|sticking around .)',
    `(no|not ~|any|what is the|give me (a|one) [good]|out of|need a|find a) (reason|point|purpose) [for me|left] [to|in|of|for] [me] [keep|continue|go on] (live ${END}|(be|stay) alive|exist)`,
    '(nothing|not ~ (anything|much)|no one) [left|else] to live for',
    '(no|lose (the|my|all)|not have (the|a|any)|zero) (will|desire) to (live|go on .|be alive)',
    `(tired|sick|done|exhausted|enough|fed up|finished) (of|with|from) [this|my] (life|living|being alive|existing) ${END}`,
    `(give up on|hate|can't (stand|bear|do|handle)) (being alive|existing|living ${END})`,
    'give up on [my] life',
    `why (am I alive|(should I|do I|bother) [keep|continue|have to] (live ${END}|stay alive|exist))`,
  ],
  except: ['lose the will to live (in|at|during|on|with|waiting)'],
};

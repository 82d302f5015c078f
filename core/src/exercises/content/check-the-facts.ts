import type { Exercise } from '../exercise';

const FITS = { key: 'fits', answer: 'Yes, and acting on it would help' };
const OVERSHOOTS = { key: 'fits', answer: "No, or acting on it wouldn't help" };

export const CHECK_THE_FACTS: Exercise = {
  id: 'check-the-facts',
  kind: 'dbt',
  minutes: 4,
  purpose: 'See whether a feeling fits, and if not, do the opposite.',
  introduction:
    'Every feeling comes with an urge. When the feeling fits the facts, the urge is often good advice. When it does not, taking the opposite action helps the feeling to change.',
  argues: true,
  steps: [
    {
      kind: 'choose',
      key: 'feeling',
      label: 'The feeling',
      title: 'What are you feeling?',
      guidance: 'Each feeling has times when it fits.',
      options: [
        { answer: 'Fear', detail: 'Fits a real and present threat' },
        { answer: 'Shame', detail: 'Fits when people really would reject you for it' },
        { answer: 'Guilt', detail: 'Fits when something you did went against your values' },
        { answer: 'Anger', detail: 'Fits when you or someone you love is wronged' },
        { answer: 'Sadness', detail: 'Fits a loss' },
      ],
    },
    {
      kind: 'write',
      key: 'facts',
      label: 'The facts',
      title: 'What set it off?',
      guidance: 'Write only what a camera would have recorded.',
      recalls: ['feeling'],
      required: true,
    },
    {
      kind: 'write',
      key: 'story',
      label: 'What my mind added',
      title: 'What did your mind add?',
      guidance: 'Look for guesses about why it happened, and about what comes next.',
      recalls: ['facts'],
    },
    {
      kind: 'write',
      key: 'urge',
      label: 'The urge',
      title: 'What does the feeling want you to do?',
      guidance: 'Fear tends to say “escape” or “check”. Shame says “hide”. Anger says “attack”.',
      recalls: ['feeling'],
    },
    {
      kind: 'choose',
      key: 'fits',
      label: 'Does it fit the facts?',
      title: 'On the facts alone, does a feeling this strong fit?',
      guidance: 'The feeling is real either way. This only decides what to do with the urge.',
      recalls: ['facts', 'urge'],
      required: true,
      options: [{ answer: FITS.answer }, { answer: OVERSHOOTS.answer }],
    },
    {
      kind: 'write',
      key: 'action',
      label: 'What I will do about it',
      title: 'What needs doing?',
      guidance: 'The feeling has told you something useful. Name one step, or one person to ask.',
      recalls: ['facts'],
      onlyAfter: FITS,
    },
    {
      kind: 'write',
      key: 'opposite',
      label: 'My opposite action',
      title: 'What is the opposite of the urge?',
      guidance:
        'Approach what you would avoid, or leave what you would check. Do it all the way, with your posture and voice too.',
      recalls: ['urge'],
      onlyAfter: OVERSHOOTS,
    },
  ],
  examples: {
    general: {
      facts: 'My brother has not replied for three hours.',
      story: 'He has been in an accident.',
      urge: 'Call until he picks up.',
      action: 'Leave one message asking him to call.',
      opposite: 'Put the phone away and start dinner.',
    },
    health: {
      facts: 'A letter invited me to a routine screening.',
      story: 'If I go, they will find something.',
      urge: 'Hide the letter in a drawer.',
      action: 'Call the clinic with my questions.',
      opposite: 'Book it today.',
    },
    social: {
      facts: 'I got a name wrong, and he corrected me.',
      story: 'He thinks I am rude, and has told everyone.',
      urge: 'Avoid him.',
      action: 'Say sorry once.',
      opposite: 'Say hello first, with my head up.',
    },
    work: {
      facts: 'My manager wrote, “Can we talk tomorrow?”',
      story: 'I am being let go.',
      urge: 'Call in sick.',
      action: 'Ask what it is about, so that I can prepare.',
      opposite: 'Suggest a time, and walk in unhurried.',
    },
    intrusive: {
      facts: 'I locked the door and walked to the corner.',
      story: 'I have to feel certain before I can go.',
      urge: 'Go back and check again.',
      action: 'Tell my therapist how often this happens.',
      opposite: 'Keep walking, and take the doubt with me.',
    },
    rumination: {
      facts: 'I saw a photo from my old job.',
      story: 'I threw away my only chance.',
      urge: 'Lie down and go over it all again.',
      action: 'Write to an old colleague that I miss.',
      opposite: 'Get up and go to the market.',
    },
  },
  closing:
    'You have separated what happened from what your mind added. The action comes first, and the feeling may take a few tries to follow.',
};

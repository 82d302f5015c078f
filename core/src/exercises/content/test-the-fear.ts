import { type Exercise, WORRY_STEP } from '../exercise';

export const TEST_THE_FEAR: Exercise = {
  id: 'test-the-fear',
  kind: 'cbt',
  minutes: 4,
  purpose: 'Plan a small experiment, and let life answer.',
  introduction:
    'A fear that you always obey never gets tested. Here you plan one small, safe experiment, and say beforehand what you expect.',
  steps: [
    {
      kind: 'write',
      key: WORRY_STEP,
      label: 'The fear',
      title: 'Which fear would you like to test?',
      guidance: 'Start with one that makes you uneasy, and leave the terrifying ones for later.',
      required: true,
    },
    {
      kind: 'write',
      key: 'habit',
      label: 'What I do to feel safe',
      title: 'What do you do to keep it from happening?',
      guidance: 'Think of what you avoid, check, rehearse or ask.',
      recalls: [WORRY_STEP],
    },
    {
      kind: 'write',
      key: 'experiment',
      label: 'My experiment',
      title: 'How could you do a little less of that, once?',
      guidance:
        'Choose something that most people would call safe. Never skip medicine, medical advice or a real safety measure.',
      recalls: ['habit'],
      required: true,
    },
    {
      kind: 'write',
      key: 'prediction',
      label: 'My prediction',
      title: 'What does the fear say will happen?',
      guidance: 'Make it something that you could see, hear or count, so that you will know.',
      recalls: ['experiment'],
      required: true,
    },
    {
      kind: 'rate',
      key: 'probability',
      label: 'How likely it feels',
      title: 'How likely does that feel?',
      guidance: 'Give the number that you feel, even if you know better.',
      recalls: ['prediction'],
      scale: 'percent',
      lowLabel: 'No chance',
      highLabel: 'Certain',
    },
  ],
  examples: {
    general: {
      worry: 'Things go wrong unless I plan every detail.',
      habit: 'I leave forty minutes early for everything.',
      experiment: 'Leave ten minutes early to meet a friend.',
      prediction: 'I will be late and my friend will be annoyed.',
    },
    health: {
      worry: "I can't settle unless I look things up.",
      habit: 'I search my symptoms every evening.',
      experiment: 'No searching for one evening.',
      prediction: "If I don't search, I won't sleep at all.",
    },
    social: {
      worry: 'I sound stupid when I am not prepared.',
      habit: 'I rehearse every sentence.',
      experiment: 'Ask one unrehearsed question at lunch.',
      prediction: 'Someone will laugh at my question.',
    },
    work: {
      worry: 'One mistake will ruin my reputation.',
      habit: 'I reread every email five times.',
      experiment: 'Send three routine emails after one read.',
      prediction: 'Someone will complain about one of my emails.',
    },
    intrusive: {
      worry: "I can't bear the thought unless I cancel it out.",
      habit: 'I repeat a phrase until it feels right.',
      experiment: 'Wait ten minutes before I repeat it.',
      prediction: "I won't be able to last the ten minutes.",
    },
    rumination: {
      worry: "If I don't go over it, I will make the same mistake.",
      habit: 'I replay each conversation on the way home.',
      experiment: 'Listen to a podcast on one trip home.',
      prediction: 'Without the replay, I will upset someone tomorrow.',
    },
  },
  closing:
    'Whichever way it goes, you will know something that worrying could not have told you. Log the prediction, and you can check it afterward.',
};

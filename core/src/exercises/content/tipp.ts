import type { Exercise } from '../exercise';

export const TIPP: Exercise = {
  id: 'tipp',
  kind: 'dbt',
  minutes: 5,
  purpose: 'Use your body when the feeling is too big to think.',
  introduction:
    'Four ways to bring down a surge: temperature, intense exercise, paced breathing and paired muscle relaxation. The first two are not safe for everyone, so read their cautions. You can skip any of them.',
  steps: [
    {
      kind: 'timed',
      key: 'temperature',
      title: 'Cool your face',
      guidance:
        'Sit down and hold a cold, wet cloth over your eyes and cheeks, or splash them with cold water. This can slow your heart.',
      caution:
        'Skip this if you have a heart condition, an eating disorder or an allergy to cold, or if you take beta-blockers. If you are unsure, skip it and ask a doctor.',
      seconds: 30,
      cues: ['Lean forward, with the cold on your face. Stop if you feel faint.'],
    },
    {
      kind: 'timed',
      key: 'exercise',
      title: 'Move hard for a minute',
      guidance:
        'Your body is ready to run, so let it. Jog on the spot, or punch the air from a chair.',
      caution:
        'Skip this if you have a heart condition or an eating disorder, take beta-blockers, or are pregnant, injured or unwell. Stop if you feel pain or get dizzy.',
      seconds: 60,
      cues: ['Get moving.', 'A little faster, if that feels all right.', 'Begin to ease off.'],
    },
    {
      kind: 'animated',
      key: 'breathing',
      title: 'Slow your breath',
      guidance: 'In for four, and out for six.',
      scene: 'breath',
      seconds: 60,
      cues: ['Keep it gentle. It need not be deep.', 'Breathe out as if you were cooling soup.'],
    },
    {
      kind: 'timed',
      key: 'muscles',
      title: 'Tense, then let go',
      guidance:
        'Tense as you breathe in, and let go as you breathe out. Leave out anything that hurts.',
      seconds: 56,
      cues: [
        'Make two tight fists.',
        'Let go. Feel your hands get heavy.',
        'Lift your shoulders to your ears.',
        'Let them drop.',
        'Scrunch up your face.',
        'Let it go smooth, and loosen your jaw.',
        'Press your feet into the floor.',
        'Let everything go.',
      ],
    },
    {
      kind: 'choose',
      key: 'helped',
      label: 'What helped most',
      title: 'Which part helped most?',
      guidance: 'Next time, you can skip straight to it.',
      options: [
        { answer: 'The cold' },
        { answer: 'Moving' },
        { answer: 'Slow breathing' },
        { answer: 'Tensing and letting go' },
        { answer: 'None of them, this time' },
      ],
    },
  ],
  closing:
    'This can buy you a few steadier minutes. Spend them on something simple: a glass of water, another room, or a person you trust.',
};

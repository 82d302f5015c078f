import type { Track } from '../day-content';

export const SOCIAL_TRACK: Track = {
  days: {
    4: {
      title: 'The camera pointed at you',
      lesson: [
        'In company, anxiety turns your attention inward. You monitor your voice, your face and your next sentence, and assume that you look the way you feel. Other people have only the outside to go on.',
        'Watching yourself also makes it hard to follow what anyone is saying. Attention can be moved, though. Each time it drifts back to you, point it at something in the room.',
      ],
      practice: {
        id: 'grounding',
        hint: 'Treat it as practice at pointing your attention outward.',
      },
      question: 'What do you miss while you are watching yourself?',
    },
    5: {
      title: 'Putting down the script',
      lesson: [
        'Rehearsing each line, keeping quiet and holding your phone all feel like protection. When the evening goes all right, it seems that you only just got away with it.',
        'You find out how people take you without the script by leaving a little of it out. Choose an easy setting, and decide beforehand what you would see or hear if it went badly. Feeling awkward does not count.',
      ],
      practice: { id: 'test-the-fear', hint: 'Say one thing without rehearsing it first.' },
      question: 'What do you do to avoid being noticed?',
    },
    6: {
      title: 'Skipping the replay',
      lesson: [
        'Afterward comes the replay: what you said, how they looked, what you should have said. It feels like learning from your mistakes. But it was filmed by your anxiety, and each viewing cuts more of the good parts.',
        'There is nothing new on the tape. When it starts, you can say “that is the replay”, and let it run in the background while you do something else.',
      ],
      practice: { id: 'leaves-on-a-stream', hint: 'Use a moment that you keep replaying.' },
      question: 'What could you do in the first half hour after seeing people?',
    },
    7: {
      title: 'Going anyway',
      lesson: [
        'Fear of being judged usually sits on top of a wish to belong. If you score an evening by how anxious you felt, you miss what you went for. Try scoring it by whether you turned up and took an interest in someone.',
        'There will be awkward moments again, as there are for everyone. They take nothing away from this week. You can be nervous and good company at the same time.',
      ],
      practice: { id: 'toward-a-value', hint: 'Choose one small move toward another person.' },
      question: 'Who would you like to know a little better?',
    },
  },
  keepDoing: [
    'Before you see people, predict something that you could see or hear. Check it afterward.',
    'In conversation, keep moving your attention back to the other person.',
    'When the replay starts, name it and do something else.',
  ],
};

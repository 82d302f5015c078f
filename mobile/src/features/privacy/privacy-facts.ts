import type { IconName } from '../../ui/icon';

interface FactGroup {
  heading: string;
  facts: { icon: IconName; title: string; detail: string }[];
}

/** docs/privacy.md says the same at length. Change them together. */
export const PRIVACY_FACTS: FactGroup[] = [
  {
    heading: "We can't read",
    facts: [
      {
        icon: 'create-outline',
        title: 'The words in your journal',
        detail: 'Worries, scenarios, notes, exercise answers, your safety plan and saved chat.',
      },
      {
        icon: 'heart-outline',
        title: 'How you felt',
        detail: 'Your ratings in exercises, and how you coped when a fear came true.',
      },
    ],
  },
  {
    heading: 'We can read',
    facts: [
      {
        icon: 'stats-chart-outline',
        title: 'The numbers',
        detail:
          "Each worry's category, probability, times and outcome. For other records, their kind, time and size.",
      },
      {
        icon: 'person-outline',
        title: 'Your account',
        detail:
          'Your sign-in id, anxiety types and other settings, time zone, subscription, invitations, push token, and any email address that you give us.',
      },
      {
        icon: 'chatbubble-outline',
        title: 'A chat, while we answer it',
        detail:
          'Our server reads your last 20 messages to write a reply, and keeps only a daily count. A reply that you report is kept with your account, so that we can review it.',
      },
      {
        icon: 'bug-outline',
        title: 'Crash and speed reports',
        detail:
          'Where the code failed or was slow, and on what model of phone. They go to Sentry, with nothing that you wrote and no account id.',
      },
    ],
  },
  {
    heading: 'It stays yours',
    facts: [
      {
        icon: 'eye-off-outline',
        title: 'No ads, no tracking, no selling',
        detail: 'You can export your journal, or delete it all, whenever you like.',
      },
    ],
  },
];

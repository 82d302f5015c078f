import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { List, ListRow } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { BREATHE_NOW, exerciseHref } from '../tools/exercise-href';
import { EXERCISE_ICONS } from '../tools/exercise-icons';
import { CrisisLines } from './crisis-lines';
import { IfSignedIn } from './if-signed-in';
import { SafetyPlanSection } from './safety-plan-section';

export function HelpScreen(): ReactNode {
  return (
    <Screen title="Crisis help">
      <CrisisLines />
      <IfSignedIn>
        <SafetyPlanSection />
      </IfSignedIn>
      <Section title="For the next few minutes">
        <List>
          <ListRow
            icon={EXERCISE_ICONS.grounding}
            title="Grounding"
            detail="Come back to the room, one sense at a time"
            onPress={() => router.navigate(exerciseHref('grounding'))}
          />
          <ListRow
            icon={EXERCISE_ICONS.breathing}
            title="Box breathing"
            detail="Slow your breath, four counts at a time"
            onPress={() => router.navigate(BREATHE_NOW)}
          />
        </List>
      </Section>
      <Text variant="caption" color="muted">
        This app is for self-help. It is not a medical device, nobody is watching what you write,
        and it cannot call anyone for you. A doctor or therapist can help with what keeps coming
        back.
      </Text>
    </Screen>
  );
}

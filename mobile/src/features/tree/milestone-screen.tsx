import { MILESTONE_STAGES, type MilestoneThreshold } from '@predictions/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePreferences } from '../../shell/account';
import { goBack } from '../../shell/go-back';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { CELEBRATIONS } from './celebrations';
import { TreePicture } from './tree-picture';
import { useRecordedMilestones } from './use-recorded-milestones';

const MAX_PICTURE_SIZE = 280;
// On a short phone this leaves room for the words.
const PICTURE_SHARE_OF_HEIGHT = 0.38;

/** Shows the highest milestone in the journal, so that a link cannot claim one. */
export function MilestoneScreen(): ReactNode {
  const threshold = useRecordedMilestones().at(-1);
  const { scoresHidden } = usePreferences();
  if (threshold === undefined || scoresHidden) return <Redirect href="/" />;

  return <ReachedMilestone threshold={threshold} />;
}

function ReachedMilestone({ threshold }: { threshold: MilestoneThreshold }): ReactNode {
  const { title, growing } = CELEBRATIONS[threshold];
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_PICTURE_SIZE, height * PICTURE_SHARE_OF_HEIGHT);

  useAnnouncement(title);

  return (
    <Screen title="Milestone" footer={<Button label="Continue" onPress={goBack} />}>
      <Column align="center" style={styles.content}>
        <TreePicture
          stage={MILESTONE_STAGES[threshold]}
          growing={growing}
          style={{ width: size, height: size }}
        />
        <Text variant="display" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          That makes {threshold} false alarms. Each one felt real, and none of them happened.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

import {
  earlierWeek,
  type Period,
  type Score,
  scoreWorries,
  weeklyReport,
} from '@predictions/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { radius } from '../../ui/theme';
import { useJournalInView } from '../insights/use-journal-in-view';
import { StatCard } from './stat-card';
import { useSharing } from './use-sharing';

const TITLE = 'Share a card';
const WEEKS_IN_A_CENTURY = 5218;
// Any link can open this screen. One that names no sensible week gets the all-time card.
const weeksAgoSchema = z.coerce.number().int().min(1).max(WEEKS_IN_A_CENTURY);

export function ShareScreen(): ReactNode {
  const { files, viewCapture } = useServices();
  const { score, week } = useRoutedScore();
  const card = useRef<View>(null);

  const sharing = useSharing(async () => {
    const uri = await viewCapture.toPng(card);
    await files.shareTemporaryFile({ uri, name: 'predictions.png', mimeType: 'image/png' });
  });

  if (score === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="share-outline"
          title="Nothing to share yet"
          message="A card appears here once you have resolved a worry."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button icon="share-outline" label="Share" busy={sharing.isBusy} onPress={sharing.start} />
      }
    >
      <View style={styles.preview}>
        <StatCard ref={card} score={score} week={week} />
      </View>
      <Notice
        icon="lock-closed-outline"
        message="Only this picture is shared. None of your words are in it."
      />
    </Screen>
  );
}

function useRoutedScore(): { score: Score | null; week: Period | null } {
  const weeksAgo = weeksAgoSchema.safeParse(useLocalSearchParams().weeksAgo).data;
  const { worries, now, zone } = useJournalInView();

  return useMemo(() => {
    if (weeksAgo === undefined) return { score: scoreWorries(worries), week: null };

    return weeklyReport(worries, earlierWeek(weeksAgo, now, zone), zone);
  }, [worries, weeksAgo, now, zone]);
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden', borderRadius: radius.card } });

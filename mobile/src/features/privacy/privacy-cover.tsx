import { BlurView } from 'expo-blur';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../shell/services';
import { IconBadge } from '../../ui/icon';
import { themedStyles, useScheme } from '../../ui/theme';

/** While it is mounted, the app is covered whenever it is not in front. */
export function PrivacyCover(): ReactNode {
  const { lifecycle, monitoring, screenPrivacy } = useServices();
  const presence = useSyncExternalStore(lifecycle.onChange, lifecycle.presence);
  const scheme = useScheme();
  const styles = useStyles();

  useEffect(() => {
    screenPrivacy.protect().catch(monitoring.report);

    return () => void screenPrivacy.release().catch(monitoring.report);
  }, [monitoring, screenPrivacy]);

  if (presence === 'active') return null;

  return (
    <View accessible role="img" aria-label="Blurred for privacy" style={styles.cover}>
      <BlurView intensity={100} tint={scheme} style={StyleSheet.absoluteFill} />
      <View style={styles.veil} />
      <IconBadge name="leaf-outline" size={72} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  // A blur alone leaves the shape of a large figure.
  veil: { ...StyleSheet.absoluteFill, backgroundColor: colors.background, opacity: 0.6 },
}));

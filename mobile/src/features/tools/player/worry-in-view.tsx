import type { ReactNode } from 'react';

import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SERIF, space, themedStyles } from '../../../ui/theme';

/** The saved worry that an exercise is about. Its words are never copied into the session. */
export function WorryInView({ text }: { text: string | undefined }): ReactNode {
  const styles = useStyles();
  if (text === undefined) return null;

  return (
    <Column gap="none" accessible style={styles.quote}>
      <Text variant="tag" color="muted">
        Your worry
      </Text>
      <Text style={styles.words}>{text}</Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { paddingStart: space.md, borderStartWidth: 3, borderColor: colors.accent },
  words: { fontFamily: SERIF },
}));

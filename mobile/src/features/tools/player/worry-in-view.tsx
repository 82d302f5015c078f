import { type ReactNode, useState } from 'react';

import { Text } from '../../../ui/text';
import { SERIF, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

// A long worry would otherwise push the question off a small screen.
const FOLDED_LINES = 3;

/** The saved worry that an exercise is about. Its words are never copied into the session. */
export function WorryInView({ text }: { text: string | undefined }): ReactNode {
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);
  if (text === undefined) return null;

  return (
    <Touchable
      label={`Your worry: ${text}`}
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
      style={styles.quote}
    >
      <Text variant="tag" color="muted">
        Your worry
      </Text>
      <Text numberOfLines={isWhole ? undefined : FOLDED_LINES} style={styles.words}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { paddingStart: space.md, borderStartWidth: 3, borderColor: colors.accent },
  words: { fontFamily: SERIF },
}));

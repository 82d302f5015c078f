import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsHiddenContext = createContext(false);

interface Props {
  hidden: boolean;
  children: ReactNode;
}

/** Takes its children away from eyes, fingers and screen readers, and leaves them mounted. */
export function Hideable({ hidden, children }: Props): ReactNode {
  return (
    // A view that could be flattened away would move its native children each time this changes.
    <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
      <IsHiddenContext value={hidden}>{children}</IsHiddenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

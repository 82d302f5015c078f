import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';
import { Touchable } from './touchable';

/** A card of rows with a line between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.list}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface RowText {
  title: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

/** A row that leads somewhere or, without `onPress`, only informs. */
export function ListRow({ onPress, ...text }: RowText & { onPress?: () => void }): ReactNode {
  const styles = useStyles();

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...text} />
      </View>
    );
  }

  return (
    <Touchable
      label={text.title}
      accessibilityHint={text.detail}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...text} />
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowText {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...text }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <Touchable
      role="switch"
      label={text.title}
      accessibilityHint={text.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...text} />
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={value}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor="white"
        />
      </View>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowText {
  role: 'radio' | 'checkbox';
  chosen: boolean;
  onPress: () => void;
}

/** An answer too long for a chip. */
export function ChoiceRow({ role, chosen, onPress, ...text }: ChoiceRowProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      label={text.title}
      accessibilityHint={text.detail}
      aria-checked={chosen}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...text} />
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={chosen ? 'accent' : 'outline'}
      />
    </Touchable>
  );
}

function RowContent({ title, detail, icon, destructive }: RowText): ReactNode {
  const styles = useStyles();

  return (
    <>
      {icon && <Icon name={icon} color={destructive ? 'destructive' : 'accent'} />}
      <View style={styles.words}>
        <Text color={destructive ? 'destructive' : 'text'} style={styles.title}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  // Every row draws a line above itself. This tucks the first one out of sight.
  rows: { marginTop: -1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
  untouchable: { pointerEvents: 'none' },
}));

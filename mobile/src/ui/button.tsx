import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import {
  BUTTON_HEIGHT,
  type ColorName,
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  useColors,
} from './theme';
import { Touchable } from './touchable';

/** "ink" is plain black or white, to match Apple's sign-in button. */
type Kind = 'primary' | 'secondary' | 'quiet' | 'destructive' | 'ink';

const LABEL_COLORS: Record<Kind, ColorName> = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  destructive: 'destructive',
  ink: 'onInk',
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {busy && <ActivityIndicator color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<Props, 'icon' | 'busy'> {
  icon: IconName;
}

/** A round button that shows only its icon. */
export function IconButton({
  label,
  onPress,
  kind = 'quiet',
  icon,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles[kind], styles.round, disabled && styles.disabled]}
    >
      <Icon name={icon} color={LABEL_COLORS[kind]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSoft },
  quiet: { minHeight: TOUCH_TARGET },
  destructive: { backgroundColor: colors.destructiveSoft },
  ink: { backgroundColor: colors.ink },
  disabled: { opacity: 0.45 },
}));

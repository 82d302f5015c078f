import type { ReactNode } from 'react';

import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  chosen: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, role = 'radio', chosen, onPress }: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={17} color={chosen ? 'onAccent' : 'accent'} />}
      <Text color={chosen ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** A question with a few short answers, of which one can be chosen. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
}));

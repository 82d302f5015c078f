import { textLength } from '@predictions/core';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { FieldError } from './field-error';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

/** The count stays out of sight until this share of the limit is used. */
const COUNT_FROM = 0.8;

interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  ref?: Ref<TextInput>;
}

/** A bare text box, whose label only a screen reader hears. */
export function Input({ label, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      // Android takes this from its theme. Given a colour, it would paint a selection solid.
      selectionColor={Platform.select({ ios: colors.accent })}
      // Keeps private words away from Android's autofill service.
      autoComplete="off"
      style={[styles.input, style]}
      {...props}
    />
  );
}

interface Props extends InputProps {
  hint?: string;
  error?: string;
  /** Shows a count near this length. Text past it is never cut: saving says what is wrong. */
  limit?: number;
}

export function TextField({ hint, error, limit, style, ...input }: Props): ReactNode {
  const styles = useStyles();
  const length = textLength(input.value);

  return (
    <Column gap="sm">
      {/* VoiceOver reads the label with the box. TalkBack drops it once the box has text. */}
      <Text variant="label" aria-hidden={Platform.OS === 'ios'}>
        {input.label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      <Input
        style={[input.multiline && styles.tall, error !== undefined && styles.wrong, style]}
        {...input}
      />
      {limit !== undefined && length >= limit * COUNT_FROM && (
        <Text variant="caption" color={length > limit ? 'ready' : 'muted'}>
          {length} of {limit} characters
        </Text>
      )}
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
  },
  tall: { minHeight: 92, textAlignVertical: 'top' },
  wrong: { borderColor: colors.ready },
}));

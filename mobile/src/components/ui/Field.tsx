/** A labelled text input, with its help or its error beneath. */
import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, space, themedStyles, TOUCH, useColors } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Column } from './Flex';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose place on the screen already says what it is. */
  hideLabel?: boolean;
  help?: string;
  error?: string | null;
}

export function Field({
  label,
  hideLabel,
  help,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const note = error || help;
  useAnnouncement(error);

  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={note}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
      {note ? (
        <Text
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));

/** Six boxes drawn under one unseen input, so that typing, pasting and autofill all just work. */
import { SIGN_IN_CODE_LENGTH } from '@tamis/shared/constants/limits';
import { editCode } from '@tamis/shared/utils/signIn';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { Text } from '../ui';

interface Props {
  label: string;
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
  ref?: Ref<TextInput>;
}

export function CodeBoxes({ label, code, invalid, onChange, ref }: Props): ReactNode {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[
              styles.box,
              focused && place === code.length && styles.next,
              invalid && styles.invalid,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.5}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        value={code}
        onChangeText={(typed) => onChange(editCode(code, typed))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  next: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // iOS gives no touches to a view that is fully clear. Tiny text puts any tap after the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1, outlineWidth: 0 },
}));

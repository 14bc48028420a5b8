/** A square choice with a few characters on it, for keypads of levels or days. */
import type { ReactNode } from 'react';
import { radius, themedStyles } from '../../constants/theme';
import { Text, Touchable } from '../ui';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  spokenLabel?: string;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceKey({ role, label, spokenLabel, selected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.key, selected && styles.selected]}
    >
      <Text variant="label" color={selected ? 'onBrand' : 'text'} center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    paddingHorizontal: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));

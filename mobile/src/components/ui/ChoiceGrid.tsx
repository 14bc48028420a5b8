/** Short choices, such as levels or days, as a grid of keys. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH } from '../../constants/theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  keys: { value: number; label: string; spokenLabel?: string; selected: boolean }[];
  columns: number;
  multiple?: boolean;
  onPress: (value: number) => void;
}

export function ChoiceGrid({ label, keys, columns, multiple, onPress }: Props): ReactNode {
  const styles = useStyles();
  // Just short of an even share, which rounding could push onto the next line.
  const minWidth = `${99.9 / columns}%` as const;
  return (
    <Row
      wrap
      gap="none"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={styles.pad}
    >
      {keys.map(({ value, selected, ...key }) => (
        <Touchable
          key={value}
          role={multiple ? 'checkbox' : 'radio'}
          aria-label={key.spokenLabel}
          aria-checked={selected}
          onPress={() => onPress(value)}
          style={{ minWidth }}
        >
          <View style={[styles.key, selected && styles.selected]}>
            <Text variant="label" color={selected ? 'onBrand' : 'text'} center>
              {key.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { margin: -space.xs },
  key: {
    minHeight: TOUCH - space.xs,
    justifyContent: 'center',
    margin: 3,
    paddingHorizontal: 3,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));

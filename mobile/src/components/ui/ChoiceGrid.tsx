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

const MAX_SINGLE_COLUMN_LABEL_LENGTH = 5;

/** A row totals 99.9%, because rounding at 100% can wrap its last key. */
function getKeyMinWidth(label: string, columnCount: number): `${number}%` {
  const columnSpan = label.length > MAX_SINGLE_COLUMN_LABEL_LENGTH ? 2 : 1;
  return `${(99.9 * columnSpan) / columnCount}%`;
}

export function ChoiceGrid({ label, keys, columns, multiple, onPress }: Props): ReactNode {
  const styles = useStyles();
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
          style={{ minWidth: getKeyMinWidth(key.label, columns) }}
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

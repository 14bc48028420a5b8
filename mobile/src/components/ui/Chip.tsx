/** Choices and filters as outlined pills. */
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  hasMenu,
  role = 'radio',
  disabled,
  spokenLabel,
}: Props): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'second';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, hasMenu && styles.withMenu, selected && styles.selected]}
      >
        <Text variant="tag" color={ink} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={12} color={ink} />}
      </Row>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. Their touch targets already space the lines. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().wrap}>{children}</View>;
}

/** One line of chips that scrolls to the edges of a screen with the usual gutter. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexShrink: 1 },
  chip: {
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  withMenu: { paddingLeft: space.ms, paddingRight: space.sm },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  stripContent: { gap: space.sm, paddingHorizontal: space.md },
}));

/** A scrolling line of equal cells, one of which is chosen and brought into view. */
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Text, Touchable } from '../ui';

const CELL_WIDTH = 56;

interface Cell {
  spokenLabel?: string;
  above?: string;
  text: string;
  below?: string;
  selected: boolean;
  onPress: () => void;
}

export function CellStrip({ label, cells }: { label: string; cells: Cell[] }): ReactNode {
  const styles = useStyles();
  const width = CELL_WIDTH * Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const strip = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const chosen = cells.findIndex((cell) => cell.selected);

  useEffect(() => {
    if (room > 0)
      strip.current?.scrollTo({ x: Math.max(0, chosen * (width + space.sm) - (room - width) / 2) });
  }, [chosen, room, width]);

  return (
    <ScrollView
      ref={strip}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      contentContainerStyle={styles.cells}
    >
      {cells.map(({ spokenLabel, above, text, below, selected, onPress }) => (
        <Touchable
          key={spokenLabel ?? text}
          role="radio"
          aria-label={spokenLabel}
          aria-checked={selected}
          onPress={onPress}
          style={[styles.cell, { width }, selected && styles.selected]}
        >
          {above !== undefined && (
            <Text variant="caption" color={selected ? 'onBrand' : 'muted'}>
              {above}
            </Text>
          )}
          <Text variant={above ? 'heading' : 'label'} color={selected ? 'onBrand' : 'text'}>
            {text}
          </Text>
          {below !== undefined && (
            <Text variant="caption" color={selected ? 'onBrand' : 'muted'}>
              {below}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  cells: { gap: space.sm },
  cell: {
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.brand },
}));

/** A scrolling line of equal cells, one of which is chosen and brought into view. */
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Text, Touchable } from '../ui';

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
  const strip = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = cells.findIndex((cell) => cell.selected);
  const selectedCenter = (contentWidth * (selectedIndex + 0.5)) / Math.max(cells.length, 1);

  useEffect(() => {
    if (viewportWidth > 0)
      strip.current?.scrollTo({ x: Math.max(0, selectedCenter - viewportWidth / 2) });
  }, [selectedCenter, viewportWidth]);

  return (
    <ScrollView
      ref={strip}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      {cells.map(({ spokenLabel, above, text, below, selected, onPress }) => (
        <Touchable
          key={spokenLabel ?? text}
          role="radio"
          aria-label={spokenLabel}
          aria-checked={selected}
          onPress={onPress}
          style={[styles.cell, selected && styles.selected]}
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
  strip: { marginHorizontal: -space.md },
  cells: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
  cell: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: 6,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.brand },
}));

/** How many things wait, as a small disc. The control around it says the number aloud. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../constants/theme';
import { Text } from './Text';

export function Count({
  value,
  color = 'brand',
}: {
  value: number;
  color?: 'brand' | 'danger';
}): ReactNode {
  const colors = useColors();
  if (value === 0) return null;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[color] }]}>
      <Text variant="micro" weight="bold" color="onBrand" center maxFontSizeMultiplier={1.3}>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.pill },
});

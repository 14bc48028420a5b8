/** Says what the colours of a small chart stand for. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorName } from '../../constants/theme';
import { Row, Text } from '../ui';

interface Props {
  entries: { label: string; color: ColorName; opacity?: number }[];
}

export function Legend({ entries }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row gap="ms" wrap style={styles.legend}>
      {entries.map(({ label, color, opacity }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Text variant="caption" color="second">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

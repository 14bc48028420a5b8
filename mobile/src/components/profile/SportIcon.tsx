/** Each sport's racket, drawn on a tinted tile. */
import type { Sport } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../constants/theme';

interface Racket {
  width: number;
  height: number;
  shaft: number;
  face: 'strung' | 'drilled' | 'plain';
}

const RACKETS: Record<Sport, Racket> = {
  tennis: { width: 20, height: 24, shaft: 5, face: 'strung' },
  padel: { width: 22, height: 23, shaft: 0, face: 'drilled' },
  squash: { width: 15, height: 23, shaft: 8, face: 'strung' },
  badminton: { width: 15, height: 17, shaft: 14, face: 'strung' },
  table_tennis: { width: 19, height: 19, shaft: 0, face: 'plain' },
};
const THIRDS = [0, 1, 2];

export function SportIcon({ sport, active }: { sport: Sport; active: boolean }): ReactNode {
  const colors = useColors();
  const [ink, paper] = active ? [colors.onBrand, colors.brand] : [colors.brand, colors.soft];
  const { width, height, shaft, face } = RACKETS[sport];
  const inked = { backgroundColor: ink };
  const gap = face === 'strung' ? styles.mesh : styles.hole;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: paper }]}>
      <View style={styles.racket}>
        <View style={[styles.head, inked, { width, height, borderColor: ink }]}>
          {face !== 'plain' &&
            THIRDS.map((row) => (
              <View key={row} style={[styles.row, face === 'strung' && styles.mesh]}>
                {THIRDS.map((column) => (
                  <View key={column} style={[gap, { backgroundColor: paper }]} />
                ))}
              </View>
            ))}
        </View>
        <View style={[inked, { width: 2, height: shaft }]} />
        <View style={[styles.grip, inked]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  racket: { alignItems: 'center', transform: [{ rotate: '40deg' }] },
  head: {
    gap: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 1 },
  mesh: { flex: 1 },
  hole: { width: 2, height: 2, margin: 0.75, borderRadius: 1 },
  grip: { width: 4, height: 11, marginTop: -1, borderRadius: 1.5 },
});

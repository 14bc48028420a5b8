/** The evergreen banner that leads a screen. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gradients, radius, space, themedStyles } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  eyebrow: string;
  title?: string;
  line?: string;
  children?: ReactNode;
}

export function Hero({ eyebrow, title, line, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.hero}>
        <View style={[styles.disc, styles.highDisc]} />
        <View style={[styles.disc, styles.lowDisc]} />
        <Text variant="eyebrow" color="mint">
          {eyebrow}
        </Text>
        {title !== undefined && (
          <Text variant="headline" color="white">
            {title}
          </Text>
        )}
        {line !== undefined && <Text color="onBar">{line}</Text>}
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // On iOS, a gradient with its own boxShadow is not clipped to its border radius.
  shadow: { borderRadius: radius.xl, boxShadow: '0 10px 18px rgba(3, 25, 16, 0.2)' },
  hero: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
  highDisc: { width: 200, top: -90, right: -60, backgroundColor: colors.white, opacity: 0.08 },
  lowDisc: { width: 120, bottom: -60, left: -40, backgroundColor: colors.mint, opacity: 0.12 },
}));

/** The soft card that most content sits on. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles, useColors, type ColorName } from '../../constants/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  stripe?: ColorName;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
}

export function Card({ stripe, onPress, style, children, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.card, style]} {...(onPress && { onPress })} {...rest}>
      {stripe && <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.ms,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.faintLine,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));

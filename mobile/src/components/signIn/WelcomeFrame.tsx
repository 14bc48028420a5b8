/** The frame of the sign-in screens: a card on the evergreen gradient. */
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, radius, space, themedStyles } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { ConnectionStrip } from '../ui/ConnectionStrip';
import { useBottomInset } from '../ui/useBottomInset';

interface Props {
  /** These two give way to the keyboard, so that the field and its button stay in view. */
  above: ReactNode;
  below?: ReactNode;
  children: ReactNode;
}

export function WelcomeFrame({ above, below, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const typing = useKeyboardVisible();

  return (
    <LinearGradient colors={gradients.welcome} start={[0, 0]} end={[1, 1]} style={styles.ground}>
      <View style={[styles.disc, styles.highDisc]} />
      <View style={[styles.disc, styles.lowDisc]} />
      <KeyboardAvoidingView
        behavior="padding"
        role="main"
        style={[styles.fill, { paddingTop: top }]}
      >
        <ConnectionStrip />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            typing && styles.topAligned,
            { paddingBottom: bottom + space.md },
          ]}
        >
          {!typing && above}
          <View style={styles.card}>{children}</View>
          {!typing && below}
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill, opacity: 0.35 },
  highDisc: { width: 280, top: -150, left: '70%', backgroundColor: '#4FFFB0' },
  lowDisc: { width: 220, bottom: 40, left: -110, backgroundColor: '#0EA5E9' },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.md },
  // KeyboardAvoidingView adds no padding for a keyboard left open by the previous screen.
  topAligned: { justifyContent: 'flex-start' },
  card: {
    gap: space.ms,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: '0 16px 28px rgba(0, 0, 0, 0.2)',
  },
}));

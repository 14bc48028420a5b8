/** A player's photo, over initials that stand in while it loads or when there is none. */
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useColors } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TINTS = [tones.success, tones.sky, tones.violet];

interface Props {
  player: { displayName: string | null; photoUrl: string | null; deleted?: boolean };
  size?: number;
}

/** Uses the first and last words, so that a particle such as "de" gives no initial. */
function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ player, size = 44 }: Props): ReactNode {
  const name = player.deleted ? '' : (player.displayName ?? '');
  const initials = getInitials(name);
  const { ink, fill } = TINTS[(initials.charCodeAt(0) + name.length) % TINTS.length] ?? tones.brand;

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: useColors()[fill] }]}
    >
      {initials ? (
        <Text
          weight="bold"
          color={ink}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={ink} />
      )}
      {player.photoUrl !== null && (
        <Image
          source={player.photoUrl}
          accessibilityLabel=""
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});

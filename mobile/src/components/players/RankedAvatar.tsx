/** A player's picture, wearing their level. */
import type { Candidate } from '@tamis/shared/api/search';
import { levelName } from '@tamis/shared/utils/sports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Avatar, Text } from '../ui';

const SIZE = 56;

export function RankedAvatar({ player }: { player: Candidate }): ReactNode {
  const styles = useStyles();
  const level = levelName(player.level.label, useLocale());
  return (
    <View style={styles.frame}>
      <Avatar player={player} size={SIZE} />
      <View style={styles.badge}>
        <Text variant={level.length > 4 ? 'micro' : 'tag'} weight="bold" color="mint" center>
          {level}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', minWidth: SIZE },
  badge: {
    minWidth: 36,
    marginTop: -11,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.bar,
  },
}));

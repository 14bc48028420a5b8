/** A pin: one player's level in the colour of their stake, or how many players it gathers. */
import type { Candidate } from '@tamis/shared/api/search';
import { levelName } from '@tamis/shared/utils/sports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  radius,
  space,
  themedStyles,
  tones,
  TOUCH,
  useColors,
  type ColorName,
} from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import type { Cluster } from '../../utils/mapGeometry';
import { Icon, Row, Text } from '../ui';

interface Props {
  players: Cluster<Candidate>;
  selected: boolean;
}

function lookOf({ players, selected }: Props): { ink: ColorName; fill: ColorName } {
  const [{ myRole, priceCents }] = players;
  if (selected) return { ink: 'mint', fill: 'bar' };
  if (players.length > 1) return { ink: 'text', fill: 'card' };
  if (priceCents === 0) return { ink: 'onBrand', fill: 'sky' };
  return myRole === 'slicer' ? tones.ball : { ink: 'onBrand', fill: 'brand' };
}

export function PinFace({ players, selected }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const locale = useLocale();
  const { ink, fill } = lookOf({ players, selected });
  const several = players.length > 1;
  return (
    // Android draws a marker from its first native view, so this one must not be flattened away.
    <View collapsable={false} style={styles.target}>
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.pin,
          several && styles.several,
          selected && styles.selected,
          { backgroundColor: colors[fill] },
        ]}
      >
        {several && <Icon name="people" size={14} color={selected ? ink : 'brand'} />}
        <Text variant="tag" weight="bold" color={ink} allowFontScaling={false}>
          {several ? players.length : levelName(players[0].level.label, locale)}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minWidth: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  pin: {
    minWidth: 36,
    height: 32,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: '0 2px 5px rgba(0, 0, 0, 0.28)',
  },
  several: { borderColor: colors.brand },
  selected: { borderColor: colors.mint },
}));

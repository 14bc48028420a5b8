/** Says, in a card's corner, why its player is listed first. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../constants/theme';
import { Icon, Row, Text } from '../ui';

/** The first child of a card padded by `space.ms`. */
export function SubscriberCorner(): ReactNode {
  return (
    <Row gap="xs" style={useStyles().corner}>
      <Icon name="star" size={10} color="onBall" />
      <Text variant="micro" color="onBall">
        {useTranslation().t('subscriber')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    alignSelf: 'flex-start',
    marginTop: -space.ms,
    marginLeft: -space.ms,
    marginBottom: -space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: 2,
    borderBottomRightRadius: radius.md,
    backgroundColor: colors.ball,
  },
}));

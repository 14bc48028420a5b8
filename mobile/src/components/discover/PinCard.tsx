/** The card of a tapped pin, with arrows when the pin holds several players. */
import type { Candidate } from '@tamis/shared/api/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, themedStyles } from '../../constants/theme';
import { PlayerCard } from '../players/PlayerCard';
import { Column, IconButton, Row, Text } from '../ui';

interface Props {
  group: Candidate[];
  shown: Candidate;
  onShow: (player: Candidate) => void;
}

export function PinCard({ group, shown, onShow }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const index = group.indexOf(shown);
  const step = (by: number): void => onShow(group.at((index + by) % group.length) ?? shown);

  return (
    <Column aria-live="polite" style={styles.stack}>
      {group.length > 1 && (
        <Row gap="none" style={styles.pager}>
          <IconButton
            icon="chevron-back"
            color="mint"
            label={t('map.previous')}
            onPress={() => step(-1)}
          />
          <Text variant="label" color="onBar">
            {t('map.position', { position: index + 1, total: group.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            color="mint"
            label={t('map.next')}
            onPress={() => step(1)}
          />
        </Row>
      )}
      <PlayerCard player={shown} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { pointerEvents: 'box-none' },
  pager: { alignSelf: 'center', borderRadius: radius.pill, backgroundColor: colors.bar },
}));

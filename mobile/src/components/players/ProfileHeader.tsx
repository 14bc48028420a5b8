/** A large avatar with the player's name and details, which wrap under it when they are too wide. */
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Avatar, Column, Row, Text } from '../ui';

interface Props extends Pick<ComponentProps<typeof Avatar>, 'player'> {
  children: ReactNode;
}

export function ProfileHeader({ player, children }: Props): ReactNode {
  return (
    <Row gap="md" wrap style={styles.header}>
      <Avatar player={player} size={72} />
      <Column gap="xs" style={styles.details}>
        <Text variant="title" role="heading">
          {player.displayName}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { rowGap: space.sm }, details: { maxWidth: '100%' } });

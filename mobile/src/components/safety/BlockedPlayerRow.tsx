/** A blocked player, with the way to unblock them. */
import type { Partner } from '@tamis/shared/api/fields';
import { formatDate } from '@tamis/shared/utils/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBlock } from '../../hooks/useBlock';
import { useReader } from '../../hooks/useReader';
import { Avatar, Button, Card, Column, Dialog, Row, Text } from '../ui';

export function BlockedPlayerRow({
  player,
}: {
  player: Partner & { blockedAt: string };
}): ReactNode {
  const { t } = useTranslation('safety');
  const reader = useReader();
  const [asking, setAsking] = useState(false);
  const block = useBlock(player.id, { watch: false });
  const name = player.displayName;

  function close(): void {
    setAsking(false);
    block.clearError();
  }

  return (
    <Card>
      <Row wrap justify="flex-end">
        <Row gap="ms" style={styles.who}>
          <Avatar player={player} />
          <Column gap="none" grow>
            <Text variant="name">{name}</Text>
            <Text variant="caption" color="muted">
              {t('list.since', { date: formatDate(player.blockedAt, reader) })}
            </Text>
          </Column>
        </Row>
        <Button
          small
          writes
          variant="soft"
          label={t('unblock')}
          spokenLabel={t('unblockName', { name })}
          onPress={() => setAsking(true)}
        />
      </Row>
      <Dialog
        visible={asking}
        onClose={close}
        title={t('unblockTitle', { name })}
        body={t('unblockHelp')}
        error={block.error}
        confirm={{
          label: t('unblock'),
          writes: true,
          busy: block.busy,
          onPress: () => block.set(false, close),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ who: { flexGrow: 1, flexShrink: 1, flexBasis: 190 } });

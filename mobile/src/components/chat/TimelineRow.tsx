/** One entry of a chat: a text or an event under its day, or a text that has yet to leave. */
import type { Message } from '@tamis/shared/api/chat';
import { formatDate, formatTime } from '@tamis/shared/utils/time';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Outgoing } from '../../chat/outbox';
import { radius, space, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useMessenger } from '../../contexts/MessengerContext';
import { useOffline } from '../../hooks/useOffline';
import { useReader } from '../../hooks/useReader';
import { Button, Column, Row, Text } from '../ui';
import { Bubble } from './Bubble';
import { useMessageDay } from './useMessageDay';

function DaySeparator({ moment }: { moment: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="ms" style={styles.day}>
      <View style={styles.rule} />
      <Text variant="tag" color="muted">
        {useMessageDay(moment).name}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

interface StoredProps {
  message: Message;
  previous: Message | undefined;
  partnerName: string;
}

export const StoredRow = memo(function StoredRow({ message, previous, partnerName }: StoredProps) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const reader = useReader();
  const { body, sentAt, senderId } = message;
  const mine = senderId === useMe().id;
  const opensDay = !previous || formatDate(previous.sentAt, reader) !== formatDate(sentAt, reader);

  return (
    <View style={senderId && previous?.senderId === senderId ? styles.close : styles.apart}>
      {opensDay && <DaySeparator moment={sentAt} />}
      {message.kind === 'system' ? (
        <View style={styles.event}>
          <Text variant="caption" weight="medium" color="second" center>
            {body}
          </Text>
        </View>
      ) : (
        <Bubble
          body={body}
          note={formatTime(sentAt, reader)}
          icon={mine ? 'checkmark' : undefined}
          look={mine ? 'mine' : message.erased ? 'erased' : 'theirs'}
          author={mine ? t('common:you') : partnerName}
        />
      )}
    </View>
  );
});

export function OutgoingRow({ outgoing }: { outgoing: Outgoing }): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { outbox } = useMessenger();
  const offline = useOffline();
  const text = { body: outgoing.body, author: t('common:you') };

  if (outgoing.failure === undefined) {
    return (
      <View style={styles.close}>
        <Bubble
          {...text}
          look="waiting"
          icon="time-outline"
          note={t(offline ? 'queued' : 'sending')}
        />
      </View>
    );
  }
  return (
    <Column gap="none" align="flex-end" style={styles.apart}>
      <Bubble {...text} look="failed" icon="alert-circle" note={t('notSent')} />
      <Text variant="caption" color="danger" role="alert" style={styles.reason}>
        {outgoing.failure}
      </Text>
      <Row gap="xs">
        <Button
          small
          variant="link"
          label={t('discard')}
          onPress={() => outbox.remove(outgoing.clientId)}
        />
        <Button small variant="soft" label={t('sendAgain')} onPress={() => outbox.add(outgoing)} />
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  close: { paddingTop: space.xs },
  apart: { paddingTop: space.ms },
  day: { marginTop: space.sm, marginBottom: space.ms },
  rule: { flex: 1, height: 1, backgroundColor: colors.faintLine },
  event: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.ms,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  reason: { maxWidth: '80%', marginTop: space.xs, textAlign: 'right' },
}));

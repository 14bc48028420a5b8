/** A thread in the inbox: who, about which match, and its last words. */
import type { Chat, Message } from '@tamis/shared/api/chat';
import { sportName } from '@tamis/shared/utils/sports';
import { tidyLine } from '@tamis/shared/utils/text';
import { formatDayAndTime, formatTime } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useMessenger } from '../../contexts/MessengerContext';
import { useReader } from '../../hooks/useReader';
import { Avatar, Column, Count, Row, Text, Touchable } from '../ui';
import { useMessageDay } from './useMessageDay';

function usePreview({ threadId, lastMessage }: Chat): { words: string; failed: boolean } {
  const { t } = useTranslation('chat');
  const mine = lastMessage?.senderId === useMe().id;
  const { messages } = useMessenger().outbox;
  const unsent = useSyncExternalStore(messages.subscribe, () =>
    messages.get().findLast((message) => message.threadId === threadId),
  );
  const body = tidyLine(unsent?.body ?? lastMessage?.body ?? '');
  const failed = unsent?.failure !== undefined;

  if (unsent) return { words: t(failed ? 'inbox.failed' : 'inbox.waiting', { body }), failed };
  return { words: mine ? t('inbox.mine', { body }) : body, failed };
}

function When({ message, fresh }: { message: Message; fresh: boolean }): ReactNode {
  const reader = useReader();
  const day = useMessageDay(message.sentAt);
  return (
    <Text variant={fresh ? 'tag' : 'caption'} color={fresh ? 'brand' : 'muted'}>
      {day.isToday ? formatTime(message.sentAt, reader) : day.name}
    </Text>
  );
}

export const InboxRow = memo(function InboxRow({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const reader = useReader();
  const { partner, match, unread, lastMessage } = chat;
  const { words, failed } = usePreview(chat);
  const fresh = unread > 0;
  const about = match
    ? `${sportName(match.sport, reader.locale)} · ${formatDayAndTime(match.startAt, reader)}`
    : t('noMatch');
  const spoken = [partner.displayName, fresh && t('inbox.unread', { count: unread }), words, about];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/chat/${chat.matchId}`)}
      style={styles.row}
    >
      <Avatar player={partner} size={48} />
      <Column gap="none" grow>
        <Row>
          <Text variant="name" numberOfLines={1} style={styles.grow}>
            {partner.displayName}
          </Text>
          {lastMessage && <When message={lastMessage} fresh={fresh} />}
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {about}
        </Text>
        <Row style={styles.preview}>
          <Text
            color={failed ? 'danger' : fresh ? 'text' : 'second'}
            weight={fresh ? 'semibold' : 'regular'}
            numberOfLines={1}
            style={styles.grow}
          >
            {words}
          </Text>
          <Count value={unread} />
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderBottomWidth: 1,
    borderBottomColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  preview: { marginTop: 2 },
  grow: { flex: 1 },
}));

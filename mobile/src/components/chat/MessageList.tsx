/** A chat's messages from the bottom up. Earlier ones load on the way, and few rows stay mounted. */
import type { Chat } from '@tamis/shared/api/chat';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type ListRenderItemInfo } from 'react-native';
import type { Entry } from '../../chat/timeline';
import { space, themedStyles, useColors } from '../../constants/theme';
import type { Thread } from '../../hooks/useThread';
import { Avatar, Column, ErrorNotice, Outdated, Text, Unloaded } from '../ui';
import { OutgoingRow, StoredRow } from './TimelineRow';

interface Props {
  chat: Chat;
  thread: Thread;
  ref?: Ref<FlatList<Entry>>;
}

/** What stands above the oldest message on show. */
function Top({ chat, thread: { query, timeline, hasEarlier, earlier } }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const colors = useColors();

  if (!query.data) return <Unloaded query={query} />;
  if (earlier.error) return <ErrorNotice error={earlier.error} onRetry={earlier.mutate} />;
  if (hasEarlier)
    return <ActivityIndicator aria-label={t('loadingEarlier')} color={colors.brand} />;
  if (!chat.open) return null;
  return (
    <Column align="center" style={styles.opening}>
      <Avatar player={chat.partner} size={64} />
      {timeline.length === 0 && (
        <Text variant="heading" center>
          {t('sayHello', { name: chat.partner.displayName })}
        </Text>
      )}
      <Text variant="caption" color="muted" center>
        {t('staySafe')}
      </Text>
    </Column>
  );
}

export function MessageList({ chat, thread, ref }: Props): ReactNode {
  const styles = useStyles();
  const { query, timeline, hasEarlier, earlier } = thread;

  function renderEntry({ item, index }: ListRenderItemInfo<Entry>): ReactElement {
    if ('outgoing' in item) return <OutgoingRow outgoing={item.outgoing} />;
    const above = timeline[index + 1];
    return (
      <StoredRow
        message={item.message}
        previous={above && 'message' in above ? above.message : undefined}
        partnerName={chat.partner.displayName}
      />
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={timeline}
      renderItem={renderEntry}
      ListHeaderComponent={<Outdated query={query} />}
      ListHeaderComponentStyle={styles.bottom}
      ListFooterComponent={<Top chat={chat} thread={thread} />}
      ListFooterComponentStyle={styles.top}
      onEndReached={() => {
        if (hasEarlier && !earlier.isPending && !earlier.error) earlier.mutate();
      }}
      onEndReachedThreshold={1}
      // A new message does not move what the player has scrolled back to read.
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      // With clipping on, Android cannot select a message's text.
      removeClippedSubviews={false}
      initialNumToRender={18}
      windowSize={5}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { backgroundColor: colors.chatPage },
  content: { flexGrow: 1, paddingHorizontal: space.md },
  top: { flexGrow: 1, justifyContent: 'center', paddingTop: space.md },
  bottom: { paddingVertical: 6 },
  opening: { paddingHorizontal: space.xl, paddingVertical: space.sm },
}));

/** The inbox. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InboxRow } from '../../../src/components/chat/InboxRow';
import { EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useInbox } from '../../../src/hooks/useChat';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function ChatsScreen(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <Screen fixed title={t('inbox.title')}>
      <PagedList
        flat
        query={useInbox()}
        keyOf={(chat) => chat.threadId}
        renderItem={(chat) => <InboxRow chat={chat} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('inbox.empty')}
            help={t('inbox.emptyHelp')}
            action={{ label: t('inbox.findPlayers'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

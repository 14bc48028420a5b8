/** The inbox. */
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { trimPages } from '../../../src/api/cache';
import { InboxRow } from '../../../src/components/chat/InboxRow';
import { EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useInbox } from '../../../src/hooks/useChat';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

/** Every message refetches the loaded pages, so the list drops the others when back at its top. */
const RETAINED_PAGE_COUNT = 2;

export default function ChatsScreen(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const cache = useQueryClient();
  return (
    <Screen fixed title={t('inbox.title')}>
      <PagedList
        flat
        query={useInbox()}
        keyOf={(chat) => chat.threadId}
        renderItem={(chat) => <InboxRow chat={chat} />}
        onScrolledToTop={() => trimPages(cache, 'GET /chats', RETAINED_PAGE_COUNT)}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('inbox.empty')}
            help={t('inbox.emptyHelp')}
            action={{ label: t('common:findPartner'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

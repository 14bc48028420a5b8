/** The chat of a match or of an introduction. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '../../../src/components/chat/Conversation';
import { Screen, Unloaded } from '../../../src/components/ui';
import { useChat } from '../../../src/hooks/useChat';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function ChatScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const chat = useChat(useLocalSearchParams<{ id: string }>().id);

  if (chat.data) return <Conversation key={chat.data.threadId} chat={chat.data} />;
  return (
    <Screen back title={t('title')}>
      <Unloaded query={chat} />
    </Screen>
  );
}

/** A chat whose partner is known: the header, the match, the messages and the field. */
import type { Chat } from '@tamis/shared/api/chat';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Entry } from '../../chat/timeline';
import { useThread } from '../../hooks/useThread';
import { SafetyMenu } from '../safety/SafetyMenu';
import { Notice, Screen } from '../ui';
import { MatchStrip } from './MatchStrip';
import { MessageBar } from './MessageBar';
import { MessageList } from './MessageList';
import { PartnerTitle } from './PartnerTitle';

export function Conversation({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const thread = useThread(chat);
  const list = useRef<FlatList<Entry>>(null);
  const { partner } = chat;

  function send(body: string): void {
    thread.send(body);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      back
      fixed
      title={<PartnerTitle chat={chat} />}
      right={!partner.deleted && <SafetyMenu player={partner} matchId={chat.matchId} />}
      footer={
        chat.open ? (
          <MessageBar threadId={chat.threadId} onSend={send} />
        ) : (
          <Notice
            tone="neutral"
            icon="lock-closed"
            text={t(partner.deleted ? 'deleted' : 'closed')}
          />
        )
      }
    >
      <MatchStrip chat={chat} />
      <MessageList ref={list} chat={chat} thread={thread} />
    </Screen>
  );
}

/** The footer of a profile, with the chat and challenge buttons. */
import type { Player } from '@tamis/shared/api/players';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../api/hooks';
import { openChallengeComposer } from '../../utils/navigation';
import { selectQuote } from '../../utils/quote';
import { Button, ErrorNotice, Row } from '../ui';

interface Props {
  player: Player;
  /** The sport in which the player was found. */
  sport?: string;
}

export function PlayerActions({ player, sport }: Props): ReactNode {
  const { t } = useTranslation('players');
  const chat = useApiMutation('POST /players/:id/chat');
  const quote = selectQuote(player, sport);

  const startChat = (): void =>
    chat.mutate(
      { params: { id: player.id } },
      { onSuccess: ({ matchId }) => router.navigate(`/chat/${matchId}`) },
    );

  return (
    <>
      <ErrorNotice error={chat.error} />
      <Row wrap>
        <Button
          writes
          variant="soft"
          label={t('chat')}
          busy={chat.isPending}
          onPress={startChat}
          style={styles.action}
        />
        <Button
          writes
          icon="flash"
          label={t('challenge')}
          disabled={!quote}
          onPress={() => openChallengeComposer(player.id, { sport: quote?.sport })}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

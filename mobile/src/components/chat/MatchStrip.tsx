/** Under a chat's header: the match that it is about, or the way to propose one. */
import type { Chat } from '@tamis/shared/api/chat';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { space, themedStyles } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useReader } from '../../hooks/useReader';
import { openChallengeComposer } from '../../utils/navigation';
import { MatchStatusPill } from '../matches/MatchStatusPill';
import { RemindButton } from '../matches/RemindButton';
import { Button, Column, Icon, Row, Text, Touchable } from '../ui';

function AboutMatch({
  id,
  sport,
  startAt,
}: { id: string } & NonNullable<Chat['match']>): ReactNode {
  const styles = useStyles();
  const reader = useReader();
  const match = useApiQuery('GET /matches/:id', { params: { id } }).data;

  return (
    <Row style={styles.strip}>
      <Touchable onPress={() => router.navigate(`/match/${id}`)} style={styles.summary}>
        <Row gap="xs">
          <Text variant="label" style={styles.when}>
            {formatDayAndTime(startAt, reader)}
          </Text>
          <Icon name="chevron-forward" size={14} color="muted" />
        </Row>
        <Row wrap style={styles.facts}>
          <Text variant="caption" color="muted">
            {sportName(sport, reader.locale)}
          </Text>
          {match && <MatchStatusPill match={match} />}
        </Row>
      </Touchable>
      {match && <RemindButton match={match} small style={styles.remind} />}
    </Row>
  );
}

export function MatchStrip({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  // On a small phone, the keyboard leaves room for the messages alone.
  if (useKeyboardVisible()) return null;
  if (chat.match) return <AboutMatch id={chat.matchId} {...chat.match} />;
  if (!chat.open) return null;

  return (
    <Row style={styles.strip}>
      <Column gap="none" grow>
        <Text variant="label">{t('noMatch')}</Text>
        <Text variant="caption" color="muted">
          {t('noMatchHelp')}
        </Text>
      </Column>
      <Button
        small
        writes
        icon="tennisball"
        label={t('challenge')}
        onPress={() => openChallengeComposer(chat.partner.id)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  summary: { flex: 1, gap: 2 },
  remind: { maxWidth: '45%' },
  when: { flexShrink: 1 },
  facts: { minHeight: 24, rowGap: 2 },
}));

/** Explains why a player cannot be challenged: a paused profile, or no sport in common. */
import type { Player } from '@tamis/shared/api/players';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

export function ChallengeNotice({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation('players');
  if (player.paused)
    return (
      <Notice tone="warning" icon="pause-circle" text={t('paused', { name: player.displayName })} />
    );
  if (player.quotes.length > 0) return null;
  return (
    <Notice
      text={t('noSharedSport')}
      action={{ label: t('addSport'), onPress: () => router.navigate('/settings/levels') }}
    />
  );
}

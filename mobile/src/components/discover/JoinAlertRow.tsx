/** The switch for a notification when a player of this sport joins within the search radius. */
import type { Sport } from '@tamis/shared/constants/sports';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setRouteData } from '../../api/cache';
import type { Output } from '../../api/client';
import { useApiMutation, useApiQuery } from '../../api/hooks';
import { useMe } from '../../contexts/MeContext';
import { useOffline } from '../../hooks/useOffline';
import { usePushPermission } from '../../hooks/usePush';
import { ErrorNotice, LinkRow, SwitchRow } from '../ui';

/** Warns that the join alert cannot be delivered: no push permission, or its group is muted. */
function MutedAlertRow(): ReactNode {
  const { t } = useTranslation('discover');
  const permission = usePushPermission().data;
  const switches = useApiQuery('GET /me/notifications', {}).data;
  const isMuted = permission === 'refused' || switches?.suggestions === false;
  if (!isMuted) return null;

  return (
    <LinkRow
      icon="notifications-off"
      tone="warning"
      title={t('more.muted')}
      help={t('more.mutedHelp')}
      onPress={() => router.navigate('/settings/notifications')}
    />
  );
}

export function JoinAlertRow({ sport }: { sport: Sport }): ReactNode {
  const { t } = useTranslation('discover');
  const { radiusKm } = useMe();
  const cache = useQueryClient();
  const offline = useOffline();
  const isEnabled = useApiQuery('GET /me/join-alerts', {}).data?.sports.includes(sport) ?? false;
  const onSuccess = (alerts: Output<'GET /me/join-alerts'>): void =>
    setRouteData(cache, 'GET /me/join-alerts', {}, alerts);
  const enableAlert = useApiMutation('PUT /me/join-alerts/:sport', { onSuccess });
  const disableAlert = useApiMutation('DELETE /me/join-alerts/:sport', { onSuccess });
  const toggle = isEnabled ? disableAlert : enableAlert;

  return (
    <>
      <SwitchRow
        icon="notifications"
        tone="violet"
        title={t('more.alert')}
        help={t('more.alertHelp', { km: radiusKm })}
        value={isEnabled}
        disabled={offline || toggle.isPending}
        onChange={() => toggle.mutate({ params: { sport } })}
      />
      {isEnabled && <MutedAlertRow />}
      <ErrorNotice error={toggle.error} />
    </>
  );
}

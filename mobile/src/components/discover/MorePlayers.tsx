/** The ways to more partners: a wider radius that really finds some, an alert, an invitation. */
import type { Sport } from '@tamis/shared/constants/sports';
import { sportName } from '@tamis/shared/utils/sports';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../api/hooks';
import { useMe } from '../../contexts/MeContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useOffline } from '../../hooks/useOffline';
import { usePushPermission } from '../../hooks/usePush';
import { useLocale } from '../../hooks/useReader';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { ErrorNotice, LinkRow, RowGroup, SwitchRow } from '../ui';
import { FirstPlayerNotice } from './FirstPlayerNotice';

function WiderRadii({ sport, alone }: { sport: Sport; alone?: boolean }): ReactNode {
  const { t } = useTranslation('discover');
  const offline = useOffline();
  const radii = useApiQuery('GET /discover/wider', { query: { sport } }).data?.items;
  const widen = useApiMutation('PATCH /me', { changes: ['me'] });
  useRefreshOnReturn('GET /discover/wider');
  if (!radii) return null;

  const worthwhile = radii.filter(
    ({ morePlayers }, index) => morePlayers > (radii[index - 1]?.morePlayers ?? 0),
  );
  if (worthwhile.length === 0) return alone && <FirstPlayerNotice />;
  return (
    <>
      <RowGroup>
        {worthwhile.map(({ radiusKm, morePlayers, capped }) => (
          <LinkRow
            key={radiusKm}
            icon="expand"
            title={t('more.widen', { km: radiusKm })}
            help={
              capped
                ? t('more.capped', { players: morePlayers })
                : t('more.players', { count: morePlayers })
            }
            disabled={offline || widen.isPending}
            onPress={() => widen.mutate({ body: { radiusKm } })}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={widen.error} />
    </>
  );
}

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

function JoinAlertRow({ sport }: { sport: Sport }): ReactNode {
  const { t } = useTranslation('discover');
  const { radiusKm } = useMe();
  const cache = useQueryClient();
  const offline = useOffline();
  const isOn = useApiQuery('GET /me/join-alerts', {}).data?.sports.includes(sport) ?? false;
  const onSuccess = (alerts: object): unknown =>
    cache.setQueryData(['GET /me/join-alerts', {}], alerts);
  const start = useApiMutation('PUT /me/join-alerts/:sport', { onSuccess });
  const stop = useApiMutation('DELETE /me/join-alerts/:sport', { onSuccess });
  const toggle = isOn ? stop : start;

  return (
    <>
      <SwitchRow
        icon="notifications"
        tone="violet"
        title={t('more.alert')}
        help={t('more.alertHelp', { km: radiusKm })}
        value={isOn}
        disabled={offline || toggle.isPending}
        onChange={() => toggle.mutate({ params: { sport } })}
      />
      {isOn && <MutedAlertRow />}
      <ErrorNotice error={toggle.error} />
    </>
  );
}

/** `alone`: the player's own radius finds nobody. */
export function MorePlayers({ sport, alone }: { sport: Sport; alone?: boolean }): ReactNode {
  const { t } = useTranslation('discover');
  const { shareText, reportCrash } = useServices();
  const invitation = t('more.invitation', {
    sport: sportName(sport, useLocale()).toLowerCase(),
    place: useMe().home?.districtLabel,
  });

  return (
    <>
      <WiderRadii sport={sport} alone={alone} />
      <RowGroup>
        <JoinAlertRow sport={sport} />
        <LinkRow
          icon="share-social"
          tone="sky"
          title={t('more.invite')}
          help={t('more.inviteHelp')}
          onPress={() => void shareText(invitation).catch(reportCrash)}
        />
      </RowGroup>
    </>
  );
}

/** Offers each wider search radius that finds more players than the previous one. */
import type { Sport } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { useOffline } from '../../hooks/useOffline';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { ErrorNotice, LinkRow, RowGroup } from '../ui';
import { FirstPlayerNotice } from './FirstPlayerNotice';

export function WiderRadiusRows({
  sport,
  isAreaEmpty,
}: {
  sport: Sport;
  isAreaEmpty?: boolean;
}): ReactNode {
  const { t } = useTranslation('discover');
  const offline = useOffline();
  const radii = useApiQuery('GET /discover/wider', { query: { sport } }).data?.items;
  const updateProfile = useUpdateProfile();
  useRefreshOnReturn('GET /discover/wider');
  if (!radii) return null;

  const options = radii.filter(
    ({ morePlayers }, index) => morePlayers > (radii[index - 1]?.morePlayers ?? 0),
  );
  if (options.length === 0) return isAreaEmpty && <FirstPlayerNotice />;
  return (
    <>
      <RowGroup>
        {options.map(({ radiusKm, morePlayers, capped }) => (
          <LinkRow
            key={radiusKm}
            icon="expand"
            title={t('more.widen', { km: radiusKm })}
            help={
              capped
                ? t('more.capped', { players: morePlayers })
                : t('more.players', { count: morePlayers })
            }
            disabled={offline || updateProfile.isPending}
            onPress={() => updateProfile.mutate({ body: { radiusKm } })}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={updateProfile.error} />
    </>
  );
}

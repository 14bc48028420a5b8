/** Shown when no radius finds a player. Offers a wider one, since the join alert uses it too. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { ErrorNotice, Notice } from '../ui';

const SUGGESTED_RADIUS_KM = 30;

export function FirstPlayerNotice(): ReactNode {
  const { t } = useTranslation('discover');
  const { radiusKm } = useMe();
  const updateProfile = useUpdateProfile();
  if (radiusKm >= SUGGESTED_RADIUS_KM) return <Notice icon="flag" text={t('empty.first')} />;

  return (
    <>
      <Notice
        icon="flag"
        text={`${t('empty.first')} ${t('empty.widenAnyway')}`}
        action={{
          label: t('more.widen', { km: SUGGESTED_RADIUS_KM }),
          writes: true,
          busy: updateProfile.isPending,
          onPress: () => updateProfile.mutate({ body: { radiusKm: SUGGESTED_RADIUS_KM } }),
        }}
      />
      <ErrorNotice error={updateProfile.error} />
    </>
  );
}

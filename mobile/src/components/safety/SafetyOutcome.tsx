/** Says what a block or a report has done, and points to a match that still stands. */
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
import { Notice } from '../ui';
import { IconBullet } from './IconBullet';

interface Props {
  name: string;
  reported: boolean;
  blocked: boolean;
  standingMatch?: { startAt: string; open: () => void } | null;
}

export function SafetyOutcome({ name, reported, blocked, standingMatch }: Props): ReactNode {
  const { t } = useTranslation('safety');
  const reader = useReader();
  return (
    <>
      {reported && <IconBullet icon="flag" text={t('reportedHelp')} />}
      {blocked && <IconBullet icon="shield-checkmark" text={t('blockedHelp', { name })} />}
      <IconBullet icon="lock-closed" text={t('discreet')} />
      {blocked && standingMatch && (
        <Notice
          tone="warning"
          icon="calendar"
          title={t('matchStands', { when: formatDayAndTime(standingMatch.startAt, reader) })}
          text={t('matchStandsHelp')}
          action={{ label: t('openMatch'), onPress: standingMatch.open }}
        />
      )}
    </>
  );
}

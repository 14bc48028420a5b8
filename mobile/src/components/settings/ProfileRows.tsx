/** The parts of the profile, each summed up in a line, and the switch that pauses it. */
import { levelName, sportName } from '@tamis/shared/utils/sports';
import { WEEKDAYS_FROM_MONDAY } from '@tamis/shared/utils/week';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { useLocale } from '../../hooks/useLocale';
import { useOffline } from '../../hooks/useOffline';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { ErrorNotice, LinkRow, RowGroup, SwitchRow } from '../ui';

export function ProfileRows(): ReactNode {
  const { t } = useTranslation('settings');
  const { levels, home, radiusKm, slots, paused } = useMe();
  const locale = useLocale();
  const offline = useOffline();
  const dayNames = useWeekdayNames();
  const pausing = useUpdateProfile();

  const sports = levels.map(
    ({ sport, label }) => `${sportName(sport, locale)}\u00a0${levelName(label, locale)}`,
  );
  const days = WEEKDAYS_FROM_MONDAY.filter((day) => slots.some(({ weekday }) => weekday === day));
  const week = days.length === 7 ? t('everyDay') : days.map(dayNames.short).join(', ');

  return (
    <>
      <RowGroup label={t('groups.profile')}>
        <LinkRow
          icon="person"
          title={t('profile')}
          onPress={() => router.navigate('/settings/profile')}
        />
        <LinkRow
          icon="podium"
          title={t('levels')}
          help={sports.join(' · ')}
          onPress={() => router.navigate('/settings/levels')}
        />
        <LinkRow
          icon="location"
          title={t('area')}
          help={`${home?.districtLabel} · ${radiusKm}\u00a0km`}
          onPress={() => router.navigate('/settings/area')}
        />
        <LinkRow
          icon="calendar"
          title={t('availability')}
          help={week || t('noSlots')}
          onPress={() => router.navigate('/settings/availability')}
        />
        <SwitchRow
          icon="pause"
          title={t('pause.title')}
          help={t('pause.help')}
          value={pausing.isPending ? Boolean(pausing.variables.body.paused) : paused}
          disabled={offline || pausing.isPending}
          onChange={(value) => pausing.mutate({ body: { paused: value } })}
        />
      </RowGroup>
      <ErrorNotice error={pausing.error} />
    </>
  );
}

/** A switch for each group of pushes. It moves at once, and back again if the save fails. */
import type { NotificationSwitches as Switches } from '@tamis/shared/api/push';
import { NOTIFICATION_GROUPS, type NotificationGroup } from '@tamis/shared/constants/notifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setRouteData } from '../../api/cache';
import { useApiMutation } from '../../api/hooks';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useOffline } from '../../hooks/useOffline';
import { ErrorNotice, RowGroup, SwitchRow, type IconName } from '../ui';

const ICONS: Record<NotificationGroup, IconName> = {
  challenges: 'tennisball',
  messages: 'chatbubbles',
  reminders: 'alarm',
  money: 'wallet',
  suggestions: 'sparkles',
};

export function NotificationSwitches({ saved }: { saved: Switches }): ReactNode {
  const { t } = useTranslation('notifications');
  const { cache } = useRuntime();
  const offline = useOffline();
  const [unsaved, setUnsaved] = useState<Partial<Switches>>({});
  const save = useApiMutation('PATCH /me/notifications', {
    scope: { id: 'notifications' },
    onSuccess: (switches) => setRouteData(cache, 'GET /me/notifications', {}, switches),
  });

  function set(group: NotificationGroup, on: boolean): void {
    const body = { ...unsaved, [group]: on };
    setUnsaved(body);
    save.mutate({ body }, { onSettled: () => setUnsaved({}) });
  }

  return (
    <>
      <ErrorNotice error={save.error} />
      <RowGroup label={t('tellMe')}>
        {NOTIFICATION_GROUPS.map((group) => (
          <SwitchRow
            key={group}
            icon={ICONS[group]}
            title={t(`groups.${group}.title`)}
            help={t(`groups.${group}.help`)}
            value={unsaved[group] ?? saved[group]}
            disabled={offline}
            onChange={(on) => set(group, on)}
          />
        ))}
      </RowGroup>
    </>
  );
}

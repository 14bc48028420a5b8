/** Which pushes the player wants, and whether the phone lets them through. */
import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../src/api/hooks';
import { NotificationSwitches } from '../../../src/components/notifications/NotificationSwitches';
import { Loaded, Notice, Screen } from '../../../src/components/ui';
import { useOffline } from '../../../src/hooks/useOffline';
import { usePushPermission } from '../../../src/hooks/usePush';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const switches = useApiQuery('GET /me/notifications', {});
  const permission = usePushPermission();
  const offline = useOffline();

  return (
    <Screen back title={t('title')}>
      {permission.isSuccess && permission.data === 'refused' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('refused')}
          text={t('refusedHelp')}
          action={{ label: t('openSettings'), onPress: () => void openSettings() }}
        />
      )}
      {permission.isError && !offline && (
        <Notice
          tone="warning"
          icon="warning"
          text={t('unregistered')}
          action={{ label: t('common:retry'), onPress: () => void permission.refetch() }}
        />
      )}
      <Loaded query={switches}>{(saved) => <NotificationSwitches saved={saved} />}</Loaded>
    </Screen>
  );
}

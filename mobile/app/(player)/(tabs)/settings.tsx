/** Settings: the profile, payments, preferences and the account. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountRow } from '../../../src/components/account/DeleteAccountRow';
import { ExportRow } from '../../../src/components/account/ExportRow';
import { AboutRows } from '../../../src/components/settings/AboutRows';
import { ProfileRows } from '../../../src/components/settings/ProfileRows';
import { ProfileSummary } from '../../../src/components/settings/ProfileSummary';
import { SignOut } from '../../../src/components/settings/SignOut';
import { Button, LinkRow, RowGroup, Screen, Text } from '../../../src/components/ui';
import { appVersion } from '../../../src/config/build';
import { useMe } from '../../../src/contexts/MeContext';
import { useLocale } from '../../../src/hooks/useLocale';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { subscriber } = useMe();
  const locale = useLocale();
  return (
    <Screen title={t('title')}>
      <ProfileSummary />
      <ProfileRows />
      <RowGroup label={t('groups.payments')}>
        <LinkRow
          icon="star"
          tone={subscriber ? 'ball' : 'brand'}
          title={t('subscription')}
          help={t(subscriber ? 'subscribed' : 'notSubscribed')}
          onPress={() => router.navigate('/subscription')}
        />
        <LinkRow icon="card" title={t('card')} onPress={() => router.navigate('/settings/card')} />
      </RowGroup>
      <RowGroup label={t('groups.preferences')}>
        <LinkRow
          icon="notifications"
          title={t('notifications')}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <LinkRow
          icon="language"
          title={t('language')}
          help={t(`languages.${locale}`)}
          onPress={() => router.navigate('/settings/language')}
        />
      </RowGroup>
      <RowGroup label={t('groups.account')}>
        <LinkRow
          icon="ban"
          title={t('blocked')}
          onPress={() => router.navigate('/settings/blocked')}
        />
        <ExportRow />
        <DeleteAccountRow href="/settings/delete-account" />
      </RowGroup>
      <AboutRows />
      <SignOut
        button={(action) => <Button variant="dangerOutline" icon="log-out-outline" {...action} />}
      />
      <Text variant="caption" color="muted" center>
        {`Tamis ${appVersion}\n${t('placeCredit')}`}
      </Text>
    </Screen>
  );
}

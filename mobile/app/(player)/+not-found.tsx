/** A link that matches no screen. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../src/components/ui';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="Tamis">
      <EmptyState
        icon="trail-sign-outline"
        title={t('errors.notFoundTitle')}
        help={t('errors.notFoundHelp')}
        action={{ label: t('errors.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

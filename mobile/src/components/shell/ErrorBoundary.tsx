/** What a route shows when it crashes. Every route exports it, so the rest of the app goes on. */
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { EmptyState, Screen } from '../ui';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reportCrash } = useServices();
  useEffect(() => reportCrash(error), [error, reportCrash]);

  return (
    <Screen title="Tamis" back={router.canGoBack()}>
      <EmptyState
        icon="bandage-outline"
        title={t('errors.crashTitle')}
        help={t('errors.crashHelp')}
        action={{ label: t('retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}

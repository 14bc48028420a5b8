/** Tells a suspended user so, and leaves them support, their data and the way out. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshTopics } from '../../src/api/cache';
import { DeleteAccountRow } from '../../src/components/account/DeleteAccountRow';
import { ExportRow } from '../../src/components/account/ExportRow';
import { Button, EmptyState, RowGroup, Screen } from '../../src/components/ui';
import { useRuntime } from '../../src/contexts/RuntimeContext';
import { useLegalPages } from '../../src/hooks/useLegalPages';
import { useSession } from '../../src/hooks/useSession';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function SuspendedScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { cache } = useRuntime();
  const { openLegalPage } = useLegalPages();
  const { signOut } = useSession();

  return (
    <Screen title="Tamis" onRefresh={() => refreshTopics(cache, ['me'])}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('suspended.title')}
        help={t('suspended.help')}
        action={{ label: t('suspended.contact'), onPress: () => openLegalPage('support') }}
      />
      <RowGroup>
        <ExportRow />
        <DeleteAccountRow href="/suspended/delete-account" />
      </RowGroup>
      <Button
        variant="dangerOutline"
        label={t('suspended.signOut')}
        onPress={() => void signOut()}
      />
    </Screen>
  );
}

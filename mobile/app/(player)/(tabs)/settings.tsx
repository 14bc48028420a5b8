/** Settings. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <Skeleton />
    </Screen>
  );
}

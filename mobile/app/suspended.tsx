/** Suspended. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../src/components/ui';

export { ErrorBoundary } from '../src/components/shell/ErrorBoundary';

export default function SuspendedScreen(): ReactNode {
  return (
    <Screen title="Suspended">
      <Skeleton />
    </Screen>
  );
}

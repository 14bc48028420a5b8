/** Discover. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function DiscoverScreen(): ReactNode {
  return (
    <Screen title="Discover">
      <Skeleton />
    </Screen>
  );
}

/** Matches. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function MatchesScreen(): ReactNode {
  return (
    <Screen title="Matches">
      <Skeleton />
    </Screen>
  );
}
